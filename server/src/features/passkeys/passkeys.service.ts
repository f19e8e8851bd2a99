import { Inject, Injectable } from '@nestjs/common';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import {
  ApiError,
  createDuplicateIdError,
  createNotFoundError,
  ROLES,
  type AddPasskeyRequest,
  type Page,
  type Passkey,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
} from '@wardtally/domain';
import { Database, type Queryable } from '../../db/database';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { getMember } from '../members/members.queries';
import { ChallengeService } from './challenge.service';
import { buildPasskeyMail } from './passkey-mail';
import {
  deletePasskey,
  insertPasskey,
  listCredentialIds,
  listPasskeys,
} from './passkeys.queries';
import { RELYING_PARTY, type RelyingParty } from './relying-party';
import { buildCreationOptions, verifyAttestation } from './webauthn';

const MAX_PASSKEYS_PER_USER = 10;

function assertBelowLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEYS_PER_USER) {
    throw new ApiError(
      409,
      'too_many_passkeys',
      `You can have ${MAX_PASSKEYS_PER_USER} passkeys. Remove one first.`,
    );
  }
}

function getChallengePurpose(userId: string): string {
  return `register:${userId}`;
}

/** A signed-in user's management of their own passkeys. */
@Injectable()
export class PasskeysService {
  constructor(
    @Inject(RELYING_PARTY) private readonly relyingParty: RelyingParty,
    private readonly database: Database,
    private readonly writes: WriteService,
    private readonly challenges: ChallengeService,
  ) {}

  async listPasskeys({ user }: RequestContext): Promise<Page<Passkey>> {
    const items = await listPasskeys(this.database, user.id);
    return { items, nextCursor: null };
  }

  async startRegistration({
    user,
  }: RequestContext): Promise<PasskeyCreationOptions> {
    const credentialIds = await listCredentialIds(this.database, user.id);
    assertBelowLimit(credentialIds.length);
    return buildCreationOptions(
      this.relyingParty,
      await this.challenges.issueChallenge(getChallengePurpose(user.id)),
      await getMember(this.database, user.programId, user.id, ROLES),
      credentialIds,
    );
  }

  addPasskey(
    context: RequestContext,
    { deviceName, attestation }: AddPasskeyRequest,
  ): Promise<Passkey> {
    const userId = context.user.id;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      assertBelowLimit((await listCredentialIds(transaction, userId)).length);
      const credential = await this.redeemAttestation(
        transaction,
        userId,
        attestation,
      );
      const passkey = await insertPasskey(transaction, {
        userId,
        deviceName,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey),
        signatureCount: credential.counter,
        createdAt: context.now.toISOString(),
      });
      if (!passkey) {
        throw createDuplicateIdError('passkey');
      }
      write.recordChange({
        action: 'passkey.add',
        recordId: passkey.id,
        ownerId: userId,
        fields: ['deviceName'],
        after: passkey,
      });
      write.enqueueMail(buildPasskeyMail(userId, passkey, 'added'));
      return passkey;
    });
  }

  removePasskey(context: RequestContext, passkeyId: string): Promise<Passkey> {
    const userId = context.user.id;
    return this.writes.runWrite(context, async write => {
      const passkey = await deletePasskey(write.transaction, userId, passkeyId);
      if (!passkey) {
        throw createNotFoundError('passkey');
      }
      write.recordChange({
        action: 'passkey.remove',
        recordId: passkey.id,
        ownerId: userId,
        fields: ['deviceName'],
        before: passkey,
      });
      write.enqueueMail(buildPasskeyMail(userId, passkey, 'removed'));
      return passkey;
    });
  }

  private async redeemAttestation(
    transaction: Queryable,
    userId: string,
    attestation: PasskeyAttestation,
  ): Promise<WebAuthnCredential> {
    const verified = await verifyAttestation(this.relyingParty, attestation);
    const isRedeemed =
      verified &&
      (await this.challenges.redeemChallenge(
        transaction,
        verified.challenge,
        getChallengePurpose(userId),
      ));
    if (!isRedeemed) {
      throw new ApiError(
        422,
        'passkey_invalid',
        'That passkey could not be added. Try again.',
      );
    }
    return verified.credential;
  }
}
