import type { PropsWithChildren, ReactElement } from 'react';
import type { ReasonForm } from '../hooks/forms/useReasonForm';
import BottomSheet from './BottomSheet';
import Button from './Button';
import DiscardDialog from './DiscardDialog';
import ErrorNotice from './ErrorNotice';
import FormTextField from './FormTextField';

interface ReasonSheetProps<Item> extends PropsWithChildren {
  form: ReasonForm<Item>;
  title: string;
  /** Says who reads the reason. */
  hint: string;
  submitLabel: string;
  isDestructive: boolean;
}

/** `children` go above the field. */
export default function ReasonSheet<Item>({
  form,
  title,
  hint,
  submitLabel,
  isDestructive,
  children,
}: ReasonSheetProps<Item>): ReactElement {
  return (
    <>
      <BottomSheet
        isVisible={form.isOpen}
        title={title}
        onClose={form.closeForm}
        footer={
          <>
            <ErrorNotice error={form.error} />
            <Button
              label={submitLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={form.isPending}
              onPress={form.submitForm}
            />
          </>
        }
      >
        {children}
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint={hint}
          multiline
        />
      </BottomSheet>
      <DiscardDialog {...form.discardGuard.dialogProps} />
    </>
  );
}
