import { zodResolver } from '@hookform/resolvers/zod';
import {
  isVersionConflict,
  supervisionOverrideFieldsSchema,
  type ReviewPrivilege,
  type SupervisionOverrideFields,
  type SupervisionOverrideUpdate,
} from '@wardtally/domain';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { TRAINEE_REVIEW_QUERY_KEY } from '../../services/reports/reportQueries';
import { showSuccessToast } from '../../services/toast';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';

interface SupervisionEditor {
  control: Control<SupervisionOverrideFields>;
  canSave: boolean;
  save(): void;
  isSaving: boolean;
  error: Error | null;
  discardGuard: DiscardGuard;
}

export function useSupervisionEditor({
  userId,
  procedureId,
  override,
}: ReviewPrivilege): SupervisionEditor {
  const latestVersion = override?.version ?? 0;
  const savedLevel = override?.supervision ?? null;
  // Cleared by a conflict, after which the screen shows the latest version.
  const [openedVersion, setOpenedVersion] = useState<number | null>(
    latestVersion,
  );
  const form = useForm<SupervisionOverrideFields>({
    defaultValues: { supervision: savedLevel, reason: '' },
    resolver: zodResolver(supervisionOverrideFieldsSchema),
  });
  const { isDirty } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);
  const selectedLevel = form.watch('supervision');

  const write = useOnlineWrite({
    send: ({ reports }, update: SupervisionOverrideUpdate, metadata) =>
      reports.saveSupervisionOverride(userId, procedureId, update, metadata),
    queryKeys: [TRAINEE_REVIEW_QUERY_KEY],
    onSuccess() {
      showSuccessToast('Supervision level saved');
      discardGuard.leaveScreen();
    },
    onError(error) {
      if (isVersionConflict(error)) {
        setOpenedVersion(null);
      }
    },
  });

  return {
    control: form.control,
    canSave: isDirty && (selectedLevel !== null || savedLevel !== null),
    save: form.handleSubmit(fields =>
      write.run({ ...fields, version: openedVersion ?? latestVersion }),
    ),
    isSaving: write.isPending,
    error: write.error,
    discardGuard,
  };
}
