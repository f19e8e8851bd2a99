import type { Violation } from '@wardtally/domain';

export interface StoredViolation extends Violation {
  id: string;
  userId: string;
}

export interface ViolationsTables {
  violations: StoredViolation;
}
