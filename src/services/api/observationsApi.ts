import type { HttpClient } from './HttpClient';

export interface ObservationsApi {}

export function createObservationsApi(_http: HttpClient): ObservationsApi {
  return {};
}
