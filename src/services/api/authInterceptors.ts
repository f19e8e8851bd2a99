import {
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { TokenProvider } from './types';

interface AuthenticatedRequest extends InternalAxiosRequestConfig {
  accessToken?: string;
  isRetry?: boolean;
}

/** Adds the bearer token, and retries a 401 once with a refreshed token. */
export function addAuthInterceptors(
  client: AxiosInstance,
  tokens: TokenProvider,
): void {
  client.interceptors.request.use(async (request: AuthenticatedRequest) => {
    request.accessToken = await tokens.getAccessToken();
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
