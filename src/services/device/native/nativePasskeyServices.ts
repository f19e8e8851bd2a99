import { MAX_DEVICE_NAME_LENGTH } from '@wardtally/domain';
import { Platform } from 'react-native';
import { Passkey, type PasskeyError } from 'react-native-passkey';
import {
  createAuthenticatorError,
  type PasskeyServices,
} from '../passkeyServices';

/** react-native-passkey rejects with plain objects, not with Errors. */
function handlePasskeyError({ error }: PasskeyError): null {
  switch (error) {
    case 'UserCancelled':
    case 'Interrupted':
    case 'TimedOut':
      return null;
    case 'NoCredentials':
      throw createAuthenticatorError('passkey_not_found');
    case 'CredentialAlreadyExists':
      throw createAuthenticatorError('passkey_exists');
    default:
      throw createAuthenticatorError('passkey_unavailable');
  }
}

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    const { Manufacturer, Model } = Platform.constants;
    const name = Model.toLowerCase().startsWith(Manufacturer.toLowerCase())
      ? Model
      : `${Manufacturer} ${Model}`;
    return name.trim().slice(0, MAX_DEVICE_NAME_LENGTH) || 'Android phone';
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const nativePasskeyServices: PasskeyServices = {
  deviceName: getDeviceName(),
  passkeyAuthenticator: {
    isSupported: () => Passkey.isSupported(),
    createPasskey: options => Passkey.create(options).catch(handlePasskeyError),
    getAssertion: options => Passkey.get(options).catch(handlePasskeyError),
  },
};
