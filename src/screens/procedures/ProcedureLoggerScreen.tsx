import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import LogForm from './LogForm';

export default function ProcedureLoggerScreen(): ReactElement {
  const { preset } = useRouteParams<'ProcedureLogger'>();
  const catalog = useCatalog();
  return (
    <Screen title="Log a procedure">
      {catalog.data ? (
        <LogForm catalog={catalog.data} preset={preset} />
      ) : (
        <LoadFallback loadState={catalog} />
      )}
    </Screen>
  );
}
