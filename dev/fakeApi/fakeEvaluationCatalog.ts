import type { EvaluationCatalog } from '@wardtally/domain';

export function createFakeEvaluationCatalog(): EvaluationCatalog {
  return {};
}
