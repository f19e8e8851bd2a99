import {
  parseConfig,
  serverConfigSchema,
  type ServerConfig,
} from '../../server/src/config';
import { API_PORT, DATABASE_URL, SMTP_PORT } from '../settings';

/** With this setting, text messages arrive in the development mailbox. */
export const SMS_GATEWAY_ADDRESS = '{number}@sms.example.org';

/** Completes `environment` with defaults that are fit for development only. */
export function createDevConfig(
  environment: Record<string, string | undefined>,
): ServerConfig {
  return parseConfig(serverConfigSchema, {
    DATABASE_URL,
    SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    PUBLIC_URL: `http://localhost:${environment.PORT || API_PORT}`,
    MAIL_FROM: 'wardtally@example.org',
    APP_SECRET: 'development-only-7f3c9a1e5b8d2046-not-secret',
    ...environment,
  });
}
