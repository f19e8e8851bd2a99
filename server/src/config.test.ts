import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { createDevConfig } from '../../dev/server/devConfig';
import { ldapConfigSchema } from './adapters/ldap-config';
import { serverConfigSchema } from './config';
import { parseProductionConfig } from './production-config';

const EXAMPLE_TEXT = readFileSync('.env.example', 'utf8');

/** Parses .env.example with its blank secrets filled in. */
function parseExample(overrides = {}) {
  return parseProductionConfig({
    ...parseEnv(EXAMPLE_TEXT),
    APP_SECRET: randomBytes(32).toString('hex'),
    LDAP_BIND_PASSWORD: randomBytes(16).toString('hex'),
    ...overrides,
  });
}

it('reports every invalid setting at once', () => {
  const parseInvalidConfig = () =>
    parseProductionConfig({
      APP_SECRET: 'short',
      PORT: 'http',
      SMTP_URL: '',
      LDAP_URL: 'ldap://ldap.example.org',
    });

  expect(parseInvalidConfig).toThrow('DATABASE_URL: is required');
  expect(parseInvalidConfig).toThrow('SMTP_URL: is required');
  expect(parseInvalidConfig).toThrow('LDAP_URL: must start with ldaps://');
  expect(parseInvalidConfig).toThrow(
    'APP_SECRET: must have at least 32 characters',
  );
  expect(parseInvalidConfig).toThrow('PORT:');
});

it.each([
  ['APP_SECRET', 'ab'.repeat(32)],
  ['APP_SECRET', createDevConfig({}).APP_SECRET],
  ['PUBLIC_URL', 'http://wardtally.example.org'],
  ['PUBLIC_URL', 'http://localhost.example.org'],
  ['PUBLIC_URL', 'wardtally'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['LDAP_URL', 'ldap://ldap.example.org'],
  ['LDAP_STARTTLS', 'true'],
  ['LDAP_BIND_PASSWORD', ''],
  ['LDAP_CA_FILE', 'package.json'],
  ['LDAP_FILTER', '(Surgery)'],
  ['SMS_GATEWAY_ADDRESS', 'sms@example.org'],
  ['IOS_APP_IDS', 'org.wardtally.app'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('rejects %s=%s', (variable, value) => {
  expect(() => parseExample({ [variable]: value })).toThrow(`${variable}: `);
});

it.each([
  {},
  { LDAP_URL: 'ldap://ldap.example.org', LDAP_STARTTLS: 'true' },
  { LDAP_URL: 'ldap://127.0.0.1:3890', PUBLIC_URL: 'http://localhost:3000' },
])('accepts .env.example with %o', overrides => {
  expect(() => parseExample(overrides)).not.toThrow();
});

it('has every setting in .env.example', () => {
  const variables = Object.keys({
    ...serverConfigSchema.shape,
    ...ldapConfigSchema.shape,
  });

  const exampleVariables = EXAMPLE_TEXT.match(/(?<=^#?)[A-Z_]+(?==)/gm);

  expect(exampleVariables.sort()).toEqual(variables.sort());
});
