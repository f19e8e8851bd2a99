import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DirectoryUnavailableError } from '../../src/adapters/directory';
import { setUpSlapd } from './support/test-slapd';

const slapd = setUpSlapd();

describe('an LDAP directory', () => {
  it('finds an account by email, ignoring case', async () => {
    await slapd.addPerson({
      mail: 'Thanh@Example.org',
      mobile: '202 555 0100',
    });

    const account = await slapd
      .createAdapter()
      .findByEmail('thanh@example.org');

    expect(account).toEqual({
      directoryId: expect.stringMatching(/^[\da-f-]{36}$/),
      email: 'thanh@example.org',
      fullName: 'Thanh Nguyễn',
      mobileNumber: '202 555 0100',
    });
  });

  it('finds an account by id after its entry is renamed', async () => {
    const directory = slapd.createAdapter();
    const { dn, email } = await slapd.addPerson();
    const account = await directory.findByEmail(email);

    await slapd.runAsAdmin(client => client.modifyDN(dn, 'uid=renamed'));

    expect(await directory.findById(account.directoryId)).toEqual(account);
  });

  it('answers several emails in order', async () => {
    const { email } = await slapd.addPerson();

    const accounts = await slapd
      .createAdapter()
      .findByEmails(['unknown@example.org', email]);

    expect(accounts).toEqual([undefined, expect.objectContaining({ email })]);
  });

  it.each(['*', 'lockout*', 'lockout@example.org)(objectClass=*'])(
    'matches nobody for the email %s',
    async email => {
      // With one account in scope, a wildcard would have an unambiguous match.
      const directory = slapd.createAdapter({ LDAP_FILTER: '(uid=lockout)' });

      expect(await directory.findByEmail(email)).toBeUndefined();
    },
  );

  it('matches nobody for an email that two accounts share', async () => {
    const { email } = await slapd.addPerson();
    await slapd.addPerson({ mail: email });

    expect(await slapd.createAdapter().findByEmail(email)).toBeUndefined();
  });

  it('ignores a disabled account that has the same email', async () => {
    const { email } = await slapd.addPerson({ nsAccountLock: 'TRUE' });
    await slapd.addPerson({ mail: email, cn: 'Ada Moss' });

    const account = await slapd.createAdapter().findByEmail(email);

    expect(account.fullName).toBe('Ada Moss');
  });

  it.each([
    ['locked@example.org', false],
    ['lockout@example.org', true],
  ])('reads the password policy lock of %s', async (email, isFound) => {
    const account = await slapd.createAdapter().findByEmail(email);

    expect(account !== undefined).toBe(isFound);
  });

  it('omits an account outside LDAP_FILTER', async () => {
    await slapd.addPerson({ ou: 'Surgery' });
    const { email } = await slapd.addPerson({ ou: 'Catering' });

    const directory = slapd.createAdapter({ LDAP_FILTER: '(ou=Surgery)' });

    expect(await directory.findByEmail(email)).toBeUndefined();
  });

  it('reads the configured attributes, ignoring the case of their names', async () => {
    await slapd.addPerson({
      employeeNumber: 'E-1042',
      description: 'ada@example.org',
      displayName: 'Ada Moss',
      pager: '202 555 0101',
    });
    const directory = slapd.createAdapter({
      LDAP_ID_ATTRIBUTE: 'employeenumber',
      LDAP_EMAIL_ATTRIBUTE: 'description',
      LDAP_NAME_ATTRIBUTE: 'DISPLAYNAME',
      LDAP_MOBILE_ATTRIBUTE: 'pager',
    });

    expect(await directory.findByEmail('ada@example.org')).toEqual({
      directoryId: 'E-1042',
      email: 'ada@example.org',
      fullName: 'Ada Moss',
      mobileNumber: '202 555 0101',
    });
  });

  it('fails for an entry without the id attribute', async () => {
    const { email } = await slapd.addPerson();
    const directory = slapd.createAdapter({
      LDAP_ID_ATTRIBUTE: 'employeeNumber',
    });

    await expect(directory.findByEmail(email)).rejects.toThrow(
      DirectoryUnavailableError,
    );
  });
});

describe("Active Directory's attributes", () => {
  const SETTINGS = { LDAP_SERVER_TYPE: 'active_directory' };
  const FILETIME_2026 = '134116992000000000';
  const FILETIME_2028 = '134747712000000000';

  function addUser(overrides = {}) {
    return slapd.addPerson({
      objectClass: ['inetOrgPerson', 'user'],
      objectCategory: 'person',
      objectGUID: randomBytes(16),
      displayName: 'Ada Moss',
      userAccountControl: '512',
      ...overrides,
    });
  }

  it.each([
    ['is not valid UTF-8', 'ff00282a295cfe80c3a9010203040506'],
    ['is valid UTF-8', '30313233343536373839616263646566'],
  ])('identify a user whose objectGUID %s', async (_case, directoryId) => {
    const { email } = await addUser({
      objectGUID: Buffer.from(directoryId, 'hex'),
    });

    const account = await slapd.createAdapter(SETTINGS).findById(directoryId);

    expect(account).toEqual({ directoryId, email, fullName: 'Ada Moss' });
  });

  it.each([
    [{ userAccountControl: '66048' }, true],
    [{ userAccountControl: '514' }, false],
    [{ userAccountControl: '66050' }, false],
    [{ accountExpires: '0' }, true],
    [{ accountExpires: '9223372036854775807' }, true],
    [{ accountExpires: FILETIME_2028 }, true],
    [{ accountExpires: FILETIME_2026 }, false],
    [{ objectCategory: 'computer' }, false],
  ])('with %o, the user is found: %s', async (attributes, isFound) => {
    await addUser();
    const { email } = await addUser(attributes);

    const account = await slapd.createAdapter(SETTINGS).findByEmail(email);

    expect(account !== undefined).toBe(isFound);
  });
});
