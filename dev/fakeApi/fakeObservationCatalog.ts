import { STARTER_EPAS, type ObservationCatalog } from '@wardtally/domain';

const EPA_IDS = [
  '00000000-0000-4000-8000-0000000000e1',
  '00000000-0000-4000-8000-0000000000e2',
  '00000000-0000-4000-8000-0000000000e3',
];

export function createFakeObservationCatalog(): ObservationCatalog {
  return {
    epas: EPA_IDS.map((id, index) => ({
      ...STARTER_EPAS[index],
      id,
      retired: false,
      version: 1,
    })),
  };
}
