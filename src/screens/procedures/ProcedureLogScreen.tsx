import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useLogDetail } from '../../hooks/procedures/useLogDetail';
import { combineLoadStates } from '../../hooks/useApiQuery';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import { LOG_STATUS_DISPLAY } from '../../types/procedures';
import LogForm from './LogForm';

export default function ProcedureLogScreen(): ReactElement {
  const { logId } = useRouteParams<'ProcedureLog'>();
  const catalog = useCatalog();
  const detail = useLogDetail(logId);
  const status = detail.data?.savedLog?.status;
  return (
    <Screen title="Procedure log" badge={status && LOG_STATUS_DISPLAY[status]}>
      {catalog.data && detail.data ? (
        <LogForm key={logId} catalog={catalog.data} detail={detail.data} />
      ) : (
        <LoadFallback loadState={combineLoadStates(catalog, detail)} />
      )}
    </Screen>
  );
}
