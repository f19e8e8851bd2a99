import { memo, type ReactElement } from 'react';
import { toDeviceLocal } from '../../services/deviceTime';
import { getDueStatus } from '../../services/evaluations/evaluationText';
import { formatShortDate } from '../../services/format';
import type {
  OutstandingCommand,
  OutstandingRow,
} from '../../types/evaluations';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';
import StatusPill from '../StatusPill';

interface OutstandingCardProps {
  row: OutstandingRow;
  today: string;
  onCommand(command: OutstandingCommand): void;
}

function OutstandingCard({
  row,
  today,
  onCommand,
}: OutstandingCardProps): ReactElement {
  const { title, subtitle, dueAt, remindedAt, progress } = row;
  const reminderNote = remindedAt
    ? ` · reminded ${formatShortDate(toDeviceLocal(remindedAt).date)}`
    : '';
  return (
    <Card>
      <ListRow title={title} subtitle={subtitle}>
        <StatusPill {...getDueStatus(dueAt, today)} />
      </ListRow>
      {progress && (
        <>
          <AppText variant="label">{`${progress.completedCount} of ${progress.totalCount} completed`}</AppText>
          <ProgressBar
            label={title}
            progress={progress.completedCount / progress.totalCount}
          />
        </>
      )}
      <AppText variant="caption">{`Due ${formatShortDate(dueAt)}${reminderNote}`}</AppText>
      <ButtonRow>
        <Button
          label="Withdraw"
          accessibilityLabel={`Withdraw: ${title}, ${subtitle}`}
          variant="dangerOutline"
          isCompact
          onPress={() => onCommand({ action: 'withdraw', row })}
        />
        <Button
          label="Remind"
          accessibilityLabel={`Remind: ${title}, ${subtitle}`}
          icon="email-outline"
          variant="secondary"
          isCompact
          onPress={() => onCommand({ action: 'remind', row })}
        />
      </ButtonRow>
    </Card>
  );
}

export default memo(OutstandingCard);
