import {
  getLogFieldAnswer,
  type Catalog,
  type ProcedureLog,
} from '@wardtally/domain';
import { getLocationName } from '../catalog';
import { formatDateWithYear, formatInstant } from '../format';

export interface LabeledAnswer {
  label: string;
  value: string;
}

export function getProcedureName(
  catalog: Catalog | undefined,
  procedureId: string,
): string {
  const procedure = catalog?.procedures.find(({ id }) => id === procedureId);
  return procedure?.name ?? 'Unknown procedure';
}

/** Returns the answered fields, under the labels they were filled in with. */
export function listLogAnswers(log: ProcedureLog): LabeledAnswer[] {
  return log.fieldDefinitions.flatMap(({ key, label, type }) => {
    const text = getLogFieldAnswer(log.fields, key)?.toString();
    if (text === undefined) {
      return [];
    }
    return { label, value: type === 'date' ? formatDateWithYear(text) : text };
  });
}

export function describeLog(
  log: ProcedureLog,
  catalog: Catalog | undefined,
): string {
  return [
    getProcedureName(catalog, log.procedureId),
    formatInstant(log.performedAt),
    getLocationName(catalog, log.locationId),
    `Observer: ${log.observerName}`,
    ...listLogAnswers(log).map(({ label, value }) => `${label}: ${value}`),
  ].join(' · ');
}
