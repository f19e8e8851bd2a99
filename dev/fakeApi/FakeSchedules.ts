import type { SchedulesApi } from '../../src/services/api/schedulesApi';
import { completeApi } from './completeApi';
import type { FakeConnection } from './types';

export class FakeSchedules {
  createApi(_connection: FakeConnection): SchedulesApi {
    return completeApi<SchedulesApi>({});
  }
}
