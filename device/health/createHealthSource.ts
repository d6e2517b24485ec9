import type { HealthSource } from './healthSource';

export function createHealthSource(): HealthSource {
  return { getIsAvailable: async () => false };
}
