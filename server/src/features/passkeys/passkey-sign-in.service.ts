import { Inject, Injectable } from '@nestjs/common';
import {
  ApiError,
  type PasskeyAssertion,
  type PasskeyRequestOptions,
} from '@wardtally/domain';
import { Clock } from '../../adapters/clock';
import { Database } from '../../db/database';
import { ChallengeService } from './challenge.service';
import { findCredential, updatePasskeyUsage } from './passkeys.queries';
import { RELYING_PARTY, type RelyingParty } from './relying-party';
import { buildRequestOptions, verifyAssertion } from './webauthn';

const CHALLENGE_PURPOSE = 'sign-in';

export function createPasskeyRejectedError(): ApiError {
  return new ApiError(
    401,
    'passkey_rejected',
    'That passkey was not accepted for this account. Try again, or use a passcode.',
  );
}

@Injectable()
export class PasskeySignInService {
  constructor(
    @Inject(RELYING_PARTY) private readonly relyingParty: RelyingParty,
    private readonly database: Database,
    private readonly challenges: ChallengeService,
    private readonly clock: Clock,
  ) {}

  /** Names no credentials, so it reveals nothing about any account. */
  async startSignIn(): Promise<PasskeyRequestOptions> {
    const challenge = await this.challenges.issueChallenge(CHALLENGE_PURPOSE);
    return buildRequestOptions(this.relyingParty, challenge);
  }

  /** Accepts an assertion once, and resolves to the directory id of its owner. */
  async redeemAssertion(assertion: PasskeyAssertion): Promise<string> {
    const credential = await findCredential(this.database, assertion.id);
    if (!credential) {
      throw createPasskeyRejectedError();
    }
    const verified = await verifyAssertion(
      this.relyingParty,
      assertion,
      credential,
    );
    const isRedeemed =
      verified &&
      (await this.challenges.redeemChallenge(
        this.database,
        verified.challenge,
        CHALLENGE_PURPOSE,
      ));
    if (!isRedeemed) {
      throw createPasskeyRejectedError();
    }
    await updatePasskeyUsage(
      this.database,
      credential.credentialId,
      verified.signatureCount,
      this.clock.now(),
    );
    return credential.directoryId;
  }
}
