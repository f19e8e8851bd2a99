import { formatCount, type Person } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import ScreenFooter from '../../components/ScreenFooter';
import { useHourReminders } from '../../hooks/reports/useHourReminders';
import { useDisclosure } from '../../hooks/useDisclosure';

const MAX_LISTED_NAMES = 5;

function formatNames(people: readonly Person[]): string {
  const names = people
    .slice(0, MAX_LISTED_NAMES)
    .map(person => person.fullName)
    .join(', ');
  const omittedCount = people.length - MAX_LISTED_NAMES;
  return omittedCount > 0
    ? `${names} and ${formatCount(omittedCount, 'other')}`
    : names;
}

export default function HourReminderFooter({
  recipients,
}: {
  recipients: readonly Person[];
}): ReactElement {
  const dialog = useDisclosure();
  const reminders = useHourReminders(dialog.close);

  function openDialog(): void {
    reminders.clearError();
    dialog.open();
  }

  return (
    <>
      <ScreenFooter>
        <Button
          label={`Remind ${recipients.length} behind on hours`}
          icon="email-outline"
          onPress={openDialog}
        />
      </ScreenFooter>
      <ConfirmDialog
        isVisible={dialog.isOpen}
        icon="email-outline"
        title={`Remind ${formatCount(recipients.length, 'trainee')}?`}
        message={`An email that asks for up-to-date hours goes to ${formatNames(recipients)}.`}
        confirmLabel="Send"
        isLoading={reminders.isPending}
        onConfirm={() => reminders.run()}
        onCancel={dialog.close}
      >
        <ErrorNotice error={reminders.error} />
      </ConfirmDialog>
    </>
  );
}
