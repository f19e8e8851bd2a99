import {
  createAuthApi,
  createSessionApi,
  type AuthApi,
  type SessionApi,
} from './authApi';
import { createCatalogApi, type CatalogApi } from './catalogApi';
import { createHoursApi, type HoursApi } from './hoursApi';
import { HttpClient } from './HttpClient';
import { createProceduresApi, type ProceduresApi } from './proceduresApi';
import { createEvaluationsApi, type EvaluationsApi } from './evaluationsApi';
import { createObservationsApi, type ObservationsApi } from './observationsApi';
import { createConferencesApi, type ConferencesApi } from './conferencesApi';
import { createSchedulesApi, type SchedulesApi } from './schedulesApi';
import { createSetupApi, type SetupApi } from './setupApi';
import { createReportsApi, type ReportsApi } from './reportsApi';
import type { TokenProvider } from './types';

/** The calls of one signed-in user. They reject with ApiError or NetworkError. */
export interface Api {
  session: SessionApi;
  catalog: CatalogApi;
  hours: HoursApi;
  procedures: ProceduresApi;
  evaluations: EvaluationsApi;
  observations: ObservationsApi;
  conferences: ConferencesApi;
  schedules: SchedulesApi;
  setup: SetupApi;
  reports: ReportsApi;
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
        procedures: createProceduresApi(http),
        evaluations: createEvaluationsApi(http),
        observations: createObservationsApi(http),
        conferences: createConferencesApi(http),
        schedules: createSchedulesApi(http),
        setup: createSetupApi(http),
        reports: createReportsApi(http),
      };
    },
  };
}
