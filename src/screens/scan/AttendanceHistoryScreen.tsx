import type { ReactElement } from 'react';
import AttendanceCard from '../../components/AttendanceCard';
import Card from '../../components/Card';
import type { EmptyStateProps } from '../../components/EmptyState';
import ListBody from '../../components/ListBody';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SyncLabel from '../../components/SyncLabel';
import { useAttendanceHistory } from '../../hooks/scan/useAttendanceHistory';
import { useCatalog } from '../../hooks/useCatalog';
import { useToday } from '../../hooks/useToday';
import { getLocationName } from '../../services/catalog';
import { formatInstant } from '../../services/format';
import type { OutboxItem } from '../../services/outbox/types';
import FailedItemNotice from '../settings/FailedItemNotice';

const EMPTY_STATE: EmptyStateProps = {
  icon: 'qrcode-scan',
  title: 'No attendance yet',
  message: 'Scan the code at your next conference, and it will appear here.',
};

function renderQueuedScan(item: OutboxItem): ReactElement {
  return (
    <Card key={item.id}>
      <ListRow
        icon="qrcode-scan"
        tone="neutral"
        title="Conference scan"
        subtitle={formatInstant(item.createdAt)}
      />
      <SyncLabel state={{ status: item.failure ? 'failed' : 'waiting' }} />
      <FailedItemNotice item={item} />
    </Card>
  );
}

export default function AttendanceHistoryScreen(): ReactElement {
  const { records, queuedScans, loadState } = useAttendanceHistory();
  const catalog = useCatalog().data;
  const today = useToday();
  const hasQueuedScans = queuedScans.length > 0;

  return (
    <Screen title="Attendance history">
      <ListBody
        loadState={loadState}
        items={records}
        getKey={record => record.id}
        header={hasQueuedScans && queuedScans.map(renderQueuedScan)}
        renderItem={record => (
          <AttendanceCard
            record={record}
            locationName={getLocationName(
              catalog,
              record.conference.locationId,
            )}
            today={today}
          />
        )}
        emptyState={hasQueuedScans ? undefined : EMPTY_STATE}
      />
    </Screen>
  );
}
