import { randomUUID } from 'node:crypto';
import {
  createNotFoundError,
  type EvaluationForm,
  type NewEvaluationForm,
} from '@wardtally/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Queryable } from '../../db/database';
import type { Tables } from '../../db/tables';

function selectForms(
  database: Queryable,
  programId: string,
): SelectQueryBuilder<
  Tables,
  'evaluation_forms' | 'evaluation_question_sets',
  EvaluationForm
> {
  return database
    .selectFrom('evaluation_forms')
    .innerJoin(
      'evaluation_question_sets',
      'evaluation_question_sets.id',
      'questionSetId',
    )
    .select([
      'evaluation_forms.id',
      'name',
      'audience',
      'questionSetId',
      'questions',
      'retiredAt',
      'version',
    ])
    .where('programId', '=', programId)
    .orderBy('name');
}

export function listForms(
  database: Queryable,
  programId: string,
): Promise<EvaluationForm[]> {
  return selectForms(database, programId).execute();
}

export function listActiveForms(
  database: Queryable,
  programId: string,
): Promise<EvaluationForm[]> {
  return selectForms(database, programId)
    .where('retiredAt', 'is', null)
    .execute();
}

export function getForm(
  database: Queryable,
  programId: string,
  id: string,
): Promise<EvaluationForm> {
  return selectForms(database, programId)
    .where('evaluation_forms.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('form'));
}

/** Serializes coordinators who write to the same form. */
export async function getFormForUpdate(
  transaction: Queryable,
  programId: string,
  id: string,
): Promise<EvaluationForm> {
  // A separate statement, because a join that waited for the lock would not
  // see the question set that the lock's holder added.
  await transaction
    .selectFrom('evaluation_forms')
    .select('id')
    .where('programId', '=', programId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
  return getForm(transaction, programId, id);
}

export function getQuestionSet(
  database: Queryable,
  formId: string,
  questionSetId: string,
): Promise<Pick<EvaluationForm, 'questionSetId' | 'questions'>> {
  return database
    .selectFrom('evaluation_question_sets')
    .select(['id as questionSetId', 'questions'])
    .where('formId', '=', formId)
    .where('id', '=', questionSetId)
    .executeTakeFirstOrThrow(() => createNotFoundError('form'));
}

export async function insertEvaluationForm(
  database: Queryable,
  programId: string,
  { questions, ...fields }: NewEvaluationForm,
): Promise<EvaluationForm> {
  const row = {
    ...fields,
    questionSetId: randomUUID(),
    retiredAt: null,
    version: 1,
  };
  // One statement, because the two rows reference each other.
  await database
    .with('form', query =>
      query.insertInto('evaluation_forms').values({ ...row, programId }),
    )
    .insertInto('evaluation_question_sets')
    .values({
      id: row.questionSetId,
      formId: row.id,
      questions: JSON.stringify(questions),
    })
    .execute();
  return { ...row, questions };
}

/** Returns the id of the new question set. */
export async function insertQuestionSet(
  database: Queryable,
  formId: string,
  questions: EvaluationForm['questions'],
): Promise<string> {
  const id = randomUUID();
  await database
    .insertInto('evaluation_question_sets')
    .values({ id, formId, questions: JSON.stringify(questions) })
    .execute();
  return id;
}

export async function updateForm(
  database: Queryable,
  { id, name, questionSetId, retiredAt, version }: EvaluationForm,
): Promise<void> {
  await database
    .updateTable('evaluation_forms')
    .set({ name, questionSetId, retiredAt, version })
    .where('id', '=', id)
    .execute();
}
