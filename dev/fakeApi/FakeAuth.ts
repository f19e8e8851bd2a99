import {
  ApiError,
  createSessionEndedError,
  createUnknownAccountError,
  emailSchema,
  type AuthResponse,
  type Ok,
  type PasscodeRequest,
  type RefreshRequest,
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

/** Both tokens are the user's email address. */
function buildAuthResponse(email: string): AuthResponse {
  return { accessToken: email, refreshToken: email, user: getFakeUser(email) };
}

export class FakeAuth implements AuthApi {
  rejectsRefresh = false;

  constructor(private readonly network: FakeNetwork) {}

  requestPasscode({ email }: PasscodeRequest): Promise<Ok> {
    return this.network.transmit(() => {
      getFakeUser(email);
      return { ok: true };
    });
  }

  signIn({ email, passcode }: SignInRequest): Promise<AuthResponse> {
    return this.network.transmit(() => {
      if (passcode !== FAKE_PASSCODE) {
        throw new ApiError(
          401,
          'passcode_incorrect',
          'That passcode is not right.',
        );
      }
      return buildAuthResponse(email);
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
