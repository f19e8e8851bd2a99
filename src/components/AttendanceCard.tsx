import type { AttendanceRecord } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import {
  describeAttendance,
  formatConferenceTime,
} from '../services/conferences/conferenceFormat';
import { SYNCED_LATE_DISPLAY } from '../types/conferences';
import AppText from './AppText';
import Card from './Card';
import ListRow from './ListRow';
import Row from './Row';
import StatusPill from './StatusPill';

interface AttendanceCardProps {
  record: AttendanceRecord;
  locationName: string;
  today: string;
}

function AttendanceCard({
  record,
  locationName,
  today,
}: AttendanceCardProps): ReactElement {
  const { conference } = record;
  return (
    <Card>
      <ListRow
        icon="check-circle-outline"
        tone="done"
        title={conference.title}
        subtitle={formatConferenceTime(conference, today)}
      />
      <Row isSpread isWrapping>
        <AppText variant="caption">
          {locationName} · {describeAttendance(record, conference.start)}
        </AppText>
        {record.syncedLate && <StatusPill {...SYNCED_LATE_DISPLAY} />}
      </Row>
    </Card>
  );
}

export default memo(AttendanceCard);
