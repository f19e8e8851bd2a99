import { randomUUID } from 'node:crypto';
import {
  buildStarterFormFields,
  STARTER_EVALUATION_FORMS,
  type EvaluationForm,
} from '@wardtally/domain';
import type { Queryable } from '../../server/src/db/database';
import { insertEvaluationForm } from '../../server/src/features/evaluations/forms.queries';

/** Returns the inserted forms by name. */
export async function insertStarterForms(
  database: Queryable,
  programId: string,
): Promise<Record<string, EvaluationForm>> {
  const forms: Record<string, EvaluationForm> = {};
  for (const starter of STARTER_EVALUATION_FORMS) {
    forms[starter.name] = await insertEvaluationForm(database, programId, {
      id: randomUUID(),
      ...buildStarterFormFields(starter, randomUUID),
    });
  }
  return forms;
}
