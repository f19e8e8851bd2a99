import { useCallback, type ReactElement, type ReactNode } from 'react';
import type { EmptyStateProps } from '../../components/EmptyState';
import ListBody from '../../components/ListBody';
import Notice from '../../components/Notice';
import LogRow from '../../components/procedures/LogRow';
import type { LogList } from '../../hooks/procedures/useLogList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOutboxItems } from '../../hooks/useOutboxItems';
import { getSyncState } from '../../services/outbox/items';

interface LogListBodyProps {
  list: LogList;
  header: ReactNode;
  /** True if the server may hold matching logs that `list` lacks. */
  hasOlderLogs: boolean;
  emptyState: EmptyStateProps;
}

export default function LogListBody({
  list: { loadState, logs, catalog, isPartial },
  header,
  hasOlderLogs,
  emptyState,
}: LogListBodyProps): ReactElement {
  const navigation = useAppNavigation();
  const items = useOutboxItems();
  const openLog = useCallback(
    (logId: string) => navigation.navigate('ProcedureLog', { logId }),
    [navigation],
  );

  return (
    <ListBody
      loadState={loadState}
      items={logs}
      getKey={log => log.id}
      header={
        <>
          {header}
          {isPartial && hasOlderLogs && loadState.error && (
            <Notice
              tone="planned"
              message="Older logs appear when you are connected."
            />
          )}
        </>
      }
      emptyState={hasOlderLogs ? undefined : emptyState}
      renderItem={log => (
        <LogRow
          log={log}
          catalog={catalog}
          syncState={getSyncState(items, log.id)}
          onOpen={openLog}
        />
      )}
    />
  );
}
