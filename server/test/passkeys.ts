import { SoftwareAuthenticator } from './software-authenticator';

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
