import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  assertEpaCodeUnused,
  assertVersion,
  createNotFoundError,
  listMissingStarterEpas,
  type Epa,
  type EpaUpdate,
  type NewEpa,
  type Page,
} from '@wardtally/domain';
import { assertIdUnused } from '../../db/new-ids';
import type { RequestContext } from '../../http/request-context';
import { WriteService, type Write } from '../../http/write.service';
import { insertEpa, listEpasForUpdate, updateEpa } from './epas.queries';

function recordEpaChange(write: Write, after: Epa, before?: Epa): void {
  write.recordChange({
    action: before ? 'epa.update' : 'epa.create',
    recordId: after.id,
    fields: ['code', 'title', 'levels', 'retired', 'version'],
    before,
    after,
  });
}

@Injectable()
export class EpasService {
  constructor(private readonly writes: WriteService) {}

  createEpa(context: RequestContext, input: NewEpa): Promise<Epa> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      const epas = await listEpasForUpdate(write.transaction, programId);
      await assertIdUnused(write.transaction, {
        table: 'epas',
        id: input.id,
        ownerColumn: 'programId',
        ownerId: programId,
        recordLabel: 'activity',
      });
      assertEpaCodeUnused(input, epas);
      const epa = await insertEpa(write.transaction, programId, input);
      recordEpaChange(write, epa);
      return epa;
    });
  }

  updateEpa(
    context: RequestContext,
    id: string,
    update: EpaUpdate,
  ): Promise<Epa> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      const epas = await listEpasForUpdate(write.transaction, programId);
      const before = epas.find(epa => epa.id === id);
      if (!before) {
        throw createNotFoundError('activity');
      }
      assertVersion(before, update.version, 'activity');
      const after = { ...update, id, version: before.version + 1 };
      assertEpaCodeUnused(after, epas);
      await updateEpa(write.transaction, after);
      recordEpaChange(write, after, before);
      return after;
    });
  }

  /** Adds the starters whose codes the program lacks, and returns those. */
  addStarterEpas(context: RequestContext): Promise<Page<Epa>> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      const epas = await listEpasForUpdate(write.transaction, programId);
      const items: Epa[] = [];
      for (const fields of listMissingStarterEpas(epas)) {
        const input = { ...fields, id: randomUUID() };
        items.push(await insertEpa(write.transaction, programId, input));
      }
      items.forEach(epa => recordEpaChange(write, epa));
      return { items, nextCursor: null };
    });
  }
}
