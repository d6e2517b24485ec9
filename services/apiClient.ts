import { isAxiosError } from 'axios';

import { type Client, createClient } from './api/client';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = Client;

/** `code` is the server's error code, `offline` without a response, or `serverError` for any other body. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function createApiClient(baseURL: string): ApiClient {
  const client = createClient({ baseURL, timeout: REQUEST_TIMEOUT_MS, throwOnError: true });
  client.instance.interceptors.response.use(
    (response) => {
      // A captive portal answers any request with 200 and an HTML page.
      if (typeof response.data === 'string' && response.data !== '') throw new ApiError('offline');
      return response;
    },
    (error: unknown) => Promise.reject(toApiError(error)),
  );
  return client;
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError<{ code?: string } | null>(error) || error.code === 'ERR_CANCELED') return error;
  if (!error.response) return new ApiError('offline');
  const retryAfterSeconds = Number(error.response.headers['retry-after']) || undefined;
  return new ApiError(error.response.data?.code ?? 'serverError', retryAfterSeconds);
}
