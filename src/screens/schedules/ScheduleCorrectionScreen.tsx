import type { ShiftFields } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { useCorrectPreview } from '../../hooks/schedules/useCorrectPreview';
import { useShiftForm } from '../../hooks/schedules/useShiftForm';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { pickShiftFields } from '../../services/schedules/shiftFields';
import ShiftFormBody from './ShiftFormBody';

export default function ScheduleCorrectionScreen(): ReactElement {
  const { previewId, row, shift } = useRouteParams<'ScheduleCorrection'>();
  const form = useShiftForm(shift, [shift.userId]);
  const correction = useCorrectPreview(previewId, () =>
    form.discardGuard.leaveScreen(),
  );

  function applyFields(fields: ShiftFields): void {
    correction.run({ kind: 'edit_row', row, fields: pickShiftFields(fields) });
  }

  return (
    <Screen title="Correct shift" hasMenu={false}>
      <ShiftFormBody
        form={form}
        header={
          <Card>
            <ListRow
              icon="account-outline"
              title={shift.traineeName}
              subtitle="Only the preview changes until you publish"
            />
          </Card>
        }
        footer={
          <>
            <ErrorNotice error={correction.error} />
            <ButtonRow>
              <Button
                label="Leave out"
                variant="dangerOutline"
                isDisabled={correction.isPending}
                onPress={() => correction.run({ kind: 'remove_row', row })}
              />
              <Button
                label="Apply"
                isLoading={correction.isPending}
                onPress={() => form.submitForm(applyFields)}
              />
            </ButtonRow>
          </>
        }
      />
    </Screen>
  );
}
