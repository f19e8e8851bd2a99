import { Clock } from '../src/adapters/clock';

/** Noon in New York on TODAY, a Friday. */
export const NOW = '2027-01-08T17:00:00.000Z';
export const TODAY = '2027-01-08';

export class FakeClock extends Clock {
  private currentMs = Date.parse(NOW);

  now() {
    return new Date(this.currentMs);
  }

  setTime(instant) {
    this.currentMs = new Date(instant).getTime();
  }

  advanceBy(durationMs) {
    this.currentMs += durationMs;
  }
}
