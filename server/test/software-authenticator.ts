import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

/** One ES256 passkey. Like a synced one on a phone, its counter stays at 0. */
export class SoftwareAuthenticator {
  origin = 'https://localhost';
  verifiesUser = true;
  credentialId = randomBytes(16);

  private keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  createPasskey({ rp, challenge }) {
    const aaguid = Buffer.alloc(16);
    const authenticatorData = Buffer.concat([
      this.buildAuthenticatorData(rp.id, HAS_CREDENTIAL),
      aaguid,
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      this.encodePublicKey(),
    ]);
    const attestationObject = isoCBOR.encode(
      new Map([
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

  getAssertion({ rpId, challenge }) {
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

  private buildAuthenticatorData(rpId, extraFlags = 0) {
    const flags =
      USER_PRESENT + (this.verifiesUser ? USER_VERIFIED : 0) + extraFlags;
    const signatureCounter = Buffer.alloc(4);
    return Buffer.concat([
      hash('sha256', rpId, 'buffer'),
      Buffer.from([flags]),
      signatureCounter,
    ]);
  }

  private buildClientData(type, challenge) {
    return Buffer.from(
      JSON.stringify({ type, challenge, origin: this.origin }),
    );
  }

  private buildCredential(responseBytes) {
    const id = this.credentialId.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(responseBytes).map(([name, bytes]) => [
        name,
        Buffer.from(bytes).toString('base64url'),
      ]),
    );
    return { id, rawId: id, type: 'public-key', response };
  }

  private encodePublicKey() {
    const { x, y } = this.keyPair.publicKey.export({ format: 'jwk' });
    return isoCBOR.encode(
      new Map([
        [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
        [cose.COSEKEYS.alg, cose.COSEALG.ES256],
        [cose.COSEKEYS.crv, cose.COSECRV.P256],
        [cose.COSEKEYS.x, new Uint8Array(Buffer.from(x, 'base64url'))],
        [cose.COSEKEYS.y, new Uint8Array(Buffer.from(y, 'base64url'))],
      ]),
    );
  }
}

export async function createAttestation(user, authenticator) {
  const { body: options } = await user.api.post('/api/passkeys/options');
  return authenticator.createPasskey(options);
}

export function postAttestation(user, attestation) {
  return user.api.post('/api/passkeys', { deviceName: 'iPhone', attestation });
}

export async function addPasskey(
  user,
  authenticator = new SoftwareAuthenticator(),
) {
  return postAttestation(user, await createAttestation(user, authenticator));
}
