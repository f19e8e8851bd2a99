import { parseArgs, type ParseArgsConfig } from 'node:util';
import type { z } from 'zod';
import { describeMissingValue } from '../config';

/** Throws one error that lists every invalid command-line option. */
export function parseOptions<Options>(
  args: string[],
  options: ParseArgsConfig['options'],
  schema: z.ZodType<Options>,
): Options {
  const { values } = parseArgs({ args, options });
  const { data, error } = schema.safeParse(values, {
    error: describeMissingValue,
  });
  if (error) {
    const lines = error.issues.map(
      ({ path, message }) => `  --${String(path[0])}: ${message}`,
    );
    throw new Error(['Invalid options (see --help):', ...lines].join('\n'));
  }
  return data;
}
