export * from './format';
export * from './game';
export * from './match';
export * from './numbers';
