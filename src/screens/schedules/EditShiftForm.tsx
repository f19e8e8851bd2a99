import type { ScheduleShift } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import { useEditShift } from '../../hooks/schedules/useEditShift';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatShiftTimes } from '../../services/schedules/shiftFields';
import ShiftFormBody from './ShiftFormBody';

export default function EditShiftForm({
  shift,
}: {
  shift: ScheduleShift;
}): ReactElement {
  const { form, preview, withdraw } = useEditShift(shift);
  const withdrawDialog = useDisclosure();

  function previewShift(): void {
    withdraw.clearError();
    form.submitForm(preview.run);
  }

  function withdrawShift(): void {
    withdrawDialog.close();
    preview.clearError();
    withdraw.run(shift);
  }

  return (
    <>
      <ShiftFormBody
        form={form}
        header={
          <Card>
            <ListRow
              icon="account-outline"
              title={shift.traineeName}
              subtitle={formatShiftTimes(shift)}
            />
          </Card>
        }
        footer={
          <>
            <ErrorNotice error={preview.error ?? withdraw.error} />
            <ButtonRow>
              <Button
                label="Withdraw"
                variant="dangerOutline"
                isDisabled={preview.isPending}
                isLoading={withdraw.isPending}
                onPress={withdrawDialog.open}
              />
              <Button
                label="Preview"
                isDisabled={withdraw.isPending}
                isLoading={preview.isPending}
                onPress={previewShift}
              />
            </ButtonRow>
          </>
        }
      />
      <ConfirmDialog
        isVisible={withdrawDialog.isOpen}
        icon="calendar-remove-outline"
        title="Withdraw this shift?"
        message={`${formatShiftTimes(shift)} will be removed from the schedule of ${shift.traineeName}.`}
        confirmLabel="Withdraw"
        isDestructive
        onConfirm={withdrawShift}
        onCancel={withdrawDialog.close}
      />
    </>
  );
}
