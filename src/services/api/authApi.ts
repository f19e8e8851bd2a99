import {
  authResponseSchema,
  okSchema,
  passkeyCreationOptionsSchema,
  passkeyPageSchema,
  passkeyRequestOptionsSchema,
  passkeySchema,
  signedInDevicePageSchema,
  signedInDeviceSchema,
  signInMethodsSchema,
  type AddPasskeyRequest,
  type AuthResponse,
  type Ok,
  type Page,
  type PasscodeRequest,
  type Passkey,
  type PasskeyCreationOptions,
  type PasskeyRequestOptions,
  type RefreshRequest,
  type SignedInDevice,
  type SignInMethods,
  type SignInRequest,
} from '@wardtally/domain';
import type { HttpClient } from './HttpClient';
import type { WriteMetadata } from './types';

/** The calls that need no access token. */
export interface AuthApi {
  getSignInMethods(): Promise<SignInMethods>;
  requestPasscode(body: PasscodeRequest): Promise<Ok>;
  startPasskeySignIn(): Promise<PasskeyRequestOptions>;
  signIn(body: SignInRequest): Promise<AuthResponse>;
  refreshSession(body: RefreshRequest): Promise<AuthResponse>;
}

/** The signed-in user's own sessions and passkeys. */
export interface SessionApi {
  signOut(): Promise<Ok>;
  listDevices(): Promise<Page<SignedInDevice>>;
  signOutDevice(id: string, metadata: WriteMetadata): Promise<SignedInDevice>;
  listPasskeys(): Promise<Page<Passkey>>;
  startPasskeyRegistration(): Promise<PasskeyCreationOptions>;
  addPasskey(body: AddPasskeyRequest): Promise<Passkey>;
  removePasskey(id: string, metadata: WriteMetadata): Promise<Passkey>;
}

export function createAuthApi(http: HttpClient): AuthApi {
  return {
    getSignInMethods: () =>
      http.sendRequest('GET', '/auth/methods', signInMethodsSchema),
    requestPasscode: body =>
      http.sendRequest('POST', '/auth/passcodes', okSchema, { body }),
    startPasskeySignIn: () =>
      http.sendRequest(
        'POST',
        '/auth/passkey-options',
        passkeyRequestOptionsSchema,
        { body: {} },
      ),
    signIn: body =>
      http.sendRequest('POST', '/auth/sign-in', authResponseSchema, { body }),
    refreshSession: body =>
      http.sendRequest('POST', '/auth/refresh', authResponseSchema, { body }),
  };
}

export function createSessionApi(http: HttpClient): SessionApi {
  return {
    signOut: () =>
      http.sendRequest('POST', '/auth/sign-out', okSchema, { body: {} }),
    listDevices: () =>
      http.sendRequest('GET', '/devices', signedInDevicePageSchema),
    signOutDevice: (id, metadata) =>
      http.sendRequest('DELETE', `/devices/${id}`, signedInDeviceSchema, {
        metadata,
      }),
    listPasskeys: () => http.sendRequest('GET', '/passkeys', passkeyPageSchema),
    startPasskeyRegistration: () =>
      http.sendRequest(
        'POST',
        '/passkeys/options',
        passkeyCreationOptionsSchema,
        { body: {} },
      ),
    addPasskey: body =>
      http.sendRequest('POST', '/passkeys', passkeySchema, { body }),
    removePasskey: (id, metadata) =>
      http.sendRequest('DELETE', `/passkeys/${id}`, passkeySchema, {
        metadata,
      }),
  };
}
