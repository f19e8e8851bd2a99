import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'domain/src/**/*.test.ts',
      'server/src/**/*.test.ts',
      'server/test/{routes,simulation}/*.test.ts',
    ],
    globalSetup: 'server/test/global-setup.ts',
    // Differs from every zone that the tests use for programs and devices.
    env: { TZ: 'Asia/Tokyo' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
