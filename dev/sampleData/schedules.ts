import type { SampleContext } from './context';

export async function insertSampleSchedules(
  _context: SampleContext,
): Promise<void> {}
