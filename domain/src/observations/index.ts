export * from './catalog';
export * from './commands';
export * from './epas';
export * from './progress';
export * from './schemas';
export * from './starterEpas';
