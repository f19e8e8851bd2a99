export * from './catalogEntries';
export * from './memberships';
export * from './status';
export * from './waitingWork';
