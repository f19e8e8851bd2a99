import { expect, it } from 'vitest';
import { parseConfig, productionConfigSchema } from './config';

it('reports every invalid setting at once', () => {
  const parse = () =>
    parseConfig(productionConfigSchema, {
      APP_SECRET: 'short',
      PORT: 'http',
      SMTP_URL: '',
    });

  expect(parse).toThrow('DATABASE_URL: is required');
  expect(parse).toThrow('SMTP_URL: is required');
  expect(parse).toThrow('LDAP_URL: is required');
  expect(parse).toThrow('APP_SECRET: must have at least 32 characters');
  expect(parse).toThrow('PORT:');
});
