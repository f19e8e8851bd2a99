import { MINUTE_MS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/api-client';
import { NOW } from '../../../test/fake-clock';
import { addPasskey } from '../../../test/passkeys';
import { SoftwareAuthenticator } from '../../../test/software-authenticator';
import { setUpTestServer } from '../../../test/test-server';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN =
  'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';
const REJECTED = { status: 401, body: { code: 'passkey_rejected' } };

const server = setUpTestServer({
  IOS_APP_IDS: 'ABCDE12345.org.wardtally.app',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
});
let resident;
let authenticator;
let passkeyId;

beforeEach(async () => {
  resident = await server.createUser('gme');
  authenticator = new SoftwareAuthenticator();
  passkeyId = (await addPasskey(resident, authenticator)).body.id;
});

async function getAssertion() {
  const { body } = await server.anonymous.post('/api/auth/passkey-options');
  return authenticator.getAssertion(body);
}

async function signIn(overrides = {}, client = server.anonymous) {
  return client.post('/api/auth/sign-in', {
    email: resident.email,
    passkey: await getAssertion(),
    ...overrides,
  });
}

describe('a valid assertion', () => {
  it('starts a session and records the use', async () => {
    const { body } = await signIn();

    const api = createApiClient(server.app, body.accessToken);
    expect((await api.get('/api/passkeys')).body.items).toMatchObject([
      { id: passkeyId, lastUsedAt: NOW },
    ]);
  });

  it('identifies the user without an email', async () => {
    const { body } = await signIn({ email: undefined });

    expect(body.user.id).toBe(resident.id);
  });

  it('is accepted from the configured Android app', async () => {
    authenticator.origin = ANDROID_ORIGIN;

    expect((await signIn()).status).toBe(200);
  });

  it('is accepted by an instance that did not issue the challenge', async () => {
    const secondInstance = await server.createInstance();

    const { status } = await signIn({}, createApiClient(secondInstance));
    await secondInstance.close();

    expect(status).toBe(200);
  });

  it('does not admit a person who has left the directory', async () => {
    server.directory.accountsById.delete(resident.directoryId);

    expect((await signIn({ email: undefined })).status).toBe(404);
  });

  it('does not admit a deactivated user', async () => {
    await server.deactivateUser(resident);

    expect((await signIn()).body.code).toBe('not_enrolled');
  });
});

describe('an assertion is rejected', () => {
  it('when it is replayed', async () => {
    const passkey = await getAssertion();

    const responses = await Promise.all(
      [1, 2, 3].map(() => signIn({ passkey })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  it("with another account's email", async () => {
    const { email } = await server.createUser('coordinator');

    expect(await signIn({ email })).toMatchObject(REJECTED);
  });

  it('when another key signed it', async () => {
    const { credentialId } = authenticator;
    authenticator = Object.assign(new SoftwareAuthenticator(), {
      credentialId,
    });

    expect(await signIn()).toMatchObject(REJECTED);
  });

  it('when the server did not issue its challenge', async () => {
    const passkey = authenticator.getAssertion({
      rpId: 'localhost',
      challenge: 'AAAA',
    });

    expect(await signIn({ passkey })).toMatchObject(REJECTED);
  });

  it('after 5 minutes', async () => {
    const passkey = await getAssertion();
    server.clock.advanceBy(5 * MINUTE_MS);

    expect(await signIn({ passkey })).toMatchObject(REJECTED);
  });

  it('after the passkey is removed', async () => {
    await resident.api.delete(`/api/passkeys/${passkeyId}`);

    expect(await signIn()).toMatchObject(REJECTED);
  });

  it.each([
    { origin: 'https://other.example.org' },
    { origin: 'android:apk-key-hash:AAAA' },
    { verifiesUser: false },
  ])('from an authenticator with %o', async properties => {
    Object.assign(authenticator, properties);

    expect(await signIn()).toMatchObject(REJECTED);
  });

  it.each(['clientDataJSON', 'authenticatorData', 'signature'])(
    'with a malformed %s',
    async field => {
      const passkey = await getAssertion();
      passkey.response[field] = 'AAAA';

      expect(await signIn({ passkey })).toMatchObject(REJECTED);
    },
  );
});

describe('association files', () => {
  it('name the iOS app', async () => {
    const { body } = await server.anonymous.get(
      '/.well-known/apple-app-site-association',
    );

    expect(body.webcredentials.apps).toEqual(['ABCDE12345.org.wardtally.app']);
  });

  it('name the Android app and its certificate', async () => {
    const { body } = await server.anonymous.get('/.well-known/assetlinks.json');

    expect(body).toMatchObject([
      {
        relation: expect.arrayContaining([
          'delegate_permission/common.get_login_creds',
        ]),
        target: {
          package_name: 'org.wardtally.app',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});
