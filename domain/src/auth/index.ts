export * from './devices';
export * from './emailList';
export * from './enrolment';
export * from './errors';
export * from './passkeys';
export * from './people';
export * from './schemas';
export * from './sessionExpiry';
