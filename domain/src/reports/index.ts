export * from './files';
export * from './hourHistory';
export * from './overview';
export * from './range';
export * from './review';
export * from './summaries';
export * from './supervision';
export * from './trainees';
