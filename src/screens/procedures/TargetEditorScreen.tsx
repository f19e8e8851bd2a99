import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import TargetForm from './TargetForm';

export default function TargetEditorScreen(): ReactElement {
  const { procedureId } = useRouteParams<'TargetEditor'>();
  const catalog = useCatalog();
  const procedure = catalog.data?.procedures.find(
    ({ id }) => id === procedureId,
  );
  return (
    <Screen title="Edit target">
      {procedure ? (
        <TargetForm key={procedureId} procedure={procedure} />
      ) : (
        <LoadFallback loadState={catalog} />
      )}
    </Screen>
  );
}
