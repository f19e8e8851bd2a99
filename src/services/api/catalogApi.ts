import {
  catalogSchema,
  programMemberPageSchema,
  type Catalog,
  type Page,
  type ProgramMember,
} from '@wardtally/domain';
import type { HttpClient } from './HttpClient';

export interface CatalogApi {
  getCatalog(): Promise<Catalog>;
  listMembers(): Promise<Page<ProgramMember>>;
}

export function createCatalogApi(http: HttpClient): CatalogApi {
  return {
    getCatalog: () => http.sendRequest('GET', '/catalog', catalogSchema),
    listMembers: () =>
      http.sendRequest('GET', '/members', programMemberPageSchema),
  };
}
