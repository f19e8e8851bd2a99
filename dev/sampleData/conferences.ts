import type { SampleContext } from './context';

export async function insertSampleConferences(
  _context: SampleContext,
): Promise<void> {}
