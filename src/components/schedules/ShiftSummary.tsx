import type { AssignedShift, Catalog } from '@wardtally/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import {
  formatShiftDetails,
  formatShiftTimes,
} from '../../services/schedules/shiftFields';
import AppText from '../AppText';
import Column from '../Column';
import Row from '../Row';

interface ShiftSummaryProps extends PropsWithChildren {
  shift: AssignedShift;
  catalog: Catalog | undefined;
  hidesTrainee?: boolean;
}

/** `children`, such as a pill, go on the right. */
export default function ShiftSummary({
  shift,
  catalog,
  hidesTrainee,
  children,
}: ShiftSummaryProps): ReactElement {
  const times = formatShiftTimes(shift);
  const details = (
    <AppText variant="caption">{formatShiftDetails(shift, catalog)}</AppText>
  );
  if (hidesTrainee) {
    return (
      <Column gap="xs">
        <AppText variant="rowTitle">{times}</AppText>
        <Row isSpread isWrapping>
          {details}
          {children}
        </Row>
      </Column>
    );
  }
  return (
    <Column>
      <Row isSpread isWrapping>
        <AppText variant="rowTitle">{shift.traineeName}</AppText>
        {children}
      </Row>
      <AppText>{times}</AppText>
      {details}
    </Column>
  );
}
