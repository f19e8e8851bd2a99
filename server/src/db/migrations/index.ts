import type { Migration } from 'kysely';
import * as accounts from './0001-accounts';
import * as hours from './0002-hours';
import * as procedures from './0003-procedures';
import * as evaluations from './0004-evaluations';
import * as observations from './0005-observations';
import * as conferences from './0006-conferences';
import * as schedules from './0007-schedules';
import * as passkeys from './0008-passkeys';
import * as leaveAndExplanations from './0009-leave-and-explanations';
import * as setup from './0010-setup';
import * as reports from './0011-reports';
import * as historyIndexes from './0012-history-indexes';

/** Applied in key order. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-hours': hours,
  '0003-procedures': procedures,
  '0004-evaluations': evaluations,
  '0005-observations': observations,
  '0006-conferences': conferences,
  '0007-schedules': schedules,
  '0008-passkeys': passkeys,
  '0009-leave-and-explanations': leaveAndExplanations,
  '0010-setup': setup,
  '0011-reports': reports,
  '0012-history-indexes': historyIndexes,
};
