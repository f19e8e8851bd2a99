export * from './apiError';
export * from './dates';
export * from './format';
export * from './schemas';
export * from './search';
