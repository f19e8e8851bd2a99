import { z } from 'zod';

const commaSeparatedListSchema = z
  .string()
  .transform(text => text.split(',').map(item => item.trim()));

export const serverConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => new URL(url).origin),
  APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  TRUSTED_PROXIES: commaSeparatedListSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

const ldapConfigSchema = z.object({
  LDAP_URL: z.url({ protocol: /^ldaps?$/ }),
  LDAP_BIND_DN: z.string(),
  LDAP_BIND_PASSWORD: z.string(),
  LDAP_BASE_DN: z.string(),
});
export type LdapConfig = z.infer<typeof ldapConfigSchema>;

export const productionConfigSchema = serverConfigSchema.extend(
  ldapConfigSchema.shape,
);

/** Injection token of the ServerConfig. */
export const CONFIG = Symbol('CONFIG');

export class ConfigError extends Error {}

/** Throws one ConfigError that lists every invalid variable. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new ConfigError(['Invalid settings:', ...lines].join('\n'));
  }
  return result.data;
}
