import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { FilterParser } from 'ldapts';
import { z } from 'zod';

const SERVER_TYPE_DEFAULTS = {
  ldap: {
    filter: '(objectClass=person)',
    idAttribute: 'entryUUID',
    nameAttribute: 'cn',
  },
  active_directory: {
    filter: '(&(objectCategory=person)(objectClass=user))',
    idAttribute: 'objectGUID',
    nameAttribute: 'displayName',
  },
};

function isLdapFilter(text: string): boolean {
  try {
    FilterParser.parseString(text);
    return true;
  } catch {
    return false;
  }
}

function isCertificateFile(path: string): boolean {
  try {
    return Boolean(new X509Certificate(readFileSync(path, 'utf8')));
  } catch {
    return false;
  }
}

const attributeNameSchema = z
  .string()
  .regex(/^[a-z][a-z\d-]*$/i, 'must be the name of one LDAP attribute');

export const ldapConfigSchema = z.object({
  LDAP_URL: z.url({ protocol: /^ldaps?$/ }),
  LDAP_STARTTLS: z.stringbool().default(false),
  LDAP_CA_FILE: z
    .string()
    .refine(isCertificateFile, 'must be a readable PEM certificate file')
    .optional(),
  LDAP_BIND_DN: z.string(),
  LDAP_BIND_PASSWORD: z.string(),
  LDAP_BASE_DN: z.string(),
  LDAP_SERVER_TYPE: z.enum(['ldap', 'active_directory']).default('ldap'),
  LDAP_FILTER: z
    .string()
    .refine(isLdapFilter, 'must be an LDAP filter, such as (ou=Surgery)')
    .optional(),
  LDAP_ID_ATTRIBUTE: attributeNameSchema.optional(),
  LDAP_NAME_ATTRIBUTE: attributeNameSchema.optional(),
  LDAP_EMAIL_ATTRIBUTE: attributeNameSchema.default('mail'),
  LDAP_MOBILE_ATTRIBUTE: attributeNameSchema.default('mobile'),
});
export type LdapConfig = z.infer<typeof ldapConfigSchema>;

/** Which entries are accounts, and which attributes hold their fields. */
export interface LdapMapping {
  filter: string;
  idAttribute: string;
  nameAttribute: string;
  emailAttribute: string;
  mobileAttribute: string;
}

export function getLdapMapping(config: LdapConfig): LdapMapping {
  const defaults = SERVER_TYPE_DEFAULTS[config.LDAP_SERVER_TYPE];
  return {
    filter: config.LDAP_FILTER ?? defaults.filter,
    idAttribute: config.LDAP_ID_ATTRIBUTE ?? defaults.idAttribute,
    nameAttribute: config.LDAP_NAME_ATTRIBUTE ?? defaults.nameAttribute,
    emailAttribute: config.LDAP_EMAIL_ATTRIBUTE,
    mobileAttribute: config.LDAP_MOBILE_ATTRIBUTE,
  };
}
