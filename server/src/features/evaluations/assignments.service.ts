import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  assertEvaluationDueDate,
  assertEvaluationFormActive,
  createAssignedEvaluation,
  dateSchema,
  idSchema,
  resolveEvaluationPair,
  type Evaluation,
  type EvaluationAssignment,
  type NewEvaluationAssignment,
  type Page,
  type PageQuery,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database, type Queryable } from '../../db/database';
import { assertIdUnused } from '../../db/new-ids';
import { buildPage, decodeCursor } from '../../http/pagination';
import {
  getRequestDate,
  type RequestContext,
} from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import {
  deleteAssignment,
  getAssignmentForUpdate,
  insertAssignment,
  listOpenAssignmentsAfter,
  markAssignmentReminded,
} from './assignments.queries';
import { buildAssignmentMails } from './evaluation-mail';
import { insertOpenEvaluations } from './evaluation-writes.queries';
import { getFormForUpdate } from './forms.queries';
import { listParticipants } from './participants.queries';

const PAGE_SIZE = 30;
const sortKeySchema = z.tuple([dateSchema, idSchema]);
const AUDIT_FIELDS = ['formId', 'dueAt', 'totalCount'] as const;

async function buildAssignedEvaluations(
  transaction: Queryable,
  context: RequestContext,
  { formId, dueAt, pairs }: NewEvaluationAssignment,
): Promise<Evaluation[]> {
  const { user, now } = context;
  const createdAt = now.toISOString();
  const form = await getFormForUpdate(transaction, user.programId, formId);
  assertEvaluationFormActive(form, createdAt);
  assertEvaluationDueDate(dueAt, getRequestDate(context));
  const people = await listParticipants(
    transaction,
    user.programId,
    pairs,
    createdAt,
  );
  return pairs.map(pair =>
    createAssignedEvaluation({
      id: randomUUID(),
      form,
      ...resolveEvaluationPair(pair, people),
      dueAt,
      createdAt,
    }),
  );
}

@Injectable()
export class EvaluationAssignmentsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listOpenAssignments(
    { user }: RequestContext,
    { cursor }: PageQuery,
  ): Promise<Page<EvaluationAssignment>> {
    const rows = await listOpenAssignmentsAfter(
      this.database,
      user.programId,
      decodeCursor(cursor, sortKeySchema),
      PAGE_SIZE + 1,
    );
    return buildPage(rows, PAGE_SIZE, ({ dueAt, id }) => [dueAt, id]);
  }

  createAssignment(
    context: RequestContext,
    input: NewEvaluationAssignment,
  ): Promise<EvaluationAssignment> {
    const { programId } = context.user;
    const { id, formId, dueAt } = input;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      await assertIdUnused(transaction, {
        table: 'evaluation_assignments',
        id,
        ownerColumn: 'programId',
        ownerId: programId,
        recordLabel: 'assignment',
      });
      const evaluations = await buildAssignedEvaluations(
        transaction,
        context,
        input,
      );
      const { formName, audience } = evaluations[0];
      await insertAssignment(transaction, {
        id,
        programId,
        formId,
        formName,
        audience,
        dueAt,
      });
      const insertedRows = await insertOpenEvaluations(
        transaction,
        evaluations,
        { programId, assignmentId: id },
      );

      const after = await getAssignmentForUpdate(transaction, programId, id);
      buildAssignmentMails('New', after, insertedRows).forEach(
        write.enqueueMail,
      );
      write.recordChange({
        action: 'evaluation_assignment.create',
        recordId: id,
        fields: AUDIT_FIELDS,
        after,
      });
      return after;
    });
  }

  remindEvaluators(
    context: RequestContext,
    id: string,
  ): Promise<EvaluationAssignment> {
    const { programId } = context.user;
    const remindedAt = context.now.toISOString();
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const before = await getAssignmentForUpdate(transaction, programId, id);
      const openRows = await markAssignmentReminded(
        transaction,
        id,
        remindedAt,
      );
      const after = { ...before, remindedAt };
      buildAssignmentMails('Reminder', after, openRows).forEach(
        write.enqueueMail,
      );
      write.recordChange({
        action: 'evaluation_assignment.remind',
        recordId: id,
        fields: AUDIT_FIELDS,
        after,
      });
      return after;
    });
  }

  withdrawAssignment(
    context: RequestContext,
    id: string,
  ): Promise<EvaluationAssignment> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const before = await getAssignmentForUpdate(transaction, programId, id);
      await deleteAssignment(transaction, id, context.now);
      write.recordChange({
        action: 'evaluation_assignment.withdraw',
        recordId: id,
        fields: AUDIT_FIELDS,
        before,
      });
      return before;
    });
  }
}
