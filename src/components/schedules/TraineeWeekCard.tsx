import { formatCount, formatHours, type Person } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { colors } from '../../config/theme';
import type { TraineeWeek } from '../../types/schedules';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';

interface TraineeWeekCardProps extends TraineeWeek {
  onOpen(trainee: Person): void;
}

function TraineeWeekCard({
  trainee,
  shiftCount,
  hours,
  onOpen,
}: TraineeWeekCardProps): ReactElement {
  const hasShifts = shiftCount > 0;
  return (
    <Card onPress={() => onOpen(trainee)}>
      <ListRow
        icon="account-outline"
        tone={hasShifts ? 'brand' : 'neutral'}
        title={trainee.fullName}
        subtitle={
          hasShifts
            ? `${formatCount(shiftCount, 'shift')} · ${formatHours(hours)}`
            : 'No shifts in this week'
        }
      >
        <Icon name="chevron-right" color={colors.muted} />
      </ListRow>
    </Card>
  );
}

export default memo(TraineeWeekCard);
