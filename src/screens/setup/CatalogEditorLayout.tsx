import type { Catalog } from '@wardtally/domain';
import type { ComponentType, ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import type { CatalogEditorName } from '../../types/setup';

export interface CatalogFormProps {
  catalog: Catalog;
  /** Undefined for a new entry. */
  entryId: string | undefined;
}

interface CatalogEditorLayoutProps {
  entryLabel: string;
  Form: ComponentType<CatalogFormProps>;
}

/** Mounts `Form` once the catalog is loaded, which supplies its initial values. */
export default function CatalogEditorLayout({
  entryLabel,
  Form,
}: CatalogEditorLayoutProps): ReactElement {
  const { id } = useRouteParams<CatalogEditorName>();
  const catalog = useCatalog();
  return (
    <Screen title={`${id ? 'Edit' : 'New'} ${entryLabel}`}>
      {catalog.data ? (
        <Form catalog={catalog.data} entryId={id} />
      ) : (
        <LoadFallback loadState={catalog} />
      )}
    </Screen>
  );
}
