export * from './coach';
export * from './format';
export * from './heroes';
export * from './live';
export * from './names';
export * from './notifications';
export * from './review';
