import { Injectable } from '@nestjs/common';
import {
  createNotFoundError,
  dateSchema,
  idSchema,
  isSameViolation,
  type Page,
  type PageQuery,
  type ViolationExplanation,
  type ViolationRecord,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../db/database';
import { buildPage, decodeCursor } from '../../http/pagination';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { listEntriesById } from '../hours/hours.queries';
import { attachExplanations, replaceExplanation } from './explanations.queries';
import {
  listViolationsBefore,
  listViolationsWithEntries,
} from './violations.queries';

const PAGE_SIZE = 30;
const sortKeySchema = z.tuple([dateSchema, idSchema]);

@Injectable()
export class ViolationsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  /** Newest first. Entries are embedded so that the app opens them offline. */
  async listViolations(
    userId: string,
    { cursor }: PageQuery,
  ): Promise<Page<ViolationRecord>> {
    const rows = await listViolationsBefore(
      this.database,
      userId,
      decodeCursor(cursor, sortKeySchema),
      PAGE_SIZE + 1,
    );
    const page = buildPage(rows, PAGE_SIZE, row => [row.periodEnd, row.id]);

    const entryIds = page.items.flatMap(violation => violation.entryIds);
    const [entries, violations] = await Promise.all([
      listEntriesById(this.database, userId, entryIds),
      attachExplanations(this.database, page.items),
    ]);
    const entriesById = new Map(entries.map(entry => [entry.id, entry]));
    const items = violations.map(violation => ({
      ...violation,
      entries: violation.entryIds.flatMap(id => entriesById.get(id) ?? []),
    }));
    return { ...page, items };
  }

  /** Addressed by rule and entries: a violation found offline has no id yet. */
  saveExplanation(
    context: RequestContext,
    input: ViolationExplanation,
  ): Promise<ViolationExplanation> {
    const userId = context.user.id;
    return this.writes.runWrite(context, async write => {
      const candidates = await listViolationsWithEntries(
        write.transaction,
        userId,
        input.entryIds,
      );
      const violation = candidates.find(candidate =>
        isSameViolation(candidate, input),
      );
      if (!violation) {
        throw createNotFoundError('violation');
      }
      const explanation = { ...input, entryIds: violation.entryIds };
      await replaceExplanation(write.transaction, explanation);
      write.recordChange({
        action: 'violation.explain',
        recordId: violation.id,
        ownerId: userId,
        fields: ['rule', 'periodStart', 'periodEnd'],
        after: violation,
      });
      return explanation;
    });
  }
}
