import type { HttpClient } from './HttpClient';

export interface EvaluationsApi {}

export function createEvaluationsApi(_http: HttpClient): EvaluationsApi {
  return {};
}
