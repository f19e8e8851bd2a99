import type { SampleContext } from './context';

export async function insertSampleProcedures(
  _context: SampleContext,
): Promise<void> {}
