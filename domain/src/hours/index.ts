export * from './batchApproval';
export * from './commands';
export * from './editWindow';
export * from './schemas';
export * from './transitions';
export * from './validation';
