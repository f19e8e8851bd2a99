import type { EvaluationsApi } from '../../src/services/api/evaluationsApi';
import { completeApi } from './completeApi';
import type { FakeConnection } from './types';

export class FakeEvaluations {
  createApi(_connection: FakeConnection): EvaluationsApi {
    return completeApi<EvaluationsApi>({});
  }
}
