import { createTextSchema, emailSchema } from '@wardtally/domain';
import { z } from 'zod';
import { SystemClock } from '../adapters/clock';
import type { DirectoryAccount } from '../adapters/directory';
import { LdapDirectory } from '../adapters/ldap-directory';
import { createPool, Database, type Queryable } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { insertMember } from '../features/members/enrolment.queries';
import { parseProductionConfig } from '../production-config';
import { timeZoneSchema } from '../time-zones';
import { parseOptions } from './parse-options';

const OPTIONS = {
  name: { type: 'string' },
  'time-zone': { type: 'string' },
  coordinator: { type: 'string' },
  department: { type: 'string' },
  location: { type: 'string', multiple: true },
} as const;

const nameSchema = createTextSchema(100).min(1, 'must not be empty');

const optionsSchema = z.object({
  name: nameSchema,
  'time-zone': timeZoneSchema,
  coordinator: emailSchema,
  department: nameSchema.optional(),
  location: z.array(nameSchema).default([]),
});
type ProgramOptions = z.infer<typeof optionsSchema>;

async function insertProgram(
  transaction: Queryable,
  options: ProgramOptions,
  coordinator: DirectoryAccount,
): Promise<void> {
  const { id: programId } = await transaction
    .insertInto('programs')
    .values({ name: options.name, timeZone: options['time-zone'] })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: departmentId } = await transaction
    .insertInto('departments')
    .values({ programId, name: options.department ?? options.name })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const name of new Set(options.location)) {
    await transaction
      .insertInto('locations')
      .values({ programId, departmentId, name })
      .execute();
  }
  const member = await insertMember(transaction, coordinator, {
    programId,
    role: 'coordinator',
    homeDepartmentId: departmentId,
  });
  if (!member) {
    throw new Error(
      `--coordinator: ${options.coordinator} is already in a program`,
    );
  }
}

/** Creates a program with its first department and coordinator, or nothing. */
export async function createProgram(args: string[]): Promise<void> {
  const options = parseOptions(args, OPTIONS, optionsSchema);
  const config = parseProductionConfig(process.env);
  const directory = new LdapDirectory(config, new SystemClock());
  const coordinator = await directory.findByEmail(options.coordinator);
  if (!coordinator) {
    throw new Error(
      `--coordinator: ${options.coordinator} is not in the directory`,
    );
  }

  await migrateDatabase(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL);
  await new Database(pool)
    .transaction()
    .execute(transaction => insertProgram(transaction, options, coordinator))
    .finally(() => pool.end());
  console.log(
    `Created ${options.name}. ${coordinator.fullName} can now sign in as ${coordinator.email}.`,
  );
}
