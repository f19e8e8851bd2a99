import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useCatalog } from '../../hooks/useCatalog';
import LogFieldsForm from './LogFieldsForm';

export default function LogFieldsScreen(): ReactElement {
  const catalog = useCatalog();
  return (
    <Screen title="Log fields">
      {catalog.data ? (
        <LogFieldsForm catalog={catalog.data} />
      ) : (
        <LoadFallback loadState={catalog} />
      )}
    </Screen>
  );
}
