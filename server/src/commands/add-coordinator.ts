import { emailSchema } from '@wardtally/domain';
import { z } from 'zod';
import { appointCoordinator } from './appoint-coordinator';
import { parseOptions } from './parse-options';
import { runWithCoordinator } from './run-with-coordinator';

const OPTIONS = {
  program: { type: 'string' },
  coordinator: { type: 'string' },
} as const;

const optionsSchema = z.object({
  program: z.string(),
  coordinator: emailSchema,
});

/** Recovers a program in which no coordinator can sign in. */
export async function addCoordinator(args: string[]): Promise<void> {
  const options = parseOptions(args, OPTIONS, optionsSchema);
  const { fullName, email } = await runWithCoordinator(
    options.coordinator,
    (transaction, account) =>
      appointCoordinator(transaction, options.program, account, new Date()),
  );
  console.log(`${fullName} is a coordinator and can sign in as ${email}.`);
}
