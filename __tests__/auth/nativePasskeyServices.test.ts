import { NativeModules, Platform } from 'react-native';

const REQUEST_OPTIONS = { challenge: 'AAAA', rpId: 'wardtally.example.org' };

// Only the native module is replaced; react-native-passkey's JavaScript runs.
NativeModules.Passkey = { get: jest.fn() };
const {
  nativePasskeyServices: { passkeyAuthenticator },
} = require('../../src/services/device/native/nativePasskeyServices');

beforeAll(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');
});

it('resolves to the assertion of the system', async () => {
  NativeModules.Passkey.get.mockResolvedValue('{"id":"AQID"}');

  expect(await passkeyAuthenticator.getAssertion(REQUEST_OPTIONS)).toEqual({
    id: 'AQID',
  });
});

it('resolves to null when the user cancels', async () => {
  NativeModules.Passkey.get.mockRejectedValue({ code: 'UserCancelled' });

  expect(await passkeyAuthenticator.getAssertion(REQUEST_OPTIONS)).toBeNull();
});

it.each([
  ['NoCredentials', 'passkey_not_found'],
  ['BadConfiguration', 'passkey_unavailable'],
])('reports %s as %s', async (nativeCode, expectedCode) => {
  NativeModules.Passkey.get.mockRejectedValue({ code: nativeCode });

  await expect(
    passkeyAuthenticator.getAssertion(REQUEST_OPTIONS),
  ).rejects.toMatchObject({ code: expectedCode });
});
