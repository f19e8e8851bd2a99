import { MINUTE_MS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let resident;

beforeEach(async () => {
  resident = await server.createUser('gme');
});

function requestPasscode(email, client = server.anonymous) {
  return client.post('/api/auth/passcodes', { email });
}

async function receivePasscode(email) {
  await requestPasscode(email);
  return server.mailbox.getLatestPasscode(email);
}

function signIn(email, passcode) {
  return server.anonymous.post('/api/auth/sign-in', { email, passcode });
}

async function failSignIn(email, passcode, attemptCount) {
  const wrongPasscode = passcode === '00000000' ? '11111111' : '00000000';
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    expect((await signIn(email, wrongPasscode)).status).toBe(401);
  }
}

describe('passcode sign-in', () => {
  it('returns working tokens and the user', async () => {
    const { body } = await signIn(
      resident.email,
      await receivePasscode(resident.email),
    );

    expect(body.user).toMatchObject({
      id: resident.id,
      role: 'gme',
      programId: server.program.id,
      homeDepartmentId: resident.homeDepartmentId,
    });
    const api = createApiClient(server.app, body.accessToken);
    expect((await api.get('/api/catalog')).status).toBe(200);
  });

  it('ignores case and surrounding spaces in the email', async () => {
    await requestPasscode(` ${resident.email.toUpperCase()} `);

    expect(server.mailbox.listMessages(resident.email)).toHaveLength(1);
  });

  it('identifies a person by directory id after their email changes', async () => {
    const email = 'renamed@example.org';
    server.directory.accountsById.get(resident.directoryId).email = email;

    const { body } = await signIn(email, await receivePasscode(email));

    expect(body.user).toMatchObject({ id: resident.id, email });
  });

  it('answers an unknown account with 404', async () => {
    expect(await requestPasscode('unknown@example.org')).toMatchObject({
      status: 404,
      body: { message: 'No account on the institution system' },
    });
  });

  it('refers a person without a program to their coordinator', async () => {
    server.directory.addAccount({
      email: 'new@example.org',
      fullName: 'New Hire',
    });

    const { status, body } = await requestPasscode('new@example.org');

    expect(status).toBe(403);
    expect(body.message).toContain('coordinator');
  });

  it.each(['directory', 'mailbox'])(
    'answers 503 while the %s is down',
    async dependency => {
      server[dependency].isAvailable = false;

      expect((await requestPasscode(resident.email)).status).toBe(503);
    },
  );

  it('accepts a passcode once', async () => {
    const passcode = await receivePasscode(resident.email);

    const responses = await Promise.all(
      [1, 2, 3].map(() => signIn(resident.email, passcode)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  it('rejects a passcode after 10 minutes', async () => {
    const passcode = await receivePasscode(resident.email);
    server.clock.advanceBy(10 * MINUTE_MS);

    expect((await signIn(resident.email, passcode)).body.code).toBe(
      'passcode_expired',
    );
  });

  it('does not store the passcode', async () => {
    const passcode = await receivePasscode(resident.email);

    const rows = await server.database
      .selectFrom('passcodes')
      .selectAll()
      .execute();

    expect(JSON.stringify(rows)).not.toContain(passcode);
  });
});

describe('limits', () => {
  it('accepts the right passcode on the fifth try', async () => {
    const passcode = await receivePasscode(resident.email);
    await failSignIn(resident.email, passcode, 4);

    expect((await signIn(resident.email, passcode)).status).toBe(200);
  });

  it('rejects the sixth try even when it is right', async () => {
    const passcode = await receivePasscode(resident.email);
    await failSignIn(resident.email, passcode, 5);

    expect((await signIn(resident.email, passcode)).status).toBe(401);
  });

  it('allows 5 sends an hour across server instances', async () => {
    const secondInstance = await server.createInstance();
    for (let send = 0; send < 5; send += 1) {
      await requestPasscode(resident.email);
    }

    const response = await requestPasscode(
      resident.email,
      createApiClient(secondInstance),
    );
    await secondInstance.close();

    expect(response.status).toBe(429);
    expect(server.mailbox.listMessages(resident.email)).toHaveLength(5);
  });

  it('does not count sends that failed', async () => {
    server.mailbox.isAvailable = false;
    for (let send = 0; send < 5; send += 1) {
      await requestPasscode(resident.email);
    }
    server.mailbox.isAvailable = true;

    expect((await requestPasscode(resident.email)).status).toBe(200);
  });

  it('blocks sign-in after 10 failures without ending existing sessions', async () => {
    await failSignIn(resident.email, await receivePasscode(resident.email), 5);
    await failSignIn(resident.email, await receivePasscode(resident.email), 5);

    const response = await signIn(
      resident.email,
      await receivePasscode(resident.email),
    );

    expect(response.status).toBe(429);
    expect((await resident.api.get('/api/catalog')).status).toBe(200);
  });

  it('lets 150 people sign in from one address, each after a typo', async () => {
    const statuses = [];
    for (let batch = 0; batch < 10; batch += 1) {
      await Promise.all(
        Array.from({ length: 15 }, async () => {
          const { email } = await server.createUser('gme');
          const passcode = await receivePasscode(email);
          await failSignIn(email, passcode, 1);
          statuses.push((await signIn(email, passcode)).status);
        }),
      );
    }

    expect(statuses).toEqual(Array(150).fill(200));
  });

  it('blocks only the address that has 1,000 failures', async () => {
    const client = createApiClient(server.app, undefined, '127.0.0.2');
    for (let failure = 0; failure < 1000; failure += 1) {
      await requestPasscode('unknown@example.org', client);
    }

    expect((await requestPasscode(resident.email, client)).status).toBe(429);
    expect((await requestPasscode(resident.email)).status).toBe(200);
  });
});
