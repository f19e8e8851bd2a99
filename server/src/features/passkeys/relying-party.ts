import type { ServerConfig } from '../../config';

/** Injection token of the RelyingParty. */
export const RELYING_PARTY = Symbol('RELYING_PARTY');

export interface RelyingParty {
  /** The host name to which every passkey is bound. */
  id: string;
  /** The origins from which WebAuthn responses are accepted. */
  origins: string[];
}

/** An Android app's origin is the hash of its signing certificate. */
function toAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

export function createRelyingParty(config: ServerConfig): RelyingParty {
  const id = new URL(config.PUBLIC_URL).hostname;
  const iosOrigin = `https://${id}`;
  const androidOrigins = config.ANDROID_CERT_FINGERPRINTS.map(toAndroidOrigin);
  return { id, origins: [iosOrigin, ...androidOrigins] };
}
