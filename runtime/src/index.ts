export * from './command';
export * from './connection';
export * from './paths';
export * from './settings';
