import {
  createTextSchema,
  emailSchema,
  MAX_CATALOG_NAME_LENGTH,
} from '@wardtally/domain';
import { z } from 'zod';
import { SystemClock } from '../adapters/clock';
import { LdapDirectory } from '../adapters/ldap-directory';
import { createPool, Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { parseProductionConfig } from '../production-config';
import { timeZoneSchema } from '../time-zones';
import { insertProgram } from './insert-program';
import { parseOptions } from './parse-options';

const OPTIONS = {
  name: { type: 'string' },
  'time-zone': { type: 'string' },
  coordinator: { type: 'string' },
  department: { type: 'string' },
  location: { type: 'string', multiple: true },
} as const;

const nameSchema = createTextSchema(MAX_CATALOG_NAME_LENGTH).min(
  1,
  'must not be empty',
);

const optionsSchema = z.object({
  name: nameSchema,
  'time-zone': timeZoneSchema,
  coordinator: emailSchema,
  department: nameSchema.optional(),
  location: z.array(nameSchema).default([]),
});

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

  const program = {
    name: options.name,
    timeZone: options['time-zone'],
    departmentName: options.department ?? options.name,
    locationNames: options.location,
  };
  await migrateDatabase(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL);
  await new Database(pool)
    .runTransaction(transaction =>
      insertProgram(transaction, program, coordinator),
    )
    .finally(() => pool.end());
  console.log(
    `Created ${options.name}. ${coordinator.fullName} can now sign in as ${coordinator.email}.`,
  );
}
