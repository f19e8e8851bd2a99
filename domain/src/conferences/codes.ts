import { ApiError, idSchema, MINUTE_MS, SECOND_MS } from '../common';

export const CODE_ROTATION_SECONDS = MINUTE_MS / SECOND_MS;

const PAYLOAD_PATTERN = /^conf:([0-9a-f-]{36}):([1-9]\d{0,9}):([0-9a-f]{64})$/;

export interface ConferenceCodeParts {
  conferenceId: string;
  /** Whole minutes since the epoch. */
  minuteStamp: number;
  hmac: string;
}

/** `explanation` becomes the second line of the message. */
export function createInvalidCodeError(explanation?: string): ApiError {
  const message = 'Not a conference code';
  return new ApiError(
    422,
    'not_a_conference_code',
    explanation ? `${message}\n${explanation}` : message,
  );
}

export function getMinuteStamp(time: Date): number {
  return Math.floor(time.getTime() / MINUTE_MS);
}

/** Rounded up, so that a client that waits this long gets the next code. */
export function getSecondsUntilRotation(time: Date): number {
  return CODE_ROTATION_SECONDS - time.getUTCSeconds();
}

export function formatConferenceCode(parts: ConferenceCodeParts): string {
  return `conf:${parts.conferenceId}:${parts.minuteStamp}:${parts.hmac}`;
}

export function hasConferenceCodeFormat(payload: string): boolean {
  return PAYLOAD_PATTERN.test(payload);
}

/** Checks the format only. The HMAC needs the secret, which the server holds. */
export function parseConferenceCode(payload: string): ConferenceCodeParts {
  const match = PAYLOAD_PATTERN.exec(payload);
  if (!match || !idSchema.safeParse(match[1]).success) {
    throw createInvalidCodeError();
  }
  const [, conferenceId, minuteStamp, hmac] = match;
  return { conferenceId, minuteStamp: Number(minuteStamp), hmac };
}
