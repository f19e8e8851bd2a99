// The trainee's commands. Each returns the resulting log or throws an ApiError.
import type { Person } from '../auth';
import { ApiError, assertVersion, MINUTE_MS } from '../common';
import type { Procedure } from './catalog';
import {
  parseLogFieldValues,
  type LogField,
  type LogFieldSet,
} from './logFields';
import type {
  NewProcedureLog,
  ProcedureLog,
  ProcedureLogInput,
  ProcedureLogUpdate,
} from './logSchemas';

/** The form presets the device's time, which can be ahead of the server's. */
const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;
const EARLIEST_PERFORMED_AT = '2000-01-01T00:00:00Z';

/** The current time, and the records that a log's input refers to. */
export interface ProcedureLogContext {
  now: string;
  trainee: Person;
  observer: Person;
  procedure: Procedure;
  location: { id: string; name: string; departmentId: string };
}

export function pickProcedureLogInput(
  log: ProcedureLogInput,
): ProcedureLogInput {
  const { procedureId, locationId, performedAt, fields, observerId } = log;
  return { procedureId, locationId, performedAt, fields, observerId };
}

export function getPerformedAtError(
  performedAt: string,
  now: string,
): string | undefined {
  if (Date.parse(performedAt) < Date.parse(EARLIEST_PERFORMED_AT)) {
    return 'The date performed is too long ago. Check the year.';
  }
  return Date.parse(performedAt) > Date.parse(now) + CLOCK_SKEW_TOLERANCE_MS
    ? 'The time performed cannot be in the future.'
    : undefined;
}

export function assertObserverIsNotLogger(
  observerId: string,
  userId: string,
): void {
  if (observerId === userId) {
    throw new ApiError(
      422,
      'observer_is_logger',
      'You cannot be the observer of your own procedure.',
    );
  }
}

function assertOfferedAtLocation({
  procedure,
  location,
}: ProcedureLogContext): void {
  if (!procedure.locationIds.includes(location.id)) {
    throw new ApiError(
      422,
      'procedure_not_offered',
      `${procedure.name} is not offered at ${location.name}.`,
    );
  }
}

function parseInput(
  input: ProcedureLogInput,
  definitions: readonly LogField[],
  { now, trainee }: ProcedureLogContext,
): ProcedureLogInput {
  assertObserverIsNotLogger(input.observerId, trainee.id);
  const timeError = getPerformedAtError(input.performedAt, now);
  if (timeError) {
    throw new ApiError(422, 'invalid_performed_at', timeError);
  }
  return {
    ...pickProcedureLogInput(input),
    performedAt: new Date(input.performedAt).toISOString(),
    fields: parseLogFieldValues(definitions, input.fields),
  };
}

function hasSameInput(log: ProcedureLog, input: ProcedureLogInput): boolean {
  return (
    log.procedureId === input.procedureId &&
    log.locationId === input.locationId &&
    log.performedAt === input.performedAt &&
    log.observerId === input.observerId &&
    log.fieldDefinitions.every(
      ({ key }) => log.fields[key] === input.fields[key],
    )
  );
}

export function createProcedureLog(
  input: NewProcedureLog,
  fieldSet: LogFieldSet,
  context: ProcedureLogContext,
): ProcedureLog {
  assertOfferedAtLocation(context);
  return {
    ...parseInput(input, fieldSet.fields, context),
    id: input.id,
    userId: context.trainee.id,
    traineeName: context.trainee.fullName,
    observerName: context.observer.fullName,
    departmentId: context.location.departmentId,
    fieldsVersion: fieldSet.version,
    fieldDefinitions: fieldSet.fields,
    status: 'pending',
    rejectReason: null,
    version: 1,
    updatedAt: context.now,
  };
}

/** A log keeps its department when its location is moved to another. */
export function getCreditedDepartmentId(
  location: ProcedureLogContext['location'],
  savedLog: ProcedureLog | undefined,
): string {
  return savedLog?.locationId === location.id
    ? savedLog.departmentId
    : location.departmentId;
}

/** Edits or resubmits. Returns `log` itself if it is pending and unchanged. */
export function updateProcedureLog(
  log: ProcedureLog,
  update: ProcedureLogUpdate,
  context: ProcedureLogContext,
): ProcedureLog {
  if (log.status === 'confirmed') {
    throw new ApiError(
      409,
      'log_locked',
      'This log is confirmed and can no longer be changed.',
    );
  }
  assertVersion(log, update.version, 'log');
  // A log stays correctable after its procedure is withdrawn from its location.
  const hasSameLocation = update.locationId === log.locationId;
  if (!hasSameLocation || update.procedureId !== log.procedureId) {
    assertOfferedAtLocation(context);
  }

  const input = parseInput(update, log.fieldDefinitions, context);
  if (log.status === 'pending' && hasSameInput(log, input)) {
    return log;
  }
  return {
    ...log,
    ...input,
    observerName: context.observer.fullName,
    departmentId: getCreditedDepartmentId(context.location, log),
    status: 'pending',
    rejectReason: null,
    version: log.version + 1,
    updatedAt: context.now,
  };
}
