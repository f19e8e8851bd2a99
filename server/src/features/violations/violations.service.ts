import { Injectable } from '@nestjs/common';
import {
  dateSchema,
  idSchema,
  type Page,
  type PageQuery,
  type ViolationRecord,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../db/database';
import { buildPage, decodeCursor } from '../../http/pagination';
import { listEntriesById } from '../hours/hours.queries';
import { listViolationsBefore } from './violations.queries';

const PAGE_SIZE = 30;
const sortKeySchema = z.tuple([dateSchema, idSchema]);

@Injectable()
export class ViolationsService {
  constructor(private readonly database: Database) {}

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
    const entries = await listEntriesById(this.database, userId, entryIds);
    const entriesById = new Map(entries.map(entry => [entry.id, entry]));
    const items = page.items.map(violation => ({
      ...violation,
      entries: violation.entryIds.flatMap(id => entriesById.get(id) ?? []),
    }));
    return { ...page, items };
  }
}
