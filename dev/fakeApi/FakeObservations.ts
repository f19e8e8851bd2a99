import type { ObservationsApi } from '../../src/services/api/observationsApi';
import { completeApi } from './completeApi';
import type { FakeConnection } from './types';

export class FakeObservations {
  createApi(_connection: FakeConnection): ObservationsApi {
    return completeApi<ObservationsApi>({});
  }
}
