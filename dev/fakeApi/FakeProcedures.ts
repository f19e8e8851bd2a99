import type { ProceduresApi } from '../../src/services/api/proceduresApi';
import { completeApi } from './completeApi';
import type { FakeConnection } from './types';

export class FakeProcedures {
  createApi(_connection: FakeConnection): ProceduresApi {
    return completeApi<ProceduresApi>({});
  }
}
