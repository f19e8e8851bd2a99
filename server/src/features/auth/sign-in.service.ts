import { Injectable } from '@nestjs/common';
import {
  ApiError,
  createUnknownAccountError,
  type AuthResponse,
  type PasscodeRequest,
  type PasscodeSignInRequest,
  type PasskeySignInRequest,
  type SignInRequest,
  type User,
} from '@wardtally/domain';
import { Directory, type DirectoryAccount } from '../../adapters/directory';
import { Database } from '../../db/database';
import {
  createPasskeyRejectedError,
  PasskeySignInService,
} from '../passkeys/passkey-sign-in.service';
import { PasscodeDeliveryService } from './passcode-delivery.service';
import { PasscodeService } from './passcode.service';
import { SessionService } from './session.service';
import { SignInLimits } from './sign-in-limits';
import { findActiveUser, updateUserFromDirectory } from './users.queries';

function requireAccount(account?: DirectoryAccount): DirectoryAccount {
  if (!account) {
    throw createUnknownAccountError();
  }
  return account;
}

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly directory: Directory,
    private readonly limits: SignInLimits,
    private readonly passcodes: PasscodeService,
    private readonly delivery: PasscodeDeliveryService,
    private readonly passkeys: PasskeySignInService,
    private readonly sessions: SessionService,
  ) {}

  requestPasscode(
    { email, channel = 'email' }: PasscodeRequest,
    clientAddress: string,
  ): Promise<void> {
    return this.limits.limitAddressFailures(clientAddress, async () => {
      const account = requireAccount(await this.directory.findByEmail(email));
      const user = await this.getEnrolledUser(account);
      const sendPasscode = this.delivery.createSender(account, channel);
      await this.limits.limitSends(user.id, async () =>
        sendPasscode(await this.passcodes.issuePasscode(user.id)),
      );
    });
  }

  signIn(request: SignInRequest, clientAddress: string): Promise<AuthResponse> {
    return this.limits.limitAddressFailures(clientAddress, async () => {
      const user =
        'passkey' in request
          ? await this.verifyPasskey(request)
          : await this.verifyPasscode(request);
      return this.sessions.createSession(user, request.deviceName);
    });
  }

  private async verifyPasscode({
    email,
    passcode,
  }: PasscodeSignInRequest): Promise<User> {
    const account = requireAccount(await this.directory.findByEmail(email));
    const user = await this.getEnrolledUser(account);
    await this.limits.limitAccountFailures(user.id, () =>
      this.passcodes.redeemPasscode(user.id, passcode),
    );
    return user;
  }

  /** Has no limit per account: a signature cannot be guessed. */
  private async verifyPasskey({
    email,
    passkey,
  }: PasskeySignInRequest): Promise<User> {
    const namedAccount =
      email && requireAccount(await this.directory.findByEmail(email));
    const directoryId = await this.passkeys.redeemAssertion(passkey);
    const account =
      namedAccount ||
      requireAccount(await this.directory.findById(directoryId));
    if (account.directoryId !== directoryId) {
      throw createPasskeyRejectedError();
    }
    return this.getEnrolledUser(account);
  }

  private async getEnrolledUser(account: DirectoryAccount): Promise<User> {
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
