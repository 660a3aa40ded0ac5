export * from './inflictors';
export * from './knowledge';
export * from './matchupLean';
export * from './protection';
export * from './spellMechanics';
export type * from './types';
