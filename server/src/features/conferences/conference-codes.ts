import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import {
  formatConferenceCode,
  getMinuteStamp,
  type ConferenceCodeParts,
} from '@wardtally/domain';
import type { StoredConference } from './conferences.tables';

type SigningKey = Pick<StoredConference, 'id' | 'secret'>;

function computeHmac({ id, secret }: SigningKey, minuteStamp: number): Buffer {
  return createHmac('sha256', secret).update(`${id}:${minuteStamp}`).digest();
}

export function generateConferenceSecret(): string {
  return randomBytes(32).toString('hex');
}

export function createCodePayload(conference: SigningKey, time: Date): string {
  const minuteStamp = getMinuteStamp(time);
  return formatConferenceCode({
    conferenceId: conference.id,
    minuteStamp,
    hmac: computeHmac(conference, minuteStamp).toString('hex'),
  });
}

export function hasValidHmac(
  conference: SigningKey,
  { minuteStamp, hmac }: ConferenceCodeParts,
): boolean {
  return timingSafeEqual(
    Buffer.from(hmac, 'hex'),
    computeHmac(conference, minuteStamp),
  );
}
