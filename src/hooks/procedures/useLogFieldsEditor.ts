import { zodResolver } from '@hookform/resolvers/zod';
import type { Catalog, LogField, LogFieldSet } from '@wardtally/domain';
import { useState } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import {
  getCurrentFieldSet,
  logFieldsFormSchema,
  toFieldDraft,
  type LogFieldDraft,
} from '../../services/procedures/logFieldDrafts';
import { showSuccessToast } from '../../services/toast';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export interface LogFieldsEditor {
  drafts: LogFieldDraft[];
  errors: FieldErrors<{ fields: LogFieldDraft[] }>;
  /** The saved fields that saving would retire. */
  retiredFields: LogField[];
  isFieldSaved(key: string): boolean;
  expandedKey: string | undefined;
  toggleExpanded(key: string): void;
  addField(): void;
  updateField(draft: LogFieldDraft): void;
  moveField(index: number, offset: number): void;
  retireField(key: string): void;
  restoreField(field: LogField): void;
  /** True if the fields were changed elsewhere after they were opened. */
  isOutdated: boolean;
  loadLatest(): void;
  isDirty: boolean;
  save(): void;
  isSaving: boolean;
  error: Error | null;
  discardGuard: DiscardGuard;
}

export function useLogFieldsEditor(catalog: Catalog): LogFieldsEditor {
  const { queryClient } = useSession();
  const { createId } = useServices();
  const [savedSet, setSavedSet] = useState(getCurrentFieldSet(catalog));
  const [expandedKey, setExpandedKey] = useState<string>();
  const form = useForm({
    defaultValues: { fields: savedSet.fields.map(toFieldDraft) },
    resolver: zodResolver(logFieldsFormSchema),
  });
  const drafts = form.watch('fields');
  const { isDirty, isSubmitted, errors } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);

  function setDrafts(nextDrafts: LogFieldDraft[]): void {
    form.setValue('fields', nextDrafts, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  function loadFieldSet(fieldSet: LogFieldSet): void {
    setSavedSet(fieldSet);
    setExpandedKey(undefined);
    form.reset({ fields: fieldSet.fields.map(toFieldDraft) });
  }

  const write = useOnlineWrite({
    send: (api, update: LogFieldSet, metadata) =>
      api.procedures.updateLogFields(update, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess(saved) {
      queryClient.setQueryData<Catalog>(CATALOG_QUERY_KEY, {
        ...catalog,
        requiredLogFields: saved.fields,
        logFieldsVersion: saved.version,
      });
      loadFieldSet(saved);
      showSuccessToast('Log fields saved');
    },
  });

  return {
    drafts,
    errors,
    retiredFields: savedSet.fields.filter(
      field => !drafts.some(draft => draft.key === field.key),
    ),
    isFieldSaved: key => savedSet.fields.some(field => field.key === key),
    expandedKey,
    toggleExpanded: key =>
      setExpandedKey(key === expandedKey ? undefined : key),
    addField() {
      const key = createId();
      setDrafts([
        ...drafts,
        { key, label: '', type: 'text', required: true, options: '' },
      ]);
      setExpandedKey(key);
    },
    updateField: draft =>
      setDrafts(drafts.map(other => (other.key === draft.key ? draft : other))),
    moveField(index, offset) {
      const nextDrafts = [...drafts];
      const [movedDraft] = nextDrafts.splice(index, 1);
      nextDrafts.splice(index + offset, 0, movedDraft);
      setDrafts(nextDrafts);
    },
    retireField: key => setDrafts(drafts.filter(draft => draft.key !== key)),
    restoreField: field => setDrafts([...drafts, toFieldDraft(field)]),
    isOutdated: catalog.logFieldsVersion > savedSet.version,
    loadLatest() {
      loadFieldSet(getCurrentFieldSet(catalog));
      write.clearError();
    },
    isDirty,
    save: form.handleSubmit(
      ({ fields }) => write.run({ fields, version: savedSet.version }),
      ({ fields }) =>
        setExpandedKey(drafts.find((_, index) => fields?.[index])?.key),
    ),
    isSaving: write.isPending,
    error: write.error,
    discardGuard,
  };
}
