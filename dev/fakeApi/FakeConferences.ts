import type { ConferencesApi } from '../../src/services/api/conferencesApi';
import { completeApi } from './completeApi';
import type { FakeConnection } from './types';

export class FakeConferences {
  createApi(_connection: FakeConnection): ConferencesApi {
    return completeApi<ConferencesApi>({});
  }
}
