import {
  createAuthApi,
  createSessionApi,
  type AuthApi,
  type SessionApi,
} from './authApi';
import { createCatalogApi, type CatalogApi } from './catalogApi';
import { createHoursApi, type HoursApi } from './hoursApi';
import { HttpClient } from './HttpClient';
import type { TokenProvider } from './types';

/** The calls of one signed-in user. They reject with ApiError or NetworkError. */
export interface Api {
  session: SessionApi;
  catalog: CatalogApi;
  hours: HoursApi;
}

export interface ApiClient {
  auth: AuthApi;
  /** One Api per session, so that no request can get another user's token. */
  createApi(tokens: TokenProvider): Api;
}

export function createHttpApiClient(serverUrl: string): ApiClient {
  return {
    auth: createAuthApi(new HttpClient(serverUrl)),
    createApi(tokens) {
      const http = new HttpClient(serverUrl, tokens);
      return {
        session: createSessionApi(http),
        catalog: createCatalogApi(http),
        hours: createHoursApi(http),
      };
    },
  };
}
