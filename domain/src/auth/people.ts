import { z } from 'zod';
import { createPageSchema, idSchema } from '../common';
import { roleSchema, type Role } from './schemas';

export const TRAINEE_ROLES = ['gme', 'ume'] as const;

export function isTrainee({ role }: { role: Role }): boolean {
  return TRAINEE_ROLES.some(traineeRole => traineeRole === role);
}

export const personSchema = z.object({ id: idSchema, fullName: z.string() });
export type Person = z.infer<typeof personSchema>;

export const programMemberSchema = personSchema.extend({
  email: z.string(),
  role: roleSchema,
});
export type ProgramMember = z.infer<typeof programMemberSchema>;

export const programMemberPageSchema = createPageSchema(programMemberSchema);
