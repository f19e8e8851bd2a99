import { isObservationDisputable, type Observation } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import { useDispute } from '../../hooks/observations/useDispute';

export default function DisputeSection({
  observation,
}: {
  observation: Observation;
}): ReactElement {
  const { dialog, submit } = useDispute();
  return (
    <>
      {isObservationDisputable(observation, new Date()) && (
        <Button
          label="Dispute this observation"
          icon="flag-outline"
          variant="dangerOutline"
          onPress={dialog.open}
        />
      )}
      <ConfirmDialog
        isVisible={dialog.isOpen}
        icon="flag-outline"
        title="Not what you entered?"
        message="It will be marked as disputed and left out of the trainee’s progress. That cannot be undone."
        confirmLabel="Dispute"
        isDestructive
        isLoading={submit.isPending}
        onConfirm={() => submit.run(observation.id)}
        onCancel={dialog.close}
      >
        <ErrorNotice error={submit.error} />
      </ConfirmDialog>
    </>
  );
}
