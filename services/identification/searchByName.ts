import type { Candidate, LabelRecord } from '@/domain/label';
import { toProduct } from '@/domain/labels/productIdentity';
import { type Identification, identifyName, type NameRequest } from '@/services/api';
import { ApiError } from '@/services/apiClient';
import type { Services } from '@/services/services';

export type SearchFilters = NonNullable<NameRequest['filters']>;
export type FilterName = keyof SearchFilters;
export type FilterOptions = NonNullable<Identification['availableFilters']>;

function toCandidate(label: LabelRecord): Candidate {
  const { kind, genericName, maker } = label;
  return {
    ...toProduct(label),
    kind,
    genericName,
    maker,
    isRepackager: false,
    packageDetail: null,
  };
}

/** A match is returned as a page of one candidate too, since typing never opens a label. */
export async function searchByName(
  { api }: Services,
  request: NameRequest,
  signal?: AbortSignal,
): Promise<Identification> {
  const { data } = await identifyName({ client: api, body: request, signal, throwOnError: true });
  return data.label ? { ...data, candidates: [toCandidate(data.label)], total: 1 } : data;
}

/** Returns the offset of the page after `pages`, or undefined after the last page. */
export function getNextOffset(pages: Identification[]): number | undefined {
  const lastPage = pages[pages.length - 1];
  const loadedCount = pages.reduce((count, page) => count + page.candidates.length, 0);
  const hasMore = lastPage.candidates.length > 0 && loadedCount < (lastPage.total ?? 0);
  return hasMore ? loadedCount : undefined;
}

/** True when the query itself was refused, so that sending it again cannot help. */
export function isInputError(error: unknown): boolean {
  return error instanceof ApiError && ['invalidBarcode', 'invalidRequest'].includes(error.code);
}
