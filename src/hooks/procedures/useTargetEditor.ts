import { zodResolver } from '@hookform/resolvers/zod';
import {
  supervisionSchema,
  targetTextSchema,
  type Catalog,
  type Procedure,
  type TargetImpact,
  type TargetUpdate,
} from '@wardtally/domain';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import { showSuccessToast } from '../../services/toast';
import { useBaseVersion } from '../forms/useBaseVersion';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';
import { useSession } from '../useSession';

const formSchema = z.object({
  target: targetTextSchema,
  supervision: supervisionSchema,
});

export interface TargetEditor {
  control: Control<
    z.input<typeof formSchema>,
    unknown,
    z.output<typeof formSchema>
  >;
  /** Set while the form holds a valid target that differs from the saved one. */
  impact: ApiQuery<TargetImpact> | undefined;
  /** True if the procedure was changed elsewhere, so its values must be shown. */
  hasConflict: boolean;
  canSave: boolean;
  save(): void;
  isSaving: boolean;
  error: Error | null;
  discardGuard: DiscardGuard;
}

export function useTargetEditor(procedure: Procedure): TargetEditor {
  const { api, queryClient } = useSession();
  const { baseVersion, hasConflict, recordError } = useBaseVersion(
    procedure.version,
  );
  const form = useForm({
    defaultValues: {
      target: String(procedure.target),
      supervision: procedure.supervision,
    },
    resolver: zodResolver(formSchema),
  });
  const { isDirty } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);

  const target =
    targetTextSchema.safeParse(form.watch('target')).data ?? procedure.target;
  const hasNewTarget = target !== procedure.target;
  const impact = useApiQuery({
    queryKey: ['targetImpact', procedure.id, procedure.version, target],
    queryFn: () => api.procedures.getTargetImpact(procedure.id, target),
    enabled: hasNewTarget,
    ...MEMORY_ONLY,
  });

  const write = useOnlineWrite({
    send: ({ procedures }, update: TargetUpdate, metadata) =>
      procedures.updateTarget(procedure.id, update, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess(saved) {
      queryClient.setQueryData<Catalog>(
        CATALOG_QUERY_KEY,
        catalog =>
          catalog && {
            ...catalog,
            procedures: catalog.procedures.map(other =>
              other.id === saved.id ? saved : other,
            ),
          },
      );
      showSuccessToast('Target saved');
      discardGuard.leaveScreen();
    },
    onError: recordError,
  });

  return {
    control: form.control,
    impact: hasNewTarget ? impact : undefined,
    hasConflict,
    // A new target is saved only after its impact has been shown.
    canSave: isDirty && (!hasNewTarget || impact.hasData),
    save: form.handleSubmit(values =>
      write.run({ ...values, version: baseVersion }),
    ),
    isSaving: write.isPending,
    error: write.error,
    discardGuard,
  };
}
