import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  assertVersion,
  type EvaluationForm,
  type EvaluationFormUpdate,
  type NewEvaluationForm,
  type Page,
  type RecordVersion,
} from '@wardtally/domain';
import { Database, type Queryable } from '../../db/database';
import { assertIdUnused } from '../../db/new-ids';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import {
  getFormForUpdate,
  insertEvaluationForm,
  insertQuestionSet,
  listForms,
  updateForm,
} from './forms.queries';

const AUDIT_FIELDS = [
  'name',
  'audience',
  'questionSetId',
  'retiredAt',
  'version',
] as const;

@Injectable()
export class EvaluationFormsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listForms({ user }: RequestContext): Promise<Page<EvaluationForm>> {
    return {
      items: await listForms(this.database, user.programId),
      nextCursor: null,
    };
  }

  createForm(
    context: RequestContext,
    input: NewEvaluationForm,
  ): Promise<EvaluationForm> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      await assertIdUnused(write.transaction, {
        table: 'evaluation_forms',
        id: input.id,
        ownerColumn: 'programId',
        ownerId: programId,
        recordLabel: 'form',
      });
      const after = await insertEvaluationForm(
        write.transaction,
        programId,
        input,
      );
      write.recordChange({
        action: 'evaluation_form.create',
        recordId: after.id,
        fields: AUDIT_FIELDS,
        after,
      });
      return after;
    });
  }

  updateForm(
    context: RequestContext,
    id: string,
    { name, questions, version }: EvaluationFormUpdate,
  ): Promise<EvaluationForm> {
    return this.patchForm(
      context,
      { id, version },
      'update',
      async (before, transaction) => ({
        name,
        questions,
        questionSetId: isDeepStrictEqual(before.questions, questions)
          ? before.questionSetId
          : await insertQuestionSet(transaction, id, questions),
      }),
    );
  }

  retireForm(
    context: RequestContext,
    record: RecordVersion,
  ): Promise<EvaluationForm> {
    return this.patchForm(context, record, 'retire', async before => ({
      retiredAt: before.retiredAt ?? context.now.toISOString(),
    }));
  }

  restoreForm(
    context: RequestContext,
    record: RecordVersion,
  ): Promise<EvaluationForm> {
    return this.patchForm(context, record, 'restore', async () => ({
      retiredAt: null,
    }));
  }

  private patchForm(
    context: RequestContext,
    { id, version }: RecordVersion,
    verb: string,
    buildPatch: (
      before: EvaluationForm,
      transaction: Queryable,
    ) => Promise<Partial<EvaluationForm>>,
  ): Promise<EvaluationForm> {
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const before = await getFormForUpdate(
        transaction,
        context.user.programId,
        id,
      );
      assertVersion(before, version, 'form');
      const patch = await buildPatch(before, transaction);
      const after = { ...before, ...patch, version: version + 1 };
      await updateForm(transaction, after);
      write.recordChange({
        action: `evaluation_form.${verb}`,
        recordId: id,
        fields: AUDIT_FIELDS,
        before,
        after,
      });
      return after;
    });
  }
}
