import type { ObservationCatalog } from '@wardtally/domain';

export function createFakeObservationCatalog(): ObservationCatalog {
  return {};
}
