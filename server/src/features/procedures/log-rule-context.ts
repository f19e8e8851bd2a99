import {
  assertObserverIsNotLogger,
  type ProcedureLogContext,
  type ProcedureLogInput,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import type { RequestContext } from '../../http/request-context';
import { getLocation } from '../catalog/catalog.queries';
import { getMember } from '../members/members.queries';
import { getProcedure } from './procedures.queries';

/** Accepts retired and deactivated records, so that a queued log still arrives. */
export async function loadLogRuleContext(
  database: Queryable,
  { user, now }: RequestContext,
  { observerId, procedureId, locationId }: ProcedureLogInput,
): Promise<ProcedureLogContext> {
  // Checked first, because the faculty lookup would report it as a 404.
  assertObserverIsNotLogger(observerId, user.id);
  const { programId } = user;
  return {
    now: now.toISOString(),
    trainee: user,
    observer: await getMember(database, programId, observerId, ['faculty']),
    procedure: await getProcedure(database, programId, procedureId),
    location: await getLocation(database, programId, locationId),
  };
}
