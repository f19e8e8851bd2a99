import { hasConferenceCodeFormat } from '@wardtally/domain';

/** Picks one of a frame's codes. A slide may show others beside the conference's. */
export function selectPayload(payloads: readonly string[]): string | undefined {
  return payloads.find(hasConferenceCodeFormat) ?? payloads[0];
}
