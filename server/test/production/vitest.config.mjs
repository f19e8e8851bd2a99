import { defineConfig } from 'vitest/config';

// Not part of `npm test`: these need slapd, openssl and the npm registry.
export default defineConfig({
  test: {
    include: ['server/test/production/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 300_000,
  },
});
