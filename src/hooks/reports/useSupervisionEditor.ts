import { zodResolver } from '@hookform/resolvers/zod';
import {
  supervisionOverrideFieldsSchema,
  type ReviewPrivilege,
  type SupervisionOverrideFields,
  type SupervisionOverrideUpdate,
} from '@wardtally/domain';
import { useForm, type Control } from 'react-hook-form';
import { TRAINEE_REVIEW_QUERY_KEY } from '../../services/reports/reportQueries';
import { showSuccessToast } from '../../services/toast';
import { useBaseVersion } from '../forms/useBaseVersion';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';

interface SupervisionEditor {
  control: Control<SupervisionOverrideFields>;
  hasConflict: boolean;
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
  const savedLevel = override?.supervision ?? null;
  const { baseVersion, hasConflict, recordError } = useBaseVersion(
    override?.version ?? 0,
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
    onError: recordError,
  });

  return {
    control: form.control,
    hasConflict,
    canSave: isDirty && (selectedLevel !== null || savedLevel !== null),
    save: form.handleSubmit(fields =>
      write.run({ ...fields, version: baseVersion }),
    ),
    isSaving: write.isPending,
    error: write.error,
    discardGuard,
  };
}
