import type { SampleContext } from './context';

export async function insertSampleObservations(
  _context: SampleContext,
): Promise<void> {}
