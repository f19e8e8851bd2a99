import type { CatalogEntry } from '@wardtally/domain';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import type { Api } from '../../services/api';
import type { CatalogEntryEdit } from '../../services/api/setupApi';
import type { WriteMetadata } from '../../services/api/types';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import { showSuccessToast } from '../../services/toast';
import type { AsyncAction } from '../useAsyncAction';
import type { DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';
import { useServices } from '../useServices';
import { useVersionedForm } from './useVersionedForm';

export type CatalogEntryFields = Pick<CatalogEntry, 'name' | 'retired'>;
type NextStep = 'leave' | 'addAnother';

interface EditorOptions<Fields> {
  /** Undefined for a new entry. */
  entry: CatalogEntry | undefined;
  fields: Fields;
  schema: z.ZodType<Fields, Fields>;
  send(
    api: Api,
    edit: CatalogEntryEdit<Fields>,
    metadata: WriteMetadata,
  ): Promise<CatalogEntry>;
}

export interface CatalogEntryEditor<Fields extends CatalogEntryFields> {
  control: Control<Fields>;
  isNew: boolean;
  saveEntry(nextStep: NextStep): void;
  /** The step that follows the save in progress, if there is one. */
  pendingStep: NextStep | undefined;
  write: Pick<AsyncAction, 'error' | 'clearError'>;
  loadLatestVersion?(): void;
  discardGuard: DiscardGuard;
}

export function useCatalogEntryEditor<Fields extends CatalogEntryFields>({
  entry,
  fields,
  schema,
  send,
}: EditorOptions<Fields>): CatalogEntryEditor<Fields> {
  const { createId } = useServices();
  const [id, setId] = useState(() => entry?.id ?? createId());
  const [nextStep, setNextStep] = useState<NextStep>('leave');
  const { form, baseVersion, loadLatestVersion, discardGuard } =
    useVersionedForm(schema, { version: entry?.version, fields });

  const write = useOnlineWrite({
    send: (
      api,
      { edit }: { edit: CatalogEntryEdit<Fields>; step: NextStep },
      metadata,
    ) => send(api, edit, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess({ name }, { edit, step }) {
      showSuccessToast(`${name} saved`);
      if (step === 'addAnother') {
        setId(createId());
        form.reset({ ...edit.fields, name: '' });
      } else {
        discardGuard.leaveScreen();
      }
    },
  });

  function saveEntry(step: NextStep): void {
    setNextStep(step);
    form.handleSubmit(values =>
      write.run({ edit: { id, version: baseVersion, fields: values }, step }),
    )();
  }

  return {
    control: form.control,
    isNew: entry === undefined,
    saveEntry,
    pendingStep: write.isPending ? nextStep : undefined,
    write,
    loadLatestVersion,
    discardGuard,
  };
}
