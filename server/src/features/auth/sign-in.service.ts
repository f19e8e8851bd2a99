import { Injectable } from '@nestjs/common';
import {
  ApiError,
  createUnknownAccountError,
  type AuthResponse,
  type PasscodeRequest,
  type SignInRequest,
  type User,
} from '@wardtally/domain';
import { Directory } from '../../adapters/directory';
import { Database } from '../../db/database';
import { PasscodeService } from './passcode.service';
import { SessionService } from './session.service';
import { SignInLimits } from './sign-in-limits';
import { findActiveUser, updateUserFromDirectory } from './users.queries';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly directory: Directory,
    private readonly limits: SignInLimits,
    private readonly passcodes: PasscodeService,
    private readonly sessions: SessionService,
  ) {}

  requestPasscode(
    { email }: PasscodeRequest,
    clientAddress: string,
  ): Promise<void> {
    return this.limits.limitAddressFailures(clientAddress, async () => {
      const user = await this.getUserByEmail(email);
      await this.limits.limitSends(user.id, () =>
        this.passcodes.sendPasscode(user),
      );
    });
  }

  signIn(
    { email, passcode }: SignInRequest,
    clientAddress: string,
  ): Promise<AuthResponse> {
    return this.limits.limitAddressFailures(clientAddress, async () => {
      const user = await this.getUserByEmail(email);
      await this.limits.limitAccountFailures(user.id, () =>
        this.passcodes.redeemPasscode(user.id, passcode),
      );
      return this.sessions.createSession(user);
    });
  }

  private async getUserByEmail(email: string): Promise<User> {
    const account = await this.directory.findByEmail(email);
    if (!account) {
      throw createUnknownAccountError();
    }
    await updateUserFromDirectory(this.database, account);
    const user = await findActiveUser(this.database, account.directoryId);
    if (!user) {
      throw new ApiError(
        403,
        'not_enrolled',
        'You are not in a Wardtally program. Ask your program coordinator to add you.',
      );
    }
    return user;
  }
}
