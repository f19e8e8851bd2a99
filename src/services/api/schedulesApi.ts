import type { HttpClient } from './HttpClient';

export interface SchedulesApi {}

export function createSchedulesApi(_http: HttpClient): SchedulesApi {
  return {};
}
