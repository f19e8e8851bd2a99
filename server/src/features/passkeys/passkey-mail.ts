import type { Passkey } from '@wardtally/domain';
import type { UserMail } from '../../mail/mail-queue';

export function buildPasskeyMail(
  userId: string,
  { deviceName }: Passkey,
  change: 'added' | 'removed',
): UserMail {
  return {
    userId,
    subject: `A Wardtally passkey was ${change}`,
    text: [
      `A passkey for your Wardtally account was ${change}: ${deviceName}.`,
      'If this was not you, open Settings in Wardtally, remove the passkeys and sign out the devices that you do not recognise, and tell your program coordinator.',
    ].join('\n\n'),
  };
}
