import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/test-server';

async function createResident(server, mobileNumber) {
  const resident = await server.createUser('gme');
  server.directory.addAccount({ ...resident, mobileNumber });
  return resident;
}

function requestPasscode(server, { email }, channel = 'sms') {
  return server.anonymous.post('/api/auth/passcodes', { email, channel });
}

async function listChannels(server) {
  const { body } = await server.anonymous.get('/api/auth/methods');
  return body.passcodeChannels;
}

describe('with a gateway', () => {
  const server = setUpTestServer({
    SMS_GATEWAY_ADDRESS: '{number}@sms.example.org',
  });

  it('offers SMS', async () => {
    expect(await listChannels(server)).toEqual(['email', 'sms']);
  });

  it.each([
    ['+1 (202) 555-0100', '12025550100'],
    ['202.555.0101', '2025550101'],
    ['+44 (0)7700 900123', '447700900123'],
  ])('sends a working passcode to %s', async (mobileNumber, expectedDigits) => {
    const resident = await createResident(server, mobileNumber);

    await requestPasscode(server, resident);

    const { status } = await server.anonymous.post('/api/auth/sign-in', {
      email: resident.email,
      passcode: server.mailbox.getLatestPasscode(
        `${expectedDigits}@sms.example.org`,
      ),
    });
    expect(status).toBe(200);
  });

  it.each([undefined, 'none', '202 555 0100 x12'])(
    'refers a person whose mobile number is %s to email',
    async mobileNumber => {
      const resident = await createResident(server, mobileNumber);

      expect(await requestPasscode(server, resident)).toMatchObject({
        status: 422,
        body: { code: 'no_mobile_number' },
      });
    },
  );

  it('shares the limit of 5 sends with email', async () => {
    const resident = await createResident(server, '202 555 0102');
    for (let send = 0; send < 5; send += 1) {
      await requestPasscode(server, resident, 'email');
    }

    expect((await requestPasscode(server, resident)).status).toBe(429);
  });
});

describe('without a gateway', () => {
  const server = setUpTestServer();

  it('offers only email', async () => {
    expect(await listChannels(server)).toEqual(['email']);
  });

  it('rejects a request for SMS', async () => {
    const resident = await createResident(server, '202 555 0100');

    const { body } = await requestPasscode(server, resident);

    expect(body.code).toBe('sms_not_configured');
  });
});
