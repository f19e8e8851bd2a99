// The WebAuthn messages, reduced to the members that Wardtally uses.
import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema } from '../common';
import { deviceNameSchema } from './devices';

const BASE64URL = /^[\w-]+={0,2}$/;

// WebAuthn limits a credential id to 1023 bytes.
const credentialIdSchema = z.string().max(1364).regex(BASE64URL);
const binarySchema = z.string().max(16_384).regex(BASE64URL);
const credentialTypeSchema = z.literal('public-key');

export const passkeyCreationOptionsSchema = z.object({
  challenge: binarySchema,
  timeout: z.number(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({
    id: binarySchema,
    name: z.string(),
    displayName: z.string(),
  }),
  pubKeyCredParams: z.array(
    z.object({ type: credentialTypeSchema, alg: z.number() }),
  ),
  excludeCredentials: z.array(
    z.object({ type: credentialTypeSchema, id: credentialIdSchema }),
  ),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  attestation: z.literal('none'),
});
export type PasskeyCreationOptions = z.infer<
  typeof passkeyCreationOptionsSchema
>;

const passkeyAttestationSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: binarySchema,
    attestationObject: binarySchema,
  }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

export const passkeyRequestOptionsSchema = z.object({
  challenge: binarySchema,
  timeout: z.number(),
  rpId: z.string(),
  userVerification: z.literal('required'),
});
export type PasskeyRequestOptions = z.infer<typeof passkeyRequestOptionsSchema>;

export const passkeyAssertionSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: binarySchema,
    authenticatorData: binarySchema,
    signature: binarySchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

export const addPasskeyRequestSchema = z.object({
  deviceName: deviceNameSchema,
  attestation: passkeyAttestationSchema,
});
export type AddPasskeyRequest = z.infer<typeof addPasskeyRequestSchema>;

export const passkeySchema = z.object({
  id: idSchema,
  deviceName: z.string().describe('The device on which it was added.'),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyPageSchema = createPageSchema(passkeySchema);
