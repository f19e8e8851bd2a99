export * from './draft';
export * from './importSchemas';
export * from './pattern';
export * from './planSchedule';
export * from './previewSchemas';
export * from './schemas';
export * from './transitions';
