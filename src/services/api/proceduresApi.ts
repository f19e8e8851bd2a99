import type { HttpClient } from './HttpClient';

export interface ProceduresApi {}

export function createProceduresApi(_http: HttpClient): ProceduresApi {
  return {};
}
