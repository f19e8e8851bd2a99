import {
  DUTY_RULE_LABELS,
  explainViolation,
  type AssignedShift,
  type Catalog,
  type PreviewShift,
  type ScheduleViolation,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { formatDateRange } from '../../services/format';
import { isCorrectable } from '../../services/schedules/previewItems';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import CorrectableShiftRow from './CorrectableShiftRow';

const MAX_LISTED_SHIFTS = 3;

interface ForecastCardProps {
  violation: ScheduleViolation;
  /** The shifts of the preview that the violation involves. */
  shifts: readonly PreviewShift[];
  isFromFile: boolean;
  catalog: Catalog | undefined;
  onCorrect(row: number, shift: AssignedShift): void;
  onShowShifts(traineeName: string): void;
}

function ForecastCard({
  violation,
  shifts,
  isFromFile,
  catalog,
  onCorrect,
  onShowShifts,
}: ForecastCardProps): ReactElement {
  const { traineeName, rule, periodStart, periodEnd } = violation;
  const correctableShifts = shifts.filter(isCorrectable);
  return (
    <Card>
      <ListRow
        icon="alert"
        tone="problem"
        title={traineeName}
        subtitle={`${DUTY_RULE_LABELS[rule]} · ${formatDateRange(periodStart, periodEnd)}`}
      />
      <AppText>{explainViolation(violation)}</AppText>
      {correctableShifts.length > MAX_LISTED_SHIFTS ? (
        <Button
          label="Show shifts"
          accessibilityLabel={`Show shifts of ${traineeName}`}
          variant="secondary"
          isCompact
          onPress={() => onShowShifts(traineeName)}
        />
      ) : (
        correctableShifts.map(shift => (
          <CorrectableShiftRow
            key={shift.id}
            shift={shift}
            catalog={catalog}
            fileRow={isFromFile ? shift.row : undefined}
            onPress={() => onCorrect(shift.row, shift)}
          />
        ))
      )}
    </Card>
  );
}

export default memo(ForecastCard);
