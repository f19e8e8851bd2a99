/** The bundler inlines EXPO_PUBLIC_API_URL at build time. */
export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  }
  return serverUrl.replace(/\/$/, '');
}
