import type { ApiErrorCode, ApiFailure, ApiSuccess } from '@sunbula/core';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 8000;

export class ApiError extends Error {
  /** `unreachable` is no connection, a timeout, or a response that is not the API's JSON. */
  readonly code: ApiErrorCode | 'unreachable';
  /** The HTTP status of the API's own response; 0 when `code` is `unreachable`. */
  readonly status: number;

  constructor(code: ApiError['code'], status: number, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** Reports a 4xx that concerns the request itself, which a repeat cannot fix. A 401 concerns the session. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500 && error.status !== 401;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'notFound';
}

interface ApiClientOptions {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  getToken(): string | null;
  onReachabilityChange(isReachable: boolean): void;
  /** Called when the API answers 401 to the current token. */
  onUnauthenticated(): void;
}

type QueryParameters = Record<string, string | number | undefined>;

export function createApiClient(options: ApiClientOptions) {
  const http = axios.create({
    baseURL: options.apiUrl,
    adapter: options.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  async function sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    function throwUnreachable(reason: unknown): never {
      options.onReachabilityChange(false);
      throw new ApiError('unreachable', 0, `${config.method} ${config.url} failed: ${String(reason)}`);
    }

    const token = options.getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { status, data: body } = await http
      .request<Partial<ApiSuccess<Data> & ApiFailure> | null>({ ...config, headers })
      .catch(throwUnreachable);

    if (status < 300 && body?.data !== undefined) {
      options.onReachabilityChange(true);
      return body.data;
    }
    if (status < 400 || typeof body?.error?.code !== 'string') {
      throwUnreachable(`the response with status ${status} is not the API's JSON`);
    }
    options.onReachabilityChange(true);
    if (status === 401 && token && token === options.getToken()) options.onUnauthenticated();
    throw new ApiError(body.error.code, status, body.error.message);
  }

  return {
    get: <Data>(url: string, params?: QueryParameters) => sendRequest<Data>({ method: 'GET', url, params }),
    post: <Data>(url: string, data?: object) => sendRequest<Data>({ method: 'POST', url, data }),
    put: <Data>(url: string, data: object) => sendRequest<Data>({ method: 'PUT', url, data }),
    patch: <Data>(url: string, data: object) => sendRequest<Data>({ method: 'PATCH', url, data }),
    delete: <Data>(url: string, data?: object) => sendRequest<Data>({ method: 'DELETE', url, data }),
  };
}

/** Each method resolves with the response's `data` and rejects with an `ApiError`. */
export type ApiClient = ReturnType<typeof createApiClient>;

export function checkHealth(api: ApiClient): Promise<boolean> {
  return api.get('/health').then(
    () => true,
    () => false,
  );
}
