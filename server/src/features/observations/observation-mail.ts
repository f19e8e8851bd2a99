import {
  formatMonthDay,
  OBSERVATION_EXPIRY_DAYS,
  type Observation,
} from '@wardtally/domain';
import type { UserMail } from '../../mail/mail-queue';
import type { SignedLinksService } from '../../pages/signed-links.service';
import { toLocalDateTime } from '../../time-zones';

export const REQUEST_LINK_ROUTE = 'observe';
export const DISPUTE_LINK_ROUTE = 'dispute';

const LINK_NOTE = `The link needs no sign-in and works for ${OBSERVATION_EXPIRY_DAYS} days. It acts in your name, so do not forward this message.`;

/** "Jan 8 at 12:00" */
export function formatObservedAt(
  { observedAt }: Observation,
  timeZone: string,
): string {
  const { date, time } = toLocalDateTime(observedAt, timeZone);
  return `${formatMonthDay(date)} at ${time}`;
}

/** Builds the request, or the receipt of an on-device observation. */
export function buildSupervisorMail(
  observation: Observation,
  timeZone: string,
  links: SignedLinksService,
): Omit<UserMail, 'userId'> {
  const { id, traineeName, epaCode, epaTitle } = observation;
  const details = `${epaTitle} (${epaCode})\n${formatObservedAt(observation, timeZone)}`;
  if (observation.mode === 'request') {
    return {
      subject: `Observation request from ${traineeName}`,
      text: [
        `${traineeName} asks you to rate an activity that you observed:`,
        details,
        `Choose a level here:\n${links.createUrl(REQUEST_LINK_ROUTE, id)}`,
        LINK_NOTE,
        'You can also complete it under Observations in the Wardtally app.',
      ].join('\n\n'),
    };
  }
  return {
    subject: `Receipt for your observation of ${traineeName}`,
    text: [
      `An observation was recorded in your name on the device of ${traineeName}:`,
      details,
      'If that was you, there is nothing more to do.',
      `To read it, or to dispute it:\n${links.createUrl(DISPUTE_LINK_ROUTE, id)}`,
      LINK_NOTE,
    ].join('\n\n'),
  };
}
