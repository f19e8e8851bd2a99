import type { Generated } from 'kysely';

export interface PasskeysTables {
  passkeys: {
    id: Generated<string>;
    userId: string;
    credentialId: string;
    publicKey: Buffer;
    signatureCount: number;
    deviceName: string;
    createdAt: string;
    lastUsedAt: string | null;
  };
  used_passkey_challenges: {
    id: string;
    usedAt: string;
  };
}
