import type { Location, Procedure, ProcedureCatalog } from '@wardtally/domain';
import { SAMPLE_LOG_FIELD_SET } from '../sampleData/logFields';

const PROCEDURE_SPECS = [
  { name: 'Arterial line', target: 2, locationNames: ['Main OR'] },
  { name: 'Chest tube', target: 5, locationNames: ['Main OR', 'Ward 4 East'] },
  { name: 'Laceration repair', target: 0, locationNames: ['Ward 4 East'] },
];

export function createFakeProcedureCatalog(
  locations: readonly Location[],
): ProcedureCatalog {
  const procedures = PROCEDURE_SPECS.map(
    ({ name, target, locationNames }, index): Procedure => ({
      id: `00000000-0000-4000-8003-00000000000${index}`,
      name,
      locationIds: locations
        .filter(location => locationNames.includes(location.name))
        .map(location => location.id),
      retired: false,
      target,
      supervision: 'direct',
      version: 1,
    }),
  );
  return {
    procedures,
    requiredLogFields: SAMPLE_LOG_FIELD_SET.fields,
    logFieldsVersion: SAMPLE_LOG_FIELD_SET.version,
  };
}
