import { healthKit } from './healthKit';
import type { HealthSource } from './healthSource';

export function createHealthSource(): HealthSource {
  return healthKit;
}
