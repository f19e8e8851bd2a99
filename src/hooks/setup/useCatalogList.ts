import { matchesSearch, type Catalog } from '@wardtally/domain';
import { useMemo, useState } from 'react';
import type { CatalogRow } from '../../services/setup/catalogRows';
import type { LoadState } from '../../types/loadState';
import { useCatalog } from '../useCatalog';

const MIN_ROWS_FOR_SEARCH = 8;

export interface CatalogList {
  loadState: LoadState;
  /** The rows that match `query`, with retired ones last. */
  rows: CatalogRow[];
  isSearchable: boolean;
  query: string;
  setQuery(query: string): void;
}

export function useCatalogList(
  listRows: (catalog: Catalog) => CatalogRow[],
): CatalogList {
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const allRows = useMemo(
    () => (catalog.data ? listRows(catalog.data) : []),
    [catalog.data, listRows],
  );
  const matches = allRows.filter(({ name, description }) =>
    matchesSearch(`${name} ${description}`, query),
  );
  return {
    loadState: catalog,
    rows: [
      ...matches.filter(row => !row.retired),
      ...matches.filter(row => row.retired),
    ],
    isSearchable: allRows.length >= MIN_ROWS_FOR_SEARCH,
    query,
    setQuery,
  };
}
