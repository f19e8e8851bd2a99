import { zodResolver } from '@hookform/resolvers/zod';
import type { Epa } from '@wardtally/domain';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import {
  buildEpaFormInput,
  epaFormSchema,
  type EpaFormInput,
  type EpaFormOutput,
} from '../../services/observations/epaForm';
import { showSuccessToast } from '../../services/toast';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';
import { useServices } from '../useServices';

type EpaEdit = EpaFormOutput & { version: number | undefined };

export interface EpaEditor {
  control: Control<EpaFormInput, unknown, EpaFormOutput>;
  saveEpa(): void;
  isSaving: boolean;
  saveError: Error | null;
  /** True if someone else has saved the activity since it was opened. */
  isStale: boolean;
  loadLatestVersion(): void;
  discardGuard: DiscardGuard;
}

/** `latestEpa` is undefined for a new activity. */
export function useEpaEditor(latestEpa: Epa | undefined): EpaEditor {
  const { createId } = useServices();
  const [id] = useState(() => latestEpa?.id ?? createId());
  const [baseVersion, setBaseVersion] = useState(latestEpa?.version);
  const form = useForm({
    resolver: zodResolver(epaFormSchema),
    defaultValues: buildEpaFormInput(latestEpa),
  });
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  const write = useOnlineWrite({
    send: (api, { version, ...fields }: EpaEdit, metadata) =>
      version === undefined
        ? api.observations.createEpa({ ...fields, id }, metadata)
        : api.observations.updateEpa({ ...fields, id, version }, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess() {
      showSuccessToast('Activity saved');
      discardGuard.leaveScreen();
    },
  });

  return {
    control: form.control,
    saveEpa: form.handleSubmit(fields =>
      write.run({ ...fields, version: baseVersion }),
    ),
    isSaving: write.isPending,
    saveError: write.error,
    isStale: latestEpa?.version !== baseVersion,
    loadLatestVersion() {
      setBaseVersion(latestEpa?.version);
      form.reset(buildEpaFormInput(latestEpa));
      write.clearError();
    },
    discardGuard,
  };
}
