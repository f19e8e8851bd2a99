import type { Queryable } from '../../server/src/db/database';
import type { ProgramRecord, UserRecord } from '../database/records';
import type { SampleLogin } from './people';

/** What each feature's sample data is built on. */
export interface SampleContext {
  database: Queryable;
  program: ProgramRecord;
  otherProgram: ProgramRecord;
  users: Record<SampleLogin, UserRecord>;
  now: Date;
  /** The current date in the program's time zone. */
  today: string;
}
