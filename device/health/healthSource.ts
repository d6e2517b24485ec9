export interface HealthSource {
  getIsAvailable(): Promise<boolean>;
}
