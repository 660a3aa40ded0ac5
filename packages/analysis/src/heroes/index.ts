export * from './castNorms';
export * from './inflictors';
export * from './inGame';
export * from './itemAnswers';
export * from './knowledge';
export * from './matchupLean';
export * from './protection';
export * from './spellMechanics';
export type * from './types';
