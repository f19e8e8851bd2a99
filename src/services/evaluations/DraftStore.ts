import type { Evaluation, EvaluationAnswers } from '@wardtally/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../storage/LocalDatabase';

export type DraftsByKey = ReadonlyMap<string, EvaluationAnswers>;

/**
 * An on-demand evaluation is not keyed by id, because the server can answer
 * its queued request with an open evaluation that has another id.
 */
export function getDraftKey({
  id,
  onDemand,
  formId,
  subjectId,
}: Evaluation): string {
  return onDemand ? `${formId}:${subjectId}` : id;
}

/** One user's unsubmitted answers in SQLite, mirrored in an observable state. */
export class DraftStore {
  readonly state: StoreApi<DraftsByKey>;

  private constructor(
    private readonly database: LocalDatabase,
    private readonly ownerId: string,
    drafts: DraftsByKey,
  ) {
    this.state = createStore(() => drafts);
  }

  static async load(
    database: LocalDatabase,
    ownerId: string,
  ): Promise<DraftStore> {
    const rows = await database.selectRows<{ key: string; answers: string }>(
      'select key, answers from drafts where ownerId = ?',
      [ownerId],
    );
    const drafts = new Map(rows.map(row => [row.key, JSON.parse(row.answers)]));
    return new DraftStore(database, ownerId, drafts);
  }

  findDraft(evaluation: Evaluation): EvaluationAnswers | undefined {
    return this.state.getState().get(getDraftKey(evaluation));
  }

  async saveDraft(
    evaluation: Evaluation,
    answers: EvaluationAnswers,
  ): Promise<void> {
    if (Object.keys(answers).length === 0) {
      return this.deleteDraft(evaluation);
    }
    const key = getDraftKey(evaluation);
    await this.database.runStatement(
      'insert or replace into drafts (ownerId, key, answers) values (?, ?, ?)',
      [this.ownerId, key, JSON.stringify(answers)],
    );
    this.state.setState(drafts => new Map(drafts).set(key, answers), true);
  }

  deleteDraft(evaluation: Evaluation): Promise<void> {
    return this.deleteKey(getDraftKey(evaluation));
  }

  async deleteDraftsExcept(evaluations: readonly Evaluation[]): Promise<void> {
    const keptKeys = evaluations.map(getDraftKey);
    for (const key of this.state.getState().keys()) {
      if (!keptKeys.includes(key)) {
        await this.deleteKey(key);
      }
    }
  }

  private async deleteKey(key: string): Promise<void> {
    await this.database.runStatement(
      'delete from drafts where ownerId = ? and key = ?',
      [this.ownerId, key],
    );
    const drafts = new Map(this.state.getState());
    drafts.delete(key);
    this.state.setState(drafts, true);
  }

  async deleteAllDrafts(): Promise<void> {
    await this.database.runStatement('delete from drafts where ownerId = ?', [
      this.ownerId,
    ]);
    this.state.setState(new Map(), true);
  }
}
