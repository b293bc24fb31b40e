import type { ApiErrorCode, ApiFailure, ApiSuccess, SessionEndReason } from '@sunbula/core';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 8000;

export class ApiError extends Error {
  /** `unreachable` is no connection, a timeout, or a response that is not the API's JSON. */
  readonly code: ApiErrorCode | 'unreachable';
  /** The HTTP status of the API's own response; 0 when `code` is `unreachable`. */
  readonly status: number;
  readonly reason?: SessionEndReason;
  /** When the `Retry-After` delay ends, by the device's clock. */
  readonly retryAtMs?: number;

  constructor(
    code: ApiError['code'],
    status: number,
    message: string,
    details?: Pick<ApiError, 'reason' | 'retryAtMs'>,
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.reason = details?.reason;
    this.retryAtMs = details?.retryAtMs;
  }
}

/** Reports a 4xx that concerns the request itself, which a repeat cannot fix. 401 and 429 concern the client. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    ![401, 429].includes(error.status)
  );
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'notFound';
}

interface ApiClientOptions {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  getToken(): string | null;
  onReachabilityChange(isReachable: boolean): void;
  /** Called when the API rejects `token`. Resolves with whether a newer token should repeat the request. */
  onUnauthenticated(token: string, reason?: SessionEndReason): Promise<boolean>;
  onNotFound(): void;
}

type QueryParameters = Record<string, string | number | undefined>;

export function createApiClient(options: ApiClientOptions) {
  const http = axios.create({
    baseURL: options.apiUrl,
    adapter: options.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  async function sendWithToken<Data>(config: AxiosRequestConfig, token: string | null): Promise<Data> {
    function throwUnreachable(reason: unknown): never {
      options.onReachabilityChange(false);
      throw new ApiError('unreachable', 0, `${config.method} ${config.url} failed: ${String(reason)}`);
    }

    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const {
      status,
      data: body,
      headers: responseHeaders,
    } = await http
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
    const { code, message, reason } = body.error;
    if (code === 'notFound') options.onNotFound();
    const retryDelayMs = Number(responseHeaders['retry-after']) * 1000;
    throw new ApiError(code, status, message, {
      reason,
      retryAtMs: retryDelayMs > 0 ? Date.now() + retryDelayMs : undefined,
    });
  }

  async function sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    const token = options.getToken();
    try {
      return await sendWithToken<Data>(config, token);
    } catch (error) {
      const isTokenRejected = token && error instanceof ApiError && error.code === 'unauthenticated';
      if (!isTokenRejected || !(await options.onUnauthenticated(token, error.reason))) throw error;
      return sendRequest(config);
    }
  }

  return {
    get: <Data>(url: string, params?: QueryParameters) => sendRequest<Data>({ method: 'GET', url, params }),
    post: <Data>(url: string, data?: object) => sendRequest<Data>({ method: 'POST', url, data }),
    put: <Data>(url: string, data: object) => sendRequest<Data>({ method: 'PUT', url, data }),
    patch: <Data>(url: string, data: object) => sendRequest<Data>({ method: 'PATCH', url, data }),
    delete: <Data>(url: string, data?: object) => sendRequest<Data>({ method: 'DELETE', url, data }),
    revokeToken: (token: string) => sendWithToken({ method: 'POST', url: '/auth/signout' }, token),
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
