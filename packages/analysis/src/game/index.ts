export * from './abilities';
export * from './heroes';
export * from './items';
export * from './kits';
export * from './levels';
export * from './patches';
export * from './ranks';
export * from './roles';
