import { z } from 'zod';
import { NUMBER_PLACEHOLDER } from './adapters/mail-gateway-sms-sender';

/** A comma-separated list, which is empty if the variable is not set. */
function createListSchema(
  itemSchema: z.ZodType<string, string>,
): z.ZodType<string[]> {
  return z
    .string()
    .transform(text => text.split(',').map(item => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

function isGatewayAddress(template: string): boolean {
  const address = template.replace(NUMBER_PLACEHOLDER, '1');
  return address !== template && z.email().safeParse(address).success;
}

const proxyAddressSchema = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'must list IP addresses or CIDR ranges',
  )
  .refine(range => !range.endsWith('/0'), 'must not trust every address');

const iosAppIdSchema = z
  .string()
  .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must have the form <team id>.<bundle id>');

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
    'must list SHA-256 fingerprints, each as 32 colon-separated bytes',
  );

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
  SMS_GATEWAY_ADDRESS: z
    .string()
    .refine(
      isGatewayAddress,
      `must be an email address that contains ${NUMBER_PLACEHOLDER}`,
    )
    .optional(),
  IOS_APP_IDS: createListSchema(iosAppIdSchema),
  ANDROID_APP_ID: z.string().default('org.wardtally.app'),
  ANDROID_CERT_FINGERPRINTS: createListSchema(fingerprintSchema),
  TRUSTED_PROXIES: createListSchema(proxyAddressSchema),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Injection token of the ServerConfig. */
export const CONFIG = Symbol('CONFIG');

export class ConfigError extends Error {}

/** A zod error map that leaves the messages of other issues unchanged. */
export function describeMissingValue(issue: {
  input?: unknown;
}): string | undefined {
  return issue.input === undefined ? 'is required' : undefined;
}

/** Throws one ConfigError that lists every invalid variable. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(variables, { error: describeMissingValue });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new ConfigError(['Invalid settings:', ...lines].join('\n'));
  }
  return result.data;
}
