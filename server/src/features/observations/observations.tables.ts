import type { Epa, EpaFields, Observation } from '@wardtally/domain';

/** The fields of an Observation that are read from other tables. */
type JoinedField = 'traineeName' | 'epaCode' | 'epaTitle' | 'levels';

export interface ObservationsTables {
  epas: Epa & { programId: string };
  epa_versions: EpaFields & { epaId: string; version: number };
  observations: Omit<Observation, JoinedField> & { programId: string };
}
