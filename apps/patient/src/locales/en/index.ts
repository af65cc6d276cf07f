export * from './appointments';
export * from './auth';
export * from './common';
export * from './home';
export * from './messages';
export * from './patients';
export * from './providers';
export * from './settings';
