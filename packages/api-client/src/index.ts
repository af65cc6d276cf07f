export * from './backoff';
export * from './client';
export * from './errors';
export * from './live-socket';
export * from './patient-auth-client';
export * from './read-response';
export * from './token-source';
