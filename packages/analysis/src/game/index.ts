export * from './abilities';
export * from './heroes';
export * from './items';
export * from './levels';
export * from './ranks';
export * from './roles';
