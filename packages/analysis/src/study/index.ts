export * from './deathScenes';
export * from './fights';
export * from './fightShare';
export * from './lanes';
export * from './objectives';
export * from './outlook';
export * from './playerView';
export * from './price';
export type * from './recorded';
export * from './replay';

export * from './viewpoint';
