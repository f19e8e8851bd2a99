import type { Membership, Role } from '@wardtally/domain';

const REDIRECTION_NOTE = 'You can then redirect work that waits on them.';

/** By the role that the member leaves. */
const ROLE_CHANGE_NOTES: Record<Role, string> = {
  gme: 'Their hours and procedures are kept, but they can no longer open them or send any that have not synced.',
  ume: 'Their records are kept.',
  faculty: REDIRECTION_NOTE,
  coordinator: 'They will no longer manage the program.',
};

export function describeRoleChange(
  { fullName, role }: Membership,
  isSelf: boolean,
): string {
  return isSelf
    ? 'You will be signed out, and will no longer manage the program.'
    : `${fullName} will have to sign in again. ${ROLE_CHANGE_NOTES[role]}`;
}

export function describeDeactivation(
  { role }: Membership,
  isSelf: boolean,
): string {
  if (isSelf) {
    return 'You will be signed out, and only another coordinator can reactivate you.';
  }
  const effect =
    'They are signed out on every device and cannot sign in to this program. Their records are kept.';
  return role === 'faculty' ? `${effect} ${REDIRECTION_NOTE}` : effect;
}
