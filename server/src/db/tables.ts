import type { Generated } from 'kysely';
import type { AuthTables } from '../features/auth/auth.tables';
import type { CatalogTables } from '../features/catalog/catalog.tables';
import type { HoursTables } from '../features/hours/hours.tables';
import type { ProceduresTables } from '../features/procedures/procedures.tables';
import type { EvaluationsTables } from '../features/evaluations/evaluations.tables';
import type { ObservationsTables } from '../features/observations/observations.tables';
import type { ConferencesTables } from '../features/conferences/conferences.tables';
import type { SchedulesTables } from '../features/schedules/schedules.tables';
import type { LeaveTables } from '../features/leave/leave.tables';
import type { ViolationsTables } from '../features/violations/violations.tables';
import type { JsonColumn } from './columns';

interface WritePathTables {
  idempotency_keys: {
    userId: string;
    key: string;
    requestHash: string;
    response: JsonColumn<unknown>;
    createdAt: string;
  };
  audit_events: {
    id: Generated<number>;
    actorId: string;
    ownerId: string | null;
    action: string;
    recordId: string;
    before: JsonColumn<Record<string, unknown>> | null;
    after: JsonColumn<Record<string, unknown>> | null;
    savedAt: string;
    receivedAt: string;
  };
}

export interface Tables
  extends
    WritePathTables,
    AuthTables,
    CatalogTables,
    HoursTables,
    ProceduresTables,
    EvaluationsTables,
    ObservationsTables,
    ConferencesTables,
    SchedulesTables,
    LeaveTables,
    ViolationsTables {}
