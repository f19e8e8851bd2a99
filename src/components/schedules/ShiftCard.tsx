import type { Catalog, ScheduleShift } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { HOUR_STATUS_DISPLAY } from '../../types/hours';
import Card from '../Card';
import StatusPill from '../StatusPill';
import ShiftSummary from './ShiftSummary';

interface ShiftCardProps {
  shift: ScheduleShift;
  catalog: Catalog | undefined;
  hidesTrainee?: boolean;
  onOpen?(shift: ScheduleShift): void;
}

function ShiftCard({ onOpen, ...summaryProps }: ShiftCardProps): ReactElement {
  const { shift } = summaryProps;
  return (
    <Card onPress={onOpen && (() => onOpen(shift))}>
      <ShiftSummary {...summaryProps}>
        <StatusPill {...HOUR_STATUS_DISPLAY[shift.status]} />
      </ShiftSummary>
    </Card>
  );
}

export default memo(ShiftCard);
