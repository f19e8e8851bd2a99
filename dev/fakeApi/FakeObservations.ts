import {
  addToEpaProgress,
  completeObservation,
  createObservation,
  getObservationState,
  getRecordById,
  type Observation,
  type ObservationQuery,
} from '@wardtally/domain';
import type { ObservationsApi } from '../../src/services/api/observationsApi';
import { completeApi } from './completeApi';
import type { FakeConnection } from './types';

function matchesFilter(
  observation: Observation,
  filter: ObservationQuery['filter'],
): boolean {
  const isOpen = getObservationState(observation, new Date()) === 'requested';
  return !filter || isOpen === (filter === 'open');
}

export class FakeObservations {
  private readonly observationsById = new Map<string, Observation>();

  saveObservation(observation: Observation): Observation {
    this.observationsById.set(observation.id, observation);
    return observation;
  }

  listObservations(userId: string): Observation[] {
    return [...this.observationsById.values()].filter(
      ({ traineeId, supervisorId }) =>
        [traineeId, supervisorId].includes(userId),
    );
  }

  createApi({ catalog, handleRequest }: FakeConnection): ObservationsApi {
    return completeApi<ObservationsApi>({
      listObservations: ({ filter }) =>
        handleRequest(user => ({
          items: this.listObservations(user.id).filter(observation =>
            matchesFilter(observation, filter),
          ),
          nextCursor: null,
        })),
      listProgress: () =>
        handleRequest(user => ({
          items: this.listObservations(user.id).reduce(addToEpaProgress, []),
          nextCursor: null,
        })),
      createObservation: (input, metadata) =>
        handleRequest(trainee => {
          const observation = createObservation(input, {
            trainee,
            epa: getRecordById(catalog.epas, input.epaId, 'activity'),
            supervisor: catalog.faculty.find(
              ({ id }) => id === input.supervisorId,
            ),
            savedAt: new Date(),
            now: new Date(),
          });
          return this.saveObservation(observation);
        }, metadata),
      completeObservation: (id, rating, metadata) =>
        handleRequest(user => {
          const request = getRecordById(
            this.listObservations(user.id),
            id,
            'observation',
          );
          return this.saveObservation(
            completeObservation(request, rating, new Date()),
          );
        }, metadata),
    });
  }
}
