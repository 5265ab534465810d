import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import { synchronizeServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiClientOptions {
  baseUrl: string;
  /** Called when the server rejects the current auth token. */
  onUnauthenticated: () => void;
}

const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Reports a timeout as ETIMEDOUT instead of as an aborted request.
  transitional: { clarifyTimeoutError: true },
});

let authToken: string | null = null;
let handleUnauthenticated: (() => void) | undefined;

export function configureApiClient({ baseUrl, onUnauthenticated }: ApiClientOptions): void {
  apiClient.defaults.baseURL = baseUrl;
  handleUnauthenticated = onUnauthenticated;
}

export function setAuthToken(token: string | null): void {
  authToken = token;
}

export function getAuthHeaders(token = authToken): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Resolves a server path, such as a club photo's, to an absolute URL. */
export function getApiUrl(path: string): string {
  return apiClient.getUri({ url: path });
}

/** Sends one request and returns its body. Every generated operation calls this function. */
export async function sendRequest<TResponse>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<TResponse> {
  // A request that sets its own header does not use the current auth token.
  const requestToken = options?.headers?.Authorization === undefined ? authToken : null;
  try {
    const response = await apiClient.request<TResponse>({
      ...config,
      ...options,
      headers: { ...getAuthHeaders(), ...config.headers, ...options?.headers },
    });
    synchronizeServerClock(String(response.headers.date));
    return response.data;
  } catch (error) {
    // A late 401 for a previous account's token must not sign out the current account.
    const usedCurrentToken = requestToken !== null && requestToken === authToken;
    if (usedCurrentToken && isAxiosError(error) && error.response?.status === 401) {
      handleUnauthenticated?.();
    }
    throw error;
  }
}
