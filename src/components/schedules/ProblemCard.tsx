import type {
  AssignedShift,
  Catalog,
  ScheduleProblem,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import CorrectableShiftRow from './CorrectableShiftRow';

interface ProblemCardProps {
  problem: ScheduleProblem;
  /** Row numbers mean something to the coordinator only in a file. */
  isFromFile: boolean;
  catalog: Catalog | undefined;
  onCorrect(row: number, shift: AssignedShift): void;
}

function ProblemCard({
  problem: { row, message, shift },
  isFromFile,
  catalog,
  onCorrect,
}: ProblemCardProps): ReactElement {
  return (
    <Card>
      <ListRow
        icon="calendar-remove-outline"
        tone="pending"
        title={isFromFile ? `Row ${row} is left out` : 'This shift is left out'}
        subtitle={
          shift ? shift.traineeName : 'Correct it in the file and import again'
        }
      />
      <AppText>{message}</AppText>
      {shift && (
        <CorrectableShiftRow
          shift={shift}
          catalog={catalog}
          onPress={() => onCorrect(row, shift)}
        />
      )}
    </Card>
  );
}

export default memo(ProblemCard);
