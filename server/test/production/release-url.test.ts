import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

function checkReleaseUrl(serverUrl) {
  return spawnSync(process.execPath, ['scripts/check-release-url.mjs'], {
    env: { EXPO_PUBLIC_API_URL: serverUrl },
    encoding: 'utf8',
  });
}

it('lets a release build use an HTTPS host', () => {
  expect(checkReleaseUrl('https://wardtally.example.org').status).toBe(0);
});

it.each([
  undefined,
  'http://wardtally.example.org',
  'https://wardtally.example.org:8443',
  'https://wardtally.example.org/api',
])('fails a release build for %s', serverUrl => {
  expect(checkReleaseUrl(serverUrl)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_API_URL'),
  });
});
