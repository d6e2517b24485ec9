import type { Identification } from '@/services/api';

export function createIdentification(overrides: Partial<Identification> = {}): Identification {
  return {
    status: 'unidentified',
    label: null,
    candidates: [],
    confidence: null,
    reason: null,
    total: null,
    availableFilters: null,
    query: null,
    unavailableSources: [],
    isTruncated: false,
    ...overrides,
  };
}
