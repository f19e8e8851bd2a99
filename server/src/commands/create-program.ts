import {
  createTextSchema,
  emailSchema,
  MAX_CATALOG_NAME_LENGTH,
} from '@wardtally/domain';
import { z } from 'zod';
import { timeZoneSchema } from '../time-zones';
import { insertProgram } from './insert-program';
import { parseOptions } from './parse-options';
import { runWithCoordinator } from './run-with-coordinator';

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
  const program = {
    name: options.name,
    timeZone: options['time-zone'],
    departmentName: options.department ?? options.name,
    locationNames: options.location,
  };
  const coordinator = await runWithCoordinator(
    options.coordinator,
    (transaction, account) => insertProgram(transaction, program, account),
  );
  console.log(
    `Created ${options.name}. ${coordinator.fullName} can now sign in as ${coordinator.email}.`,
  );
}
