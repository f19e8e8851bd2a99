import {
  getShiftLockReason,
  type AssignedShift,
  type Catalog,
  type PreviewShift,
} from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { isCorrectable } from '../../services/schedules/previewItems';
import {
  formatShiftDetails,
  formatShiftTimes,
} from '../../services/schedules/shiftFields';
import { SHIFT_CHANGE_DISPLAY } from '../../types/schedules';
import AppText from '../AppText';
import Card from '../Card';
import StatusPill from '../StatusPill';
import ShiftSummary from './ShiftSummary';

interface PreviewShiftCardProps {
  shift: PreviewShift;
  catalog: Catalog | undefined;
  onCorrect(row: number, shift: AssignedShift): void;
}

function PreviewShiftCard({
  shift,
  catalog,
  onCorrect,
}: PreviewShiftCardProps): ReactElement {
  const { previous } = shift;
  const lockReason = getShiftLockReason(shift.status);
  return (
    <Card
      onPress={
        isCorrectable(shift) ? () => onCorrect(shift.row, shift) : undefined
      }
    >
      <ShiftSummary shift={shift} catalog={catalog}>
        <StatusPill {...SHIFT_CHANGE_DISPLAY[shift.change]} />
      </ShiftSummary>
      {previous && (
        <AppText variant="caption">
          {`Was ${formatShiftTimes(previous)}\n${formatShiftDetails(previous, catalog)}`}
        </AppText>
      )}
      {lockReason ? <AppText variant="caption">{lockReason}</AppText> : null}
    </Card>
  );
}

export default memo(PreviewShiftCard);
