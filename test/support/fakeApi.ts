import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from '@/services/apiClient';

interface FakeRequest {
  /** Such as "POST /v1/recall-checks". */
  route: string;
  body: unknown;
  headers: InternalAxiosRequestConfig['headers'];
}

interface FakeResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

const BASE_URL = 'https://server.test';

/** The real client over an in-memory transport. A route with no handler fails like no network. */
export function createFakeApi() {
  const handlers = new Map<string, Handler>();
  const requests: FakeRequest[] = [];

  async function sendRequest(config: InternalAxiosRequestConfig) {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url?.replace(BASE_URL, '')}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers,
    };
    requests.push(request);
    const handler = handlers.get(request.route);
    if (!handler) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const { status = 200, body = '', headers = {} } = await handler(request);
    const response = { status, statusText: '', data: body, headers, config };
    if (status >= 400)
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, {}, response);
    return response;
  }

  const api = createApiClient(BASE_URL);
  api.setConfig({ adapter: sendRequest });
  return {
    api,
    server: {
      requests,
      setHandler: (route: string, handler: Handler) => void handlers.set(route, handler),
      removeHandler: (route: string) => void handlers.delete(route),
    },
  };
}
