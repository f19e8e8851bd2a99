import {
  authResponseSchema,
  okSchema,
  type AuthResponse,
  type Ok,
  type PasscodeRequest,
  type RefreshRequest,
  type SignInRequest,
} from '@wardtally/domain';
import type { HttpClient } from './HttpClient';

/** The calls that need no access token. */
export interface AuthApi {
  requestPasscode(body: PasscodeRequest): Promise<Ok>;
  signIn(body: SignInRequest): Promise<AuthResponse>;
  refreshSession(body: RefreshRequest): Promise<AuthResponse>;
}

export interface SessionApi {
  signOut(): Promise<Ok>;
}

export function createAuthApi(http: HttpClient): AuthApi {
  return {
    requestPasscode: body =>
      http.sendRequest('POST', '/auth/passcodes', okSchema, { body }),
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
  };
}
