import { catalogSchema, type Catalog } from '@wardtally/domain';
import type { HttpClient } from './HttpClient';

export interface CatalogApi {
  getCatalog(): Promise<Catalog>;
}

export function createCatalogApi(http: HttpClient): CatalogApi {
  return {
    getCatalog: () => http.sendRequest('GET', '/catalog', catalogSchema),
  };
}
