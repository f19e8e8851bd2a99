import { EqualityFilter, type Entry } from 'ldapts';
import type { DirectoryAccount } from './directory';
import type { LdapMapping } from './ldap-config';

/** Id attributes that hold bytes. Their directoryId is hexadecimal. */
export const BINARY_ATTRIBUTES = [
  'objectGUID',
  'objectSid',
  'mS-DS-ConsistencyGuid',
  'GUID',
];

const ACCOUNTDISABLE_FLAG = 0x2;
// A FILETIME counts 100 ns intervals since 1601.
const FILETIME_EPOCH_MS = Date.UTC(1601, 0, 1);
const FILETIME_TICKS_PER_MS = 10_000;
// Any other value is a lockout after failed passwords, which anyone can cause.
const ADMINISTRATIVE_LOCK_TIME = '000001010000Z';

type DisabledCheck = (value: string, now: Date) => boolean;

/** How each kind of server marks a disabled account, by attribute. */
const DISABLED_CHECKS: Record<string, DisabledCheck> = {
  // Active Directory
  // eslint-disable-next-line no-bitwise
  userAccountControl: flags => (Number(flags) & ACCOUNTDISABLE_FLAG) !== 0,
  accountExpires: (ticks, now) =>
    ticks !== '0' &&
    FILETIME_EPOCH_MS + Number(ticks) / FILETIME_TICKS_PER_MS <= now.getTime(),
  // 389 Directory Server and FreeIPA
  nsAccountLock: value => value.toLowerCase() === 'true',
  // OpenLDAP's password policy
  pwdAccountLockedTime: value => value === ADMINISTRATIVE_LOCK_TIME,
};

function isSameAttribute(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

function getFirstValue(entry: Entry, attribute: string): string | undefined {
  const name = Object.keys(entry).find(key => isSameAttribute(key, attribute));
  const value = name && [entry[name]].flat().at(0);
  const text = Buffer.isBuffer(value) ? value.toString('hex') : value?.trim();
  return text || undefined;
}

function getRequiredValue(entry: Entry, attribute: string): string {
  const value = getFirstValue(entry, attribute);
  if (!value) {
    throw new Error(`Entry ${entry.dn} has no readable attribute ${attribute}`);
  }
  return value;
}

export function listAccountAttributes(mapping: LdapMapping): string[] {
  return [
    mapping.idAttribute,
    mapping.nameAttribute,
    mapping.emailAttribute,
    mapping.mobileAttribute,
    ...Object.keys(DISABLED_CHECKS),
  ];
}

export function isDisabled(entry: Entry, now: Date): boolean {
  return Object.entries(DISABLED_CHECKS).some(([attribute, check]) => {
    const value = getFirstValue(entry, attribute);
    return value !== undefined && check(value, now);
  });
}

export function toAccount(
  entry: Entry,
  mapping: LdapMapping,
): DirectoryAccount {
  const email = getRequiredValue(entry, mapping.emailAttribute).toLowerCase();
  return {
    directoryId: getRequiredValue(entry, mapping.idAttribute),
    email,
    fullName: getFirstValue(entry, mapping.nameAttribute) ?? email,
    mobileNumber: getFirstValue(entry, mapping.mobileAttribute),
  };
}

export function createIdFilter(
  directoryId: string,
  { idAttribute }: LdapMapping,
): EqualityFilter {
  const isBinary = BINARY_ATTRIBUTES.some(name =>
    isSameAttribute(name, idAttribute),
  );
  return new EqualityFilter({
    attribute: idAttribute,
    value: isBinary ? Buffer.from(directoryId, 'hex') : directoryId,
  });
}
