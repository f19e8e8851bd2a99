import { z } from 'zod';
import { idSchema } from '../common';
import { deviceNameSchema } from './devices';
import { passkeyAssertionSchema } from './passkeys';

export const ROLES = ['gme', 'ume', 'faculty', 'coordinator'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

const userSchema = z.object({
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

const passcodeChannelSchema = z.enum(['email', 'sms']);
export type PasscodeChannel = z.infer<typeof passcodeChannelSchema>;

export const signInMethodsSchema = z.object({
  passcodeChannels: z.array(passcodeChannelSchema),
});
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const passcodeRequestSchema = z.object({
  email: emailSchema,
  channel: passcodeChannelSchema.optional().describe('Defaults to email.'),
});
export type PasscodeRequest = z.infer<typeof passcodeRequestSchema>;

export const passcodeSignInRequestSchema = z.object({
  email: emailSchema,
  passcode: z
    .string()
    .trim()
    .regex(
      new RegExp(`^\\d{${PASSCODE_LENGTH}}$`),
      `Enter the ${PASSCODE_LENGTH}-digit passcode.`,
    ),
  deviceName: deviceNameSchema.optional(),
});
export type PasscodeSignInRequest = z.infer<typeof passcodeSignInRequestSchema>;

const passkeySignInRequestSchema = z.object({
  email: emailSchema
    .optional()
    .describe('If given, the passkey must belong to this account.'),
  passkey: passkeyAssertionSchema,
  deviceName: deviceNameSchema.optional(),
});
export type PasskeySignInRequest = z.infer<typeof passkeySignInRequestSchema>;

export const signInRequestSchema = z.union(
  [passcodeSignInRequestSchema, passkeySignInRequestSchema],
  'Enter a full email address and a passcode, or use a passkey.',
);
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
