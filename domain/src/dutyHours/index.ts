export * from './descriptions';
export * from './findViolations';
export * from './limits';
export * from './measure';
export * from './recompute';
export * from './schemas';
export * from './shifts';
export * from './windows';
