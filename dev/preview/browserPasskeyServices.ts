import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import {
  createAuthenticatorError,
  type PasskeyServices,
} from '../../src/services/device/passkeyServices';

function handleWebAuthnError({ name }: Error): null {
  // Browsers report a cancelled prompt and a missing passkey alike.
  if (name === 'NotAllowedError') {
    return null;
  }
  throw createAuthenticatorError(
    name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_unavailable',
  );
}

export const browserPasskeyServices: PasskeyServices = {
  deviceName: 'Browser preview',
  passkeyAuthenticator: {
    isSupported: browserSupportsWebAuthn,
    createPasskey: optionsJSON =>
      startRegistration({ optionsJSON }).catch(handleWebAuthnError),
    getAssertion: optionsJSON =>
      startAuthentication({ optionsJSON }).catch(handleWebAuthnError),
  },
};
