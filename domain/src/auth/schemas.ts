import { z } from 'zod';
import { idSchema } from '../common';

export const ROLES = ['gme', 'ume', 'faculty', 'coordinator'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  role: roleSchema,
  fullName: z.string(),
  email: z.string(),
  programId: idSchema,
  programName: z.string(),
  programTimeZone: z.string(),
  homeDepartmentId: idSchema,
  homeDepartmentName: z.string(),
});
export type User = z.infer<typeof userSchema>;

const EMAIL_MESSAGE = 'Enter a full email address, such as name@hospital.org.';
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const PASSCODE_LENGTH = 8;
export const PASSCODE_TTL_MINUTES = 10;

export const passcodeRequestSchema = z.object({ email: emailSchema });
export type PasscodeRequest = z.infer<typeof passcodeRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  passcode: z
    .string()
    .trim()
    .regex(
      new RegExp(`^\\d{${PASSCODE_LENGTH}}$`),
      `Enter the ${PASSCODE_LENGTH}-digit passcode.`,
    ),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(200),
});
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const authResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type AuthResponse = z.infer<typeof authResponseSchema>;
