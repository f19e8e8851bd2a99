// The logger's choices. `recentLogs` is always ordered newest first.
import type { Catalog, ProcedureLog } from '@wardtally/domain';
import type { SelectOption } from '../../types/display';
import type { LogPreset } from '../../types/procedures';
import { listLocationOptions, toPersonOption } from '../catalog';
import { moveRecentFirst } from '../recentOptions';

const MAX_REPEATABLE_LOGS = 3;

/** Omits retired and withdrawn procedures, except the selected one. */
export function listProcedureOptions(
  catalog: Catalog,
  locationId: string | undefined,
  selectedId?: string,
): SelectOption[] {
  return catalog.procedures
    .filter(
      ({ id, retired, locationIds }) =>
        id === selectedId ||
        (!retired && locationIds.some(other => other === locationId)),
    )
    .map(({ id, name }) => ({ value: id, label: name }));
}

export function listObserverOptions(catalog: Catalog): SelectOption[] {
  return catalog.faculty.map(toPersonOption);
}

export function sortRecentFirst(
  options: readonly SelectOption[],
  recentLogs: readonly ProcedureLog[],
  property: 'locationId' | 'procedureId' | 'observerId',
): SelectOption[] {
  const usedIds = recentLogs.map(log => log[property]);
  return moveRecentFirst(options, usedIds);
}

function findValue(
  options: readonly SelectOption[],
  value: string | undefined,
): string | undefined {
  return options.find(option => option.value === value)?.value;
}

/** Returns the location, procedure and observer, each if it can still be chosen. */
export function pickAvailableChoices(
  catalog: Catalog,
  preset: LogPreset,
): LogPreset {
  const locationId = findValue(listLocationOptions(catalog), preset.locationId);
  return {
    locationId,
    procedureId: findValue(
      listProcedureOptions(catalog, locationId),
      preset.procedureId,
    ),
    observerId: findValue(listObserverOptions(catalog), preset.observerId),
  };
}

export function hasSameProcedureAndLocation(
  first: LogPreset,
  second: LogPreset,
): boolean {
  return (
    first.procedureId === second.procedureId &&
    first.locationId === second.locationId
  );
}

/** Returns the newest log of each recent procedure and location still offered. */
export function listRepeatableLogs(
  catalog: Catalog,
  recentLogs: readonly ProcedureLog[],
): ProcedureLog[] {
  const logs: ProcedureLog[] = [];
  for (const log of recentLogs) {
    const isListed = logs.some(other =>
      hasSameProcedureAndLocation(other, log),
    );
    if (!isListed && pickAvailableChoices(catalog, log).procedureId) {
      logs.push(log);
    }
    if (logs.length === MAX_REPEATABLE_LOGS) {
      break;
    }
  }
  return logs;
}
