import {
  ApiError,
  createSessionEndedError,
  createUnknownAccountError,
  emailSchema,
  type AuthResponse,
  type Ok,
  type PasscodeChannel,
  type PasscodeRequest,
  type PasskeyAssertion,
  type PasskeyRequestOptions,
  type RefreshRequest,
  type SignInMethods,
  type SignInRequest,
  type User,
} from '@wardtally/domain';
import type { AuthApi } from '../../src/services/api/authApi';
import { FAKE_PASSCODE, FAKE_USERS } from './fakeData';
import type { FakeNetwork } from './FakeNetwork';

export function getFakeUser(email: string): User {
  const user = FAKE_USERS.find(
    candidate => candidate.email === emailSchema.parse(email),
  );
  if (!user) {
    throw createUnknownAccountError();
  }
  return user;
}

/** The credential id of a fake passkey is the id of its user. */
function getPasskeyOwner({ id }: PasskeyAssertion): User {
  const user = FAKE_USERS.find(candidate => candidate.id === id);
  if (!user) {
    throw new ApiError(
      401,
      'passkey_rejected',
      'That passkey was not accepted.',
    );
  }
  return user;
}

/** Both tokens are the user's email address. */
function buildAuthResponse(email: string): AuthResponse {
  return { accessToken: email, refreshToken: email, user: getFakeUser(email) };
}

export class FakeAuth implements AuthApi {
  rejectsRefresh = false;
  passcodeChannels: PasscodeChannel[] = ['email'];

  constructor(private readonly network: FakeNetwork) {}

  getSignInMethods(): Promise<SignInMethods> {
    return this.network.transmit(() => ({
      passcodeChannels: this.passcodeChannels,
    }));
  }

  requestPasscode({ email }: PasscodeRequest): Promise<Ok> {
    return this.network.transmit(() => {
      getFakeUser(email);
      return { ok: true };
    });
  }

  startPasskeySignIn(): Promise<PasskeyRequestOptions> {
    return this.network.transmit(() => ({
      challenge: 'fake-challenge',
      timeout: 60_000,
      rpId: 'localhost',
      userVerification: 'required',
    }));
  }

  signIn(request: SignInRequest): Promise<AuthResponse> {
    return this.network.transmit(() => {
      if ('passkey' in request) {
        return buildAuthResponse(getPasskeyOwner(request.passkey).email);
      }
      if (request.passcode !== FAKE_PASSCODE) {
        throw new ApiError(
          401,
          'passcode_incorrect',
          'That passcode is not right.',
        );
      }
      return buildAuthResponse(request.email);
    });
  }

  refreshSession({ refreshToken }: RefreshRequest): Promise<AuthResponse> {
    return this.network.transmit(() => {
      if (this.rejectsRefresh) {
        throw createSessionEndedError();
      }
      return buildAuthResponse(refreshToken);
    });
  }
}
