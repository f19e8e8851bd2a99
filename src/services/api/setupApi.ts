import type { HttpClient } from './HttpClient';

export interface SetupApi {}

export function createSetupApi(_http: HttpClient): SetupApi {
  return {};
}
