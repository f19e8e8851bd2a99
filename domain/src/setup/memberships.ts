import { z } from 'zod';
import { programMemberSchema, roleSchema } from '../auth';
import {
  ApiError,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  versionSchema,
} from '../common';

/** A person's record in one program, as its coordinators manage it. */
export const membershipSchema = programMemberSchema.extend({
  homeDepartmentId: idSchema,
  deactivatedAt: instantSchema.nullable(),
  version: versionSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipPageSchema = createPageSchema(membershipSchema);

export const membershipQuerySchema = pageQuerySchema.extend({
  status: z.enum(['active', 'deactivated']).default('active'),
});
export type MembershipQuery = z.infer<typeof membershipQuerySchema>;
export type MembershipStatus = MembershipQuery['status'];

/** What Wardtally, not the directory, says about a person. */
export const membershipFieldsSchema = z.object({
  role: roleSchema,
  homeDepartmentId: z.uuid('Choose a home department.').toLowerCase(),
});
export type MembershipFields = z.infer<typeof membershipFieldsSchema>;

export const membershipUpdateSchema = membershipFieldsSchema.extend({
  version: versionSchema,
});
export type MembershipUpdate = z.infer<typeof membershipUpdateSchema>;

export function isActiveCoordinator({
  role,
  deactivatedAt,
}: Membership): boolean {
  return role === 'coordinator' && deactivatedAt === null;
}

export function assertMembershipActive({
  fullName,
  deactivatedAt,
}: Membership): void {
  if (deactivatedAt) {
    throw new ApiError(
      409,
      'member_deactivated',
      `${fullName} is deactivated.`,
    );
  }
}

/** `coordinatorCount` is the number of active coordinators before the change. */
export function assertCoordinatorRemains(
  before: Membership,
  after: Membership,
  coordinatorCount: number,
): void {
  const removesCoordinator =
    isActiveCoordinator(before) && !isActiveCoordinator(after);
  if (removesCoordinator && coordinatorCount <= 1) {
    throw new ApiError(
      409,
      'last_coordinator',
      'A program needs a coordinator. Make someone else a coordinator first.',
    );
  }
}
