export interface SmsMessage {
  /** Digits only, as returned by normalizeMobileNumber. */
  to: string;
  text: string;
}

export abstract class SmsSender {
  abstract sendSms(message: SmsMessage): Promise<void>;
}

/** Returns the digits of `text`, or undefined if it is not one phone number. */
export function normalizeMobileNumber(text: string): string | undefined {
  // In "+44 (0)7700 900123", the trunk prefix (0) is not dialled.
  const digits = text.replace(/(?<=^\+.*)\(0\)/, '').replace(/[\s()+./-]/g, '');
  return /^\d{7,15}$/.test(digits) ? digits : undefined;
}
