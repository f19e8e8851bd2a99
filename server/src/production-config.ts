import type { z } from 'zod';
import { ldapConfigSchema } from './adapters/ldap-config';
import { parseConfig, serverConfigSchema } from './config';

const MIN_DISTINCT_SECRET_CHARACTERS = 8;
const PLACEHOLDER_WORDS = /change.?me|development|example|placeholder/i;
// Traffic to these hosts never leaves the machine, so it needs no TLS.
const LOOPBACK_URL = /^\w+:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/?$/i;

function isGuessable(secret: string): boolean {
  return (
    new Set(secret).size < MIN_DISTINCT_SECRET_CHARACTERS ||
    PLACEHOLDER_WORDS.test(secret)
  );
}

function isRemoteCleartextUrl(url: string): boolean {
  return /^(http|ldap):/i.test(url) && !LOOPBACK_URL.test(url);
}

// By default, zod skips a check on several variables once any variable fails.
const ALWAYS = (): boolean => true;

/** Adds the directory, and rejects values that are fit only for development. */
const productionConfigSchema = serverConfigSchema
  .extend({
    ...ldapConfigSchema.shape,
    APP_SECRET: serverConfigSchema.shape.APP_SECRET.refine(
      secret => !isGuessable(secret),
      'must be random; generate it with `openssl rand -hex 32`',
    ),
    PUBLIC_URL: serverConfigSchema.shape.PUBLIC_URL.refine(
      url => !isRemoteCleartextUrl(url),
      'must start with https://',
    ),
  })
  .refine(
    config => config.LDAP_STARTTLS || !isRemoteCleartextUrl(config.LDAP_URL),
    {
      path: ['LDAP_URL'],
      message: 'must start with ldaps://, unless LDAP_STARTTLS is true',
      when: ALWAYS,
    },
  )
  .refine(
    config => !(config.LDAP_STARTTLS && /^ldaps:/i.test(config.LDAP_URL)),
    {
      path: ['LDAP_STARTTLS'],
      message: 'must be false when LDAP_URL starts with ldaps://',
      when: ALWAYS,
    },
  );
export type ProductionConfig = z.infer<typeof productionConfigSchema>;

export function parseProductionConfig(
  environment: Record<string, string | undefined>,
): ProductionConfig {
  return parseConfig(productionConfigSchema, environment);
}
