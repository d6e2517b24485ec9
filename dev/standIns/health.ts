import type { HealthSource } from '@/device/health/healthSource';

export function createHealthStandIn(): HealthSource {
  return { getIsAvailable: async () => false };
}
