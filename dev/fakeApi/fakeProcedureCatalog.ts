import type { Location, ProcedureCatalog } from '@wardtally/domain';

export function createFakeProcedureCatalog(
  _locations: readonly Location[],
): ProcedureCatalog {
  return {};
}
