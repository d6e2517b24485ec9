import { healthConnect } from './healthConnect';
import type { HealthSource } from './healthSource';

/** The iOS bundle takes createHealthSource.ios.ts, so each platform imports only its library. */
export function createHealthSource(): HealthSource {
  return healthConnect;
}
