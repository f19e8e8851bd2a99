import type { HttpClient } from './HttpClient';

export interface ReportsApi {}

export function createReportsApi(_http: HttpClient): ReportsApi {
  return {};
}
