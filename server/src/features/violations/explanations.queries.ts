// An explanation is stored on each entry that identifies its violation, so it
// survives when the violation is recomputed, merged or split.
import {
  listIdentifyingEntryIds,
  type ViolationExplanation,
  type ViolationKey,
} from '@wardtally/domain';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';

export async function attachExplanations<Item extends ViolationKey>(
  database: Queryable,
  violations: readonly Item[],
): Promise<(Item & { explanation: string | null })[]> {
  if (violations.length === 0) {
    return [];
  }
  const rows = await database
    .selectFrom('violation_explanations')
    .selectAll()
    .where(matchAnyId('entryId', violations.flatMap(listIdentifyingEntryIds)))
    .execute();
  const textsByKey = new Map(
    rows.map(({ rule, entryId, text }) => [`${rule}:${entryId}`, text]),
  );

  return violations.map(violation => {
    const texts = listIdentifyingEntryIds(violation).flatMap(
      entryId => textsByKey.get(`${violation.rule}:${entryId}`) ?? [],
    );
    return {
      ...violation,
      explanation: [...new Set(texts)].join('\n\n') || null,
    };
  });
}

/** An empty `text` removes the explanation. */
export async function replaceExplanation(
  database: Queryable,
  explanation: ViolationExplanation,
): Promise<void> {
  const { rule, text } = explanation;
  const entryIds = listIdentifyingEntryIds(explanation);
  await database
    .deleteFrom('violation_explanations')
    .where('rule', '=', rule)
    .where(matchAnyId('entryId', entryIds))
    .execute();
  if (text) {
    await database
      .insertInto('violation_explanations')
      .values(entryIds.map(entryId => ({ entryId, rule, text })))
      .execute();
  }
}
