export * from './apiError';
export * from './dates';
export * from './fileFormats';
export * from './format';
export * from './records';
export * from './queueAge';
export * from './schemas';
export * from './search';
