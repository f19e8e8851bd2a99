import { SECOND_MS } from '@wardtally/domain';
import {
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { TokenProvider } from './types';

export const AGE_HEADER = 'Queued-Seconds';

interface AuthenticatedRequest extends InternalAxiosRequestConfig {
  accessToken?: string;
  isRetry?: boolean;
  savedAtMs?: number;
}

/** Adds the bearer token, and retries a 401 once with a refreshed token. */
export function addAuthInterceptors(
  client: AxiosInstance,
  tokens: TokenProvider,
): void {
  client.interceptors.request.use(async (request: AuthenticatedRequest) => {
    request.savedAtMs ??=
      Date.now() - Number(request.headers[AGE_HEADER] ?? 0) * SECOND_MS;
    request.accessToken = await tokens.getAccessToken();
    // The phone may have been suspended while it waited for the token.
    if (request.headers[AGE_HEADER] !== undefined) {
      request.headers[AGE_HEADER] = Math.max(
        0,
        Math.floor((Date.now() - request.savedAtMs) / SECOND_MS),
      );
    }
    request.headers.Authorization = `Bearer ${request.accessToken}`;
    return request;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) {
      throw error;
    }
    const request: AuthenticatedRequest = error.response.config;
    if (request.isRetry || !request.accessToken) {
      throw error;
    }
    tokens.invalidateAccessToken(request.accessToken);
    request.isRetry = true;
    return client.request(request);
  });
}
