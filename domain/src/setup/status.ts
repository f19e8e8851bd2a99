import { z } from 'zod';
import { isTrainee, personSchema, type ProgramMember } from '../auth';
import type { Catalog } from '../catalog';

const REQUIRED_STEPS = ['locations', 'trainees', 'faculty'] as const;
/** A program may not use these features, so it can skip them. */
const OPTIONAL_STEPS = ['procedures', 'targets', 'forms', 'epas'] as const;
export const SETUP_STEPS = [...REQUIRED_STEPS, ...OPTIONAL_STEPS] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

const formerAssigneeSchema = personSchema.extend({
  waitingCount: z.int(),
});
export type FormerAssignee = z.infer<typeof formerAssigneeSchema>;

export const setupStatusSchema = z.object({
  remainingSteps: z.array(z.enum(SETUP_STEPS)),
  formerAssignees: z
    .array(formerAssigneeSchema)
    .describe('People with open work that they can no longer do.'),
});
export type SetupStatus = z.infer<typeof setupStatusSchema>;

export function isSetupStepOptional(step: SetupStep): boolean {
  return OPTIONAL_STEPS.some(optionalStep => optionalStep === step);
}

export function listRemainingSetupSteps(
  catalog: Catalog,
  activeMembers: readonly ProgramMember[],
): SetupStep[] {
  const procedures = catalog.procedures.filter(({ retired }) => !retired);
  const isDone: Record<SetupStep, boolean> = {
    locations: catalog.locations.some(({ retired }) => !retired),
    trainees: activeMembers.some(isTrainee),
    faculty: catalog.faculty.length > 0,
    procedures: procedures.length > 0,
    targets: procedures.some(({ target }) => target > 0),
    forms: catalog.forms.length > 0,
    epas: catalog.epas.some(({ retired }) => !retired),
  };
  return SETUP_STEPS.filter(step => !isDone[step]);
}
