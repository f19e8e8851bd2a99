import { FAKE_USERS } from '../../dev/fakeApi/fakeData';

/** A phone that holds a passkey of the sample resident. */
export function createTestPasskeyServices() {
  const { id } = FAKE_USERS.find(user => user.role === 'gme');
  return {
    deviceName: 'Test phone',
    passkeyAuthenticator: {
      isSupported: jest.fn(() => true),
      createPasskey: jest.fn(async () => ({ id, response: {} })),
      getAssertion: jest.fn(async () => ({ id, response: {} })),
    },
  };
}
