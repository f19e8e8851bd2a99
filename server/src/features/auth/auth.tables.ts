import type { Role } from '@wardtally/domain';
import type { Generated } from 'kysely';

export interface AuthTables {
  users: {
    id: Generated<string>;
    directoryId: string;
    email: string;
    fullName: string;
    role: Role;
    programId: string;
    homeDepartmentId: string;
    lastActiveAt: string | null;
    deactivatedAt: string | null;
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
    createdAt: string;
    lastActiveAt: string;
    directoryCheckedAt: string;
    lastUsedTokenHash: string | null;
  };
  refresh_tokens: {
    hash: string;
    sessionId: string;
    parentHash: string | null;
  };
}
