import { formatCount } from '@wardtally/domain';
import type { ReactElement } from 'react';
import AppText from '../AppText';
import Card from '../Card';
import Checkbox from '../Checkbox';
import Column from '../Column';

interface OmittedShiftsCardProps {
  shiftCount: number;
  isWithdrawing: boolean;
  onChange(isWithdrawing: boolean): void;
}

export default function OmittedShiftsCard({
  shiftCount,
  isWithdrawing,
  onChange,
}: OmittedShiftsCardProps): ReactElement {
  return (
    <Card>
      <Column>
        <Checkbox
          label={`Withdraw ${formatCount(shiftCount, 'shift')} not in this file`}
          isChecked={isWithdrawing}
          onChange={onChange}
        />
        <AppText variant="caption">
          Already scheduled for the file’s trainees, within its dates.
        </AppText>
      </Column>
    </Card>
  );
}
