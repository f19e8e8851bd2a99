import { hkdfSync } from 'node:crypto';

/** Derives one key per purpose, so that a signature is valid for no other. */
export function deriveKey(appSecret: string, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', appSecret, '', purpose, 32));
}
