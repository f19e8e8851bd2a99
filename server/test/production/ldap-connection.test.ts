import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DirectoryUnavailableError } from '../../src/adapters/directory';
import { setUpSlapd } from './support/test-slapd';

const slapd = setUpSlapd();
const misnamedSlapd = setUpSlapd('DNS:localhost');

describe.each([
  ['LDAPS', ({ ldapsUrl }) => ({ LDAP_URL: ldapsUrl })],
  ['StartTLS', ({ ldapUrl }) => ({ LDAP_URL: ldapUrl, LDAP_STARTTLS: 'true' })],
])('%s', (_protocol, getTlsSettings) => {
  it('trusts the certificate in LDAP_CA_FILE', async () => {
    const { email } = await slapd.addPerson();

    const directory = slapd.createAdapter(getTlsSettings(slapd));

    expect(await directory.findByEmail(email)).toMatchObject({ email });
  });

  it('rejects an untrusted certificate', async () => {
    const directory = slapd.createAdapter({
      ...getTlsSettings(slapd),
      LDAP_CA_FILE: undefined,
    });

    await expect(directory.verifyConnection()).rejects.toMatchObject({
      cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
    });
  });

  it('rejects a certificate for another host name', async () => {
    const directory = misnamedSlapd.createAdapter(
      getTlsSettings(misnamedSlapd),
    );

    await expect(directory.verifyConnection()).rejects.toMatchObject({
      cause: { code: 'ERR_TLS_CERT_ALTNAME_INVALID' },
    });
  });
});

describe('an outage, not an absent account, is reported', () => {
  it.each([
    { LDAP_BIND_PASSWORD: 'incorrect' },
    { LDAP_BASE_DN: 'ou=missing,dc=example,dc=org' },
    { LDAP_BASE_DN: 'ou=restricted,dc=example,dc=org' },
  ])('with %o', async settings => {
    const lookup = slapd
      .createAdapter(settings)
      .findByEmail('restricted@example.org');

    await expect(lookup).rejects.toThrow(DirectoryUnavailableError);
  });

  it('when the server accepts the connection and never responds', async () => {
    const silentServer = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => silentServer.close());
    await once(silentServer, 'listening');

    const lookup = slapd
      .createAdapter({
        LDAP_URL: `ldap://127.0.0.1:${silentServer.address().port}`,
      })
      .findByEmail('lockout@example.org');

    await expect(lookup).rejects.toThrow(DirectoryUnavailableError);
  });
});
