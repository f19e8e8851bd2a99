import {
  isTrainee,
  type Catalog,
  type Evaluation,
  type EvaluationForm,
  type Person,
} from '@wardtally/domain';
import { useState } from 'react';
import { useSession } from '../useSession';

interface RequestValues {
  /** True if the user answers the form, and false if it is about them. */
  isEvaluator: boolean;
  formId?: string;
  /** The participant other than the user. */
  person?: Person;
}

export interface RequestFields extends Omit<RequestValues, 'formId'> {
  availableForms: EvaluationForm[];
  form: EvaluationForm | undefined;
  isDirty: boolean;
  setIsEvaluator(isEvaluator: boolean): void;
  selectForm(formId: string): void;
  selectPerson(person: Person | undefined): void;
}

function readRequestValues(request: Evaluation): RequestValues {
  const isEvaluator = request.requesterId === request.evaluatorId;
  const person = isEvaluator
    ? { id: request.subjectId, fullName: request.subjectName }
    : { id: request.evaluatorId, fullName: request.evaluatorName };
  return { isEvaluator, formId: request.formId, person };
}

export function useRequestFields(
  catalog: Catalog,
  failedRequest: Evaluation | undefined,
): RequestFields {
  const { user } = useSession();
  const [initialValues] = useState<RequestValues>(() =>
    failedRequest
      ? readRequestValues(failedRequest)
      : { isEvaluator: !isTrainee(user) },
  );
  const [values, setValues] = useState(initialValues);
  const { isEvaluator, formId, person } = values;

  // Trainees evaluate faculty, and faculty evaluate trainees.
  const availableForms = catalog.forms.filter(({ audience }) =>
    isEvaluator
      ? isTrainee({ role: audience }) !== isTrainee(user)
      : audience === user.role,
  );
  const form =
    availableForms.length === 1
      ? availableForms[0]
      : availableForms.find(({ id }) => id === formId);

  function selectForm(nextFormId: string): void {
    const nextForm = availableForms.find(({ id }) => id === nextFormId);
    // A resident who was picked cannot be the subject of a form for students.
    const isPersonValid =
      isTrainee(user) ||
      nextForm?.audience === (form ?? failedRequest)?.audience;
    setValues({
      isEvaluator,
      formId: nextFormId,
      person: isPersonValid ? person : undefined,
    });
  }

  return {
    isEvaluator,
    person,
    availableForms,
    form,
    isDirty:
      formId !== initialValues.formId ||
      person?.id !== initialValues.person?.id,
    setIsEvaluator: nextValue =>
      setValues({ ...values, isEvaluator: nextValue }),
    selectForm,
    selectPerson: nextPerson => setValues({ ...values, person: nextPerson }),
  };
}
