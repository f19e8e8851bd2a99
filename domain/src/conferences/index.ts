export * from './attendanceSchemas';
export * from './codes';
export * from './corrections';
export * from './scans';
export * from './schemas';
export * from './validation';
