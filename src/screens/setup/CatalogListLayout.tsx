import type { Catalog } from '@wardtally/domain';
import { useCallback, type ReactElement } from 'react';
import Button from '../../components/Button';
import ListBody from '../../components/ListBody';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import SearchField from '../../components/SearchField';
import CatalogEntryCard from '../../components/setup/CatalogEntryCard';
import { useCatalogList } from '../../hooks/setup/useCatalogList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CatalogRow } from '../../services/setup/catalogRows';
import type { IconName } from '../../types/display';
import type { CatalogEditorName } from '../../types/setup';

interface CatalogListLayoutProps {
  title: string;
  /** The singular, in lower case. */
  entryLabel: string;
  icon: IconName;
  emptyMessage: string;
  editorName: CatalogEditorName;
  listRows(catalog: Catalog): CatalogRow[];
}

export default function CatalogListLayout({
  title,
  entryLabel,
  icon,
  emptyMessage,
  editorName,
  listRows,
}: CatalogListLayoutProps): ReactElement {
  const navigation = useAppNavigation();
  const { loadState, rows, isSearchable, query, setQuery } =
    useCatalogList(listRows);
  const openEditor = useCallback(
    (id?: string) => navigation.navigate(editorName, { id }),
    [navigation, editorName],
  );
  return (
    <Screen title={title}>
      <ListBody
        loadState={loadState}
        items={rows}
        getKey={row => row.id}
        renderItem={row => (
          <CatalogEntryCard row={row} icon={icon} onOpen={openEditor} />
        )}
        header={
          isSearchable && (
            <SearchField
              label={`Search ${entryLabel}s`}
              value={query}
              onChange={setQuery}
            />
          )
        }
        emptyState={
          query.trim()
            ? {
                icon: 'magnify',
                title: `No ${entryLabel} matches`,
                message: 'Check the spelling, or clear the search.',
              }
            : { icon, title: `No ${entryLabel}s yet`, message: emptyMessage }
        }
      />
      <ScreenFooter>
        <Button label={`New ${entryLabel}`} icon="plus" onPress={openEditor} />
      </ScreenFooter>
    </Screen>
  );
}
