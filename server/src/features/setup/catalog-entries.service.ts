import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  assertCatalogNameUnused,
  assertVersion,
  type CatalogEntry,
  type RecordVersion,
} from '@wardtally/domain';
import { assertIdUnused } from '../../db/new-ids';
import type { RequestContext } from '../../http/request-context';
import { WriteService, type Write } from '../../http/write.service';
import { lockProgramSetup } from '../members/lock-program-setup';
import type { CatalogEntryKind } from './catalog-entry-kinds';

async function saveEntryChange<Entry extends CatalogEntry, Fields>(
  write: Write,
  programId: string,
  kind: CatalogEntryKind<Entry, Fields>,
  { before, after }: { before?: Entry; after: Entry },
): Promise<void> {
  const { transaction } = write;
  if (after.name !== before?.name) {
    const entries = await kind.listEntries(transaction, programId);
    assertCatalogNameUnused(entries, after, kind.label);
  }
  await kind.validateEntry(transaction, programId, after, before);
  await kind.upsertEntry(transaction, programId, after);
  write.recordChange({
    action: `${kind.label}.${before ? 'update' : 'create'}`,
    recordId: after.id,
    fields: kind.auditFields,
    before,
    after,
  });
}

@Injectable()
export class CatalogEntriesService {
  constructor(private readonly writes: WriteService) {}

  createEntry<Entry extends CatalogEntry, Fields>(
    context: RequestContext,
    kind: CatalogEntryKind<Entry, Fields>,
    id: string,
    fields: Fields,
  ): Promise<Entry> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      await lockProgramSetup(write.transaction, context.user);
      await assertIdUnused(write.transaction, {
        table: `${kind.label}s`,
        id,
        ownerColumn: 'programId',
        ownerId: programId,
        recordLabel: kind.label,
      });
      const after = kind.buildEntry({ id, programId }, fields);
      await saveEntryChange(write, programId, kind, { after });
      return after;
    });
  }

  updateEntry<Entry extends CatalogEntry, Fields>(
    context: RequestContext,
    kind: CatalogEntryKind<Entry, Fields>,
    { id, version }: RecordVersion,
    fields: Fields,
  ): Promise<Entry> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      await lockProgramSetup(write.transaction, context.user);
      const before = await kind.getEntry(write.transaction, programId, id);
      assertVersion(before, version, kind.label);
      const edited = kind.buildEntry({ id, programId }, fields, before);
      if (isDeepStrictEqual(edited, before)) {
        return before;
      }
      const after = { ...edited, version: version + 1 };
      await saveEntryChange(write, programId, kind, { before, after });
      return after;
    });
  }
}
