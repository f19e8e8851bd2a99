import {
  buildStarterFormFields,
  STARTER_EVALUATION_FORMS,
  type EvaluationCatalog,
} from '@wardtally/domain';

export function createFakeEvaluationCatalog(): EvaluationCatalog {
  let sequence = 1000;
  const createId = (): string =>
    `00000000-${sequence++}-4000-8000-000000000000`;
  return {
    forms: STARTER_EVALUATION_FORMS.map(starter => ({
      ...buildStarterFormFields(starter, createId),
      id: createId(),
      questionSetId: createId(),
      retiredAt: null,
      version: 1,
    })),
  };
}
