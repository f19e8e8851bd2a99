import type { Catalog, ProcedureLog } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { getLocationName } from '../../services/catalog';
import { formatInstant } from '../../services/format';
import { getProcedureName } from '../../services/procedures/logDescriptions';
import { LOG_STATUS_DISPLAY } from '../../types/procedures';
import type { SyncState } from '../../types/sync';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import Notice from '../Notice';
import StatusPill from '../StatusPill';
import SyncLabel from '../SyncLabel';

interface LogRowProps {
  log: ProcedureLog;
  catalog: Catalog | undefined;
  syncState: SyncState | undefined;
  onOpen(logId: string): void;
}

function LogRow({
  log,
  catalog,
  syncState,
  onOpen,
}: LogRowProps): ReactElement {
  const status = LOG_STATUS_DISPLAY[log.status];
  return (
    <Card testID="procedure-log" onPress={() => onOpen(log.id)}>
      <ListRow
        icon="needle"
        tone={status.tone}
        title={getProcedureName(catalog, log.procedureId)}
        subtitle={formatInstant(log.performedAt)}
      >
        {syncState?.status !== 'failed' && <StatusPill {...status} />}
      </ListRow>
      <AppText variant="caption">
        {getLocationName(catalog, log.locationId)} · {log.observerName}
      </AppText>
      {log.rejectReason ? (
        <Notice
          tone="neutral"
          icon="comment-text-outline"
          message={log.rejectReason}
        />
      ) : null}
      <SyncLabel state={syncState} />
    </Card>
  );
}

/** A refetch that shifts the pages replaces every log object, changed or not. */
function arePropsEqual(previous: LogRowProps, next: LogRowProps): boolean {
  return (
    previous.log.id === next.log.id &&
    previous.log.version === next.log.version &&
    previous.log.updatedAt === next.log.updatedAt &&
    previous.syncState?.status === next.syncState?.status &&
    previous.syncState?.failureMessage === next.syncState?.failureMessage &&
    previous.catalog === next.catalog &&
    previous.onOpen === next.onOpen
  );
}

export default memo(LogRow, arePropsEqual);
