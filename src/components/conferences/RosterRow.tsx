import type { ConferenceRosterEntry } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { describeAttendance } from '../../services/conferences/conferenceFormat';
import { SYNCED_LATE_DISPLAY } from '../../types/conferences';
import { ROLE_LABELS } from '../../types/roles';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Row from '../Row';
import StatusPill from '../StatusPill';

const REASON_LABELS = { add: 'Reason', remove: 'Earlier record removed' };

interface RosterRowProps {
  entry: ConferenceRosterEntry;
  conferenceStart: string;
  isCorrectable: boolean;
  isDisabled: boolean;
  onCorrect(entry: ConferenceRosterEntry): void;
}

function RosterRow({
  entry,
  conferenceStart,
  isCorrectable,
  isDisabled,
  onCorrect,
}: RosterRowProps): ReactElement {
  const { fullName, role, attendance, lastCorrection } = entry;
  const actionLabel = attendance ? 'Remove' : 'Mark present';
  return (
    <Card>
      <ListRow
        title={fullName}
        subtitle={
          attendance
            ? describeAttendance(attendance, conferenceStart)
            : ROLE_LABELS[role]
        }
      >
        {isCorrectable && (
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${fullName}`}
            variant={attendance ? 'text' : 'secondary'}
            isCompact
            isDisabled={isDisabled}
            onPress={() => onCorrect(entry)}
          />
        )}
      </ListRow>
      {attendance?.syncedLate && (
        <Row>
          <StatusPill {...SYNCED_LATE_DISPLAY} />
        </Row>
      )}
      {lastCorrection && (
        <AppText variant="caption">
          {REASON_LABELS[lastCorrection.action]}: {lastCorrection.reason}
        </AppText>
      )}
    </Card>
  );
}

export default memo(RosterRow);
