import { Logger } from 'graphile-worker';

/** graphile-worker's own log quotes error messages, which can hold addresses. */
export const silentJobLogger = new Logger(() => () => {});
