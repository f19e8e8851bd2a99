export * from './errors';
export * from './people';
export * from './schemas';
export * from './sessionExpiry';
