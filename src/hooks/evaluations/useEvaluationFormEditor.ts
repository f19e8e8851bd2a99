import { zodResolver } from '@hookform/resolvers/zod';
import {
  EVALUATION_SCALE_MAX,
  evaluationFormFieldsSchema,
  isVersionConflict,
  type EvaluationForm,
  type EvaluationFormFields,
  type EvaluationFormInput,
  type RecordVersion,
} from '@wardtally/domain';
import { useState } from 'react';
import {
  useFieldArray,
  useForm,
  type Control,
  type UseFieldArrayReturn,
} from 'react-hook-form';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import { showSuccessToast } from '../../services/toast';
import type { EvaluationsRoutes } from '../../types/evaluations';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';
import { useServices } from '../useServices';
import { useEvaluationForms } from './useEvaluationForms';

export type EvaluationFormControl = Control<
  EvaluationFormInput,
  unknown,
  EvaluationFormFields
>;

export interface EvaluationFormEditor {
  control: EvaluationFormControl;
  questions: UseFieldArrayReturn<EvaluationFormInput, 'questions'>;
  addQuestion(): void;
  /** The form as saved; undefined for a new one. */
  savedForm: EvaluationForm | undefined;
  isDirty: boolean;
  isPending: boolean;
  /** An error of the list as a whole, such as having no question. */
  questionListError?: string;
  error: Error | null;
  saveForm(): void;
  changeStatus(action: 'retire' | 'restore'): void;
  /** Set after a version conflict; replaces the input with the saved form. */
  loadLatest?(): void;
  discardGuard: DiscardGuard;
}

export function useEvaluationFormEditor(
  params: EvaluationsRoutes['EvaluationFormEditor'],
): EvaluationFormEditor {
  const { formId: id } = params;
  const { createId } = useServices();
  const savedForm = useEvaluationForms().data?.find(other => other.id === id);
  const [baseVersion, setBaseVersion] = useState(params.version);
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: params.fields,
    resolver: zodResolver(evaluationFormFieldsSchema),
  });
  const questions = useFieldArray({ control, name: 'questions' });
  const discardGuard = useDiscardGuard(formState.isDirty);

  function closeEditor(message: string): void {
    showSuccessToast(message);
    discardGuard.leaveScreen();
  }

  const save = useOnlineWrite({
    send: (
      api,
      { version, ...fields }: EvaluationFormFields & { version?: number },
      metadata,
    ) =>
      version === undefined
        ? api.evaluations.createForm({ id, ...fields }, metadata)
        : api.evaluations.updateForm(id, { version, ...fields }, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess: () => closeEditor('Form saved'),
  });

  const statusChange = useOnlineWrite({
    send: (
      api,
      { action, ...record }: RecordVersion & { action: 'retire' | 'restore' },
      metadata,
    ) => api.evaluations.changeFormStatus(record, action, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess: ({ retiredAt }) =>
      closeEditor(retiredAt ? 'Form retired' : 'Form restored'),
  });

  function loadLatest(): void {
    reset(evaluationFormFieldsSchema.parse(savedForm));
    setBaseVersion(savedForm?.version);
    save.clearError();
  }

  const { errors } = formState;
  const questionsError = errors.questions?.root ?? errors.questions;
  const hasConflict = isVersionConflict(save.error);
  return {
    control,
    questions,
    addQuestion: () =>
      questions.append({
        id: createId(),
        text: '',
        kind: 'scale',
        scaleMax: EVALUATION_SCALE_MAX.default,
      }),
    savedForm,
    isDirty: formState.isDirty,
    isPending: save.isPending || statusChange.isPending,
    questionListError: questionsError?.message,
    error: save.error ?? statusChange.error,
    saveForm: handleSubmit(fields =>
      save.run({ ...fields, version: baseVersion }),
    ),
    changeStatus: action =>
      savedForm && statusChange.run({ id, version: savedForm.version, action }),
    loadLatest:
      hasConflict && savedForm?.version !== baseVersion
        ? loadLatest
        : undefined,
    discardGuard,
  };
}
