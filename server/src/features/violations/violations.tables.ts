import type { DutyRule, Violation } from '@wardtally/domain';

export interface StoredViolation extends Violation {
  id: string;
  userId: string;
}

export interface ViolationsTables {
  violations: StoredViolation;
  violation_explanations: { entryId: string; rule: DutyRule; text: string };
}
