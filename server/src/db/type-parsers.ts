import { TypeOverrides, types } from 'pg';

/** Converts PostgreSQL's "2027-01-08 17:00:00.5+00" to ISO 8601 in UTC. */
export function parseTimestamp(value: string): string {
  if (!value.endsWith('+00')) {
    return new Date(value).toISOString();
  }
  // A UTC value only needs reformatting, which is several times faster.
  const milliseconds = value.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${value.slice(0, 10)}T${value.slice(11, 19)}.${milliseconds}Z`;
}

/** Rows are read in the API's formats, so that they need no mapping. */
export function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, value => value);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  return parsers;
}
