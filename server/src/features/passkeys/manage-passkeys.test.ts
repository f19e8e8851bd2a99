import { beforeEach, describe, expect, it } from 'vitest';
import {
  addPasskey,
  createAttestation,
  postAttestation,
} from '../../../test/passkeys';
import { SoftwareAuthenticator } from '../../../test/software-authenticator';
import { NOW } from '../../../test/fake-clock';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const INVALID = { status: 422, body: { code: 'passkey_invalid' } };
let resident;
let authenticator;

beforeEach(async () => {
  resident = await server.createUser('gme');
  authenticator = new SoftwareAuthenticator();
});

async function listPasskeys(user) {
  return (await user.api.get('/api/passkeys')).body.items;
}

async function receiveSubjects(user) {
  return (await server.receiveMail(user)).map(({ subject }) => subject);
}

describe('adding a passkey', () => {
  it('lists it for its owner alone', async () => {
    const { body } = await addPasskey(resident);

    expect(await listPasskeys(resident)).toEqual([
      { id: body.id, deviceName: 'iPhone', createdAt: NOW, lastUsedAt: null },
    ]);
    expect(await listPasskeys(await server.createUser('gme'))).toEqual([]);
  });

  it('sends a notice by mail', async () => {
    await addPasskey(resident);

    expect(await receiveSubjects(resident)).toEqual([
      'A Wardtally passkey was added',
    ]);
  });

  it('tells the phone which credentials the account already has', async () => {
    await addPasskey(resident, authenticator);

    const { body } = await resident.api.post('/api/passkeys/options');

    expect(body.excludeCredentials).toMatchObject([
      { id: authenticator.credentialId.toString('base64url') },
    ]);
  });

  it('rejects a challenge issued to another user', async () => {
    const otherUser = await server.createUser('gme');
    const attestation = await createAttestation(otherUser, authenticator);

    expect(await postAttestation(resident, attestation)).toMatchObject(INVALID);
  });

  it('rejects a replayed attestation after the passkey is removed', async () => {
    const attestation = await createAttestation(resident, authenticator);
    const { body } = await postAttestation(resident, attestation);
    await resident.api.delete(`/api/passkeys/${body.id}`);

    expect(await postAttestation(resident, attestation)).toMatchObject(INVALID);
  });

  it('rejects a credential id that another user has', async () => {
    await addPasskey(await server.createUser('gme'), authenticator);

    expect((await addPasskey(resident, authenticator)).status).toBe(409);
  });

  it.each([{ origin: 'https://other.example.org' }, { verifiesUser: false }])(
    'rejects an authenticator with %o',
    async properties => {
      Object.assign(authenticator, properties);

      expect(await addPasskey(resident, authenticator)).toMatchObject(INVALID);
    },
  );

  it.each(['clientDataJSON', 'attestationObject'])(
    'rejects a malformed %s',
    async field => {
      const attestation = await createAttestation(resident, authenticator);
      attestation.response[field] = 'AAAA';

      expect(await postAttestation(resident, attestation)).toMatchObject(
        INVALID,
      );
    },
  );

  it('rejects an eleventh passkey', async () => {
    const attestation = await createAttestation(resident, authenticator);
    for (let count = 0; count < 10; count += 1) {
      await addPasskey(resident);
    }

    const { body } = await postAttestation(resident, attestation);

    expect(body.code).toBe('too_many_passkeys');
  });
});

describe('removing a passkey', () => {
  let passkey;

  beforeEach(async () => {
    passkey = (await addPasskey(resident)).body;
  });

  it('sends a notice by mail', async () => {
    await resident.api.delete(`/api/passkeys/${passkey.id}`);

    expect(await receiveSubjects(resident)).toContain(
      'A Wardtally passkey was removed',
    );
  });

  it('is audited, like adding it', async () => {
    await resident.api.delete(`/api/passkeys/${passkey.id}`);

    expect(await server.listAuditEvents(passkey.id)).toMatchObject([
      { action: 'passkey.add' },
      { action: 'passkey.remove' },
    ]);
  });

  it('answers 404 to another user', async () => {
    const { api } = await server.createUser('coordinator');

    expect((await api.delete(`/api/passkeys/${passkey.id}`)).status).toBe(404);
    expect(await listPasskeys(resident)).toHaveLength(1);
  });
});
