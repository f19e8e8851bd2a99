import type { Role } from '@wardtally/domain';

export const ROLE_LABELS: Record<Role, string> = {
  gme: 'Resident or fellow',
  ume: 'Medical student',
  faculty: 'Faculty',
  coordinator: 'Program coordinator',
};
