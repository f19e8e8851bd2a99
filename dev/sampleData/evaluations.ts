import type { SampleContext } from './context';

export async function insertSampleEvaluations(
  _context: SampleContext,
): Promise<void> {}
