import type { Conference, ConferenceDeletion } from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import Checkbox from '../Checkbox';
import ConfirmDialog from '../ConfirmDialog';
import ErrorNotice from '../ErrorNotice';

interface DeleteConferenceDialogProps {
  isVisible: boolean;
  conference: Conference;
  deletion: AsyncAction<[ConferenceDeletion]>;
  onClose(): void;
}

export default function DeleteConferenceDialog({
  isVisible,
  conference,
  deletion,
  onClose,
}: DeleteConferenceDialogProps): ReactElement {
  const [includesFollowing, setIncludesFollowing] = useState(false);

  function cancelDeletion(): void {
    setIncludesFollowing(false);
    deletion.clearError();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="trash-can-outline"
      title="Delete this conference?"
      message={`The code for “${conference.title}” will stop working. Trainees keep the attendance they have already earned.`}
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() =>
        deletion.run({
          version: conference.version,
          scope: includesFollowing ? 'following' : 'single',
        })
      }
      onCancel={cancelDeletion}
    >
      {conference.seriesId !== null && (
        <Checkbox
          label="Also delete the following weeks"
          isChecked={includesFollowing}
          onChange={setIncludesFollowing}
        />
      )}
      <ErrorNotice error={deletion.error} />
    </ConfirmDialog>
  );
}
