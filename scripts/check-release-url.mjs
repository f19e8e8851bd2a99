// Run by the Android and iOS release builds. Passkeys are bound to a bare host
// name, so the address may have no port and no path.
const HTTPS_ORIGIN = /^https:\/\/([a-z\d-]+\.)+[a-z][a-z\d-]*$/;

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!HTTPS_ORIGIN.test(serverUrl)) {
  console.error(
    `error: EXPO_PUBLIC_API_URL is "${serverUrl}", but a release build needs https://<host name>, without a port or a trailing slash.`,
  );
  process.exit(1);
}
