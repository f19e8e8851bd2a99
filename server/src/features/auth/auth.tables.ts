import type { Role } from '@wardtally/domain';
import type { Generated } from 'kysely';
import type { PasskeysTables } from '../passkeys/passkeys.tables';

export interface AuthTables extends PasskeysTables {
  /** One row per person and program, of which at most one is active. */
  users: {
    id: Generated<string>;
    directoryId: string;
    email: string;
    fullName: string;
    role: Role;
    programId: string;
    homeDepartmentId: string;
    joinedAt: Generated<string>;
    lastActiveAt: string | null;
    deactivatedAt: string | null;
    version: Generated<number>;
  };
  passcodes: {
    userId: string;
    hash: string;
    expiresAt: string;
    attemptCount: number;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceName: Generated<string>;
    createdAt: string;
    lastActiveAt: string;
    directoryCheckedAt: string;
    lastUsedTokenHash: string | null;
  };
  refresh_tokens: {
    hash: string;
    sessionId: string;
    parentHash: string | null;
    createdAt: string;
  };
}
