import {
  ApiError,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
  type PasskeyRequestOptions,
} from '@wardtally/domain';

const FAILURE_MESSAGES = {
  passkey_not_found:
    'This phone has no Wardtally passkey. Sign in with a passcode, then add one in Settings.',
  passkey_exists: 'This phone already has a passkey for your account.',
  passkey_unavailable:
    'Passkeys did not work on this phone. Check that it has a screen lock and a password manager. You can always use a passcode.',
};
export type AuthenticatorFailure = keyof typeof FAILURE_MESSAGES;

/** An ApiError, so that its message is shown to the user. */
export function createAuthenticatorError(
  failure: AuthenticatorFailure,
): ApiError {
  return new ApiError(422, failure, FAILURE_MESSAGES[failure]);
}

/** The system's passkey prompt. Its calls resolve to null if the user cancels. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createPasskey(
    options: PasskeyCreationOptions,
  ): Promise<PasskeyAttestation | null>;
  getAssertion(
    options: PasskeyRequestOptions,
  ): Promise<PasskeyAssertion | null>;
}

export interface PasskeyServices {
  passkeyAuthenticator: PasskeyAuthenticator;
  /** Labels this device's passkey and session in Settings. */
  deviceName: string;
}
