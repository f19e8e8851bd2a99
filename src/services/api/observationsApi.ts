import {
  epaPageSchema,
  epaProgressPageSchema,
  epaSchema,
  observationPageSchema,
  observationSchema,
  type Epa,
  type EpaProgress,
  type NewEpa,
  type NewObservation,
  type Observation,
  type ObservationQuery,
  type ObservationRating,
  type Page,
} from '@wardtally/domain';
import type { HttpClient } from './HttpClient';
import type { WriteMetadata } from './types';

export interface ObservationsApi {
  listObservations(query: ObservationQuery): Promise<Page<Observation>>;
  listProgress(): Promise<Page<EpaProgress>>;
  createObservation(
    input: NewObservation,
    metadata: WriteMetadata,
  ): Promise<Observation>;
  completeObservation(
    id: string,
    rating: ObservationRating,
    metadata: WriteMetadata,
  ): Promise<Observation>;
  disputeObservation(id: string, metadata: WriteMetadata): Promise<Observation>;
  createEpa(input: NewEpa, metadata: WriteMetadata): Promise<Epa>;
  /** `epa.version` is the version that the edit is based on. */
  updateEpa(epa: Epa, metadata: WriteMetadata): Promise<Epa>;
  addStarterEpas(metadata: WriteMetadata): Promise<Page<Epa>>;
}

export function createObservationsApi(http: HttpClient): ObservationsApi {
  return {
    listObservations: query =>
      http.sendRequest('GET', '/observations', observationPageSchema, {
        query,
      }),
    listProgress: () =>
      http.sendRequest('GET', '/observations/progress', epaProgressPageSchema),
    createObservation: (body, metadata) =>
      http.sendRequest('POST', '/observations', observationSchema, {
        body,
        metadata,
      }),
    completeObservation: (id, body, metadata) =>
      http.sendRequest(
        'POST',
        `/observations/${id}/complete`,
        observationSchema,
        { body, metadata },
      ),
    disputeObservation: (id, metadata) =>
      http.sendRequest(
        'POST',
        `/observations/${id}/dispute`,
        observationSchema,
        { body: {}, metadata },
      ),
    createEpa: (body, metadata) =>
      http.sendRequest('POST', '/epas', epaSchema, { body, metadata }),
    updateEpa: ({ id, ...body }, metadata) =>
      http.sendRequest('PUT', `/epas/${id}`, epaSchema, { body, metadata }),
    addStarterEpas: metadata =>
      http.sendRequest('POST', '/epas/add-starters', epaPageSchema, {
        body: {},
        metadata,
      }),
  };
}
