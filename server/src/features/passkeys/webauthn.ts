// The calls to @simplewebauthn/server. Each verification returns the challenge
// that was signed, which the caller must then redeem with ChallengeService.
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import {
  COSEALG,
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
  isoUint8Array,
} from '@simplewebauthn/server/helpers';
import {
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
  type PasskeyRequestOptions,
  type ProgramMember,
} from '@wardtally/domain';
import { CHALLENGE_TTL_MS } from './challenge.service';
import type { StoredCredential } from './passkeys.queries';
import type { RelyingParty } from './relying-party';

const ALGORITHMS = [COSEALG.ES256, COSEALG.RS256];
// No attestation is requested. To verify another format, the library would
// fetch revocation lists from URLs in certificates that the client supplies.
const ATTESTATION_FORMATS = ['none', 'packed'];
const CREDENTIAL_DEFAULTS = {
  type: 'public-key',
  clientExtensionResults: {},
} as const;

export async function buildCreationOptions(
  relyingParty: RelyingParty,
  challenge: string,
  user: ProgramMember,
  existingCredentialIds: readonly string[],
): Promise<PasskeyCreationOptions> {
  const options = await generateRegistrationOptions({
    rpName: 'Wardtally',
    rpID: relyingParty.id,
    challenge,
    timeout: CHALLENGE_TTL_MS,
    userID: isoUint8Array.fromUTF8String(user.id),
    userName: user.email,
    userDisplayName: user.fullName,
    excludeCredentials: existingCredentialIds.map(id => ({ id })),
    supportedAlgorithmIDs: ALGORITHMS,
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  return passkeyCreationOptionsSchema.parse(options);
}

export async function buildRequestOptions(
  relyingParty: RelyingParty,
  challenge: string,
): Promise<PasskeyRequestOptions> {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty.id,
    challenge,
    timeout: CHALLENGE_TTL_MS,
    userVerification: 'required',
  });
  return passkeyRequestOptionsSchema.parse(options);
}

/** Resolves to undefined if the attestation is malformed or invalid. */
export async function verifyAttestation(
  relyingParty: RelyingParty,
  { id, response }: PasskeyAttestation,
): Promise<{ challenge: string; credential: WebAuthnCredential } | undefined> {
  try {
    const format = decodeAttestationObject(
      isoBase64URL.toBuffer(response.attestationObject),
    ).get('fmt');
    if (!ATTESTATION_FORMATS.includes(format)) {
      return undefined;
    }
    const { challenge } = decodeClientDataJSON(response.clientDataJSON);
    const { registrationInfo } = await verifyRegistrationResponse({
      response: { ...CREDENTIAL_DEFAULTS, id, rawId: id, response },
      expectedChallenge: challenge,
      expectedOrigin: relyingParty.origins,
      expectedRPID: relyingParty.id,
      supportedAlgorithmIDs: ALGORITHMS,
      requireUserVerification: true,
    });
    if (registrationInfo?.credential.id !== id) {
      return undefined;
    }
    return {
      challenge: isoBase64URL.toUTF8String(challenge),
      credential: registrationInfo.credential,
    };
  } catch {
    // The library reports every invalid input as a plain Error.
    return undefined;
  }
}

/** Resolves to undefined if the assertion is malformed or invalid. */
export async function verifyAssertion(
  relyingParty: RelyingParty,
  { id, response }: PasskeyAssertion,
  stored: StoredCredential,
): Promise<{ challenge: string; signatureCount: number } | undefined> {
  try {
    const { challenge } = decodeClientDataJSON(response.clientDataJSON);
    const result = await verifyAuthenticationResponse({
      response: { ...CREDENTIAL_DEFAULTS, id, rawId: id, response },
      expectedChallenge: challenge,
      expectedOrigin: relyingParty.origins,
      expectedRPID: relyingParty.id,
      credential: {
        id: stored.credentialId,
        publicKey: new Uint8Array(stored.publicKey),
        counter: stored.signatureCount,
      },
      requireUserVerification: true,
    });
    if (!result.verified) {
      return undefined;
    }
    return {
      challenge: isoBase64URL.toUTF8String(challenge),
      signatureCount: result.authenticationInfo.newCounter,
    };
  } catch {
    return undefined;
  }
}
