import type { ReactElement } from 'react';
import type { CorrectionForm } from '../../hooks/conferences/useAttendanceCorrection';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import FormTextField from '../FormTextField';

export default function CorrectionSheet({
  form,
}: {
  form: CorrectionForm;
}): ReactElement {
  const isRemoval = Boolean(form.entry?.attendance);
  return (
    <BottomSheet
      isVisible={form.isOpen}
      title={form.entry?.fullName ?? ''}
      onClose={form.closeForm}
      footer={
        <Button
          label={isRemoval ? 'Remove record' : 'Mark present'}
          variant={isRemoval ? 'danger' : 'primary'}
          isLoading={form.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Coordinators see it on the roster."
        multiline
      />
      <ErrorNotice error={form.error} />
    </BottomSheet>
  );
}
