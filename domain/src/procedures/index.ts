export * from './catalog';
export * from './logCommands';
export * from './logFields';
export * from './logLists';
export * from './logReview';
export * from './logSchemas';
export * from './privileges';
