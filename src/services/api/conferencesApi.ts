import type { HttpClient } from './HttpClient';

export interface ConferencesApi {}

export function createConferencesApi(_http: HttpClient): ConferencesApi {
  return {};
}
