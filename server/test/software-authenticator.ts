import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';
import type {
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@wardtally/domain';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

type CborValue = Parameters<typeof isoCBOR.encode>[0];

interface EncodedCredential {
  id: string;
  rawId: string;
  type: 'public-key';
  response: Record<string, string>;
}

/** One ES256 passkey. Like a synced one on a phone, its counter stays at 0. */
export class SoftwareAuthenticator {
  origin = 'https://localhost';
  verifiesUser = true;
  credentialId = randomBytes(16);

  private keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  createPasskey({ rp, challenge }: PasskeyCreationOptions): EncodedCredential {
    const aaguid = Buffer.alloc(16);
    const authenticatorData = Buffer.concat([
      this.buildAuthenticatorData(rp.id, HAS_CREDENTIAL),
      aaguid,
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      this.encodePublicKey(),
    ]);
    const attestationObject = isoCBOR.encode(
      new Map<string, CborValue>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(authenticatorData)],
      ]),
    );
    return this.buildCredential({
      clientDataJSON: this.buildClientData('webauthn.create', challenge),
      attestationObject,
    });
  }

  getAssertion({ rpId, challenge }: PasskeyRequestOptions): EncodedCredential {
    const authenticatorData = this.buildAuthenticatorData(rpId);
    const clientDataJSON = this.buildClientData('webauthn.get', challenge);
    const signedData = Buffer.concat([
      authenticatorData,
      hash('sha256', clientDataJSON, 'buffer'),
    ]);
    return this.buildCredential({
      clientDataJSON,
      authenticatorData,
      signature: sign('sha256', signedData, this.keyPair.privateKey),
    });
  }

  private buildAuthenticatorData(rpId: string, extraFlags = 0): Buffer {
    const flags =
      USER_PRESENT + (this.verifiesUser ? USER_VERIFIED : 0) + extraFlags;
    const signatureCounter = Buffer.alloc(4);
    return Buffer.concat([
      hash('sha256', rpId, 'buffer'),
      Buffer.from([flags]),
      signatureCounter,
    ]);
  }

  private buildClientData(type: string, challenge: string): Buffer {
    return Buffer.from(
      JSON.stringify({ type, challenge, origin: this.origin }),
    );
  }

  private buildCredential(
    responseBytes: Record<string, Uint8Array>,
  ): EncodedCredential {
    const id = this.credentialId.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(responseBytes).map(([name, bytes]) => [
        name,
        Buffer.from(bytes).toString('base64url'),
      ]),
    );
    return { id, rawId: id, type: 'public-key', response };
  }

  private encodePublicKey(): Uint8Array {
    const { x = '', y = '' } = this.keyPair.publicKey.export({ format: 'jwk' });
    return isoCBOR.encode(
      new Map<number, CborValue>([
        [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
        [cose.COSEKEYS.alg, cose.COSEALG.ES256],
        [cose.COSEKEYS.crv, cose.COSECRV.P256],
        [cose.COSEKEYS.x, new Uint8Array(Buffer.from(x, 'base64url'))],
        [cose.COSEKEYS.y, new Uint8Array(Buffer.from(y, 'base64url'))],
      ]),
    );
  }
}
