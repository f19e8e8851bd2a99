export * from './apiError';
export * from './dates';
export * from './fileFormats';
export * from './format';
export * from './schemas';
export * from './search';
