/** Noon in New York on TODAY, a Friday. Timers are fake in every test. */
export const NOW = '2027-01-08T17:00:00.000Z';
export const TODAY = '2027-01-08';
