export * from './common';
export * from './game';
export * from './local';
export * from './matches';
export * from './reviewContent';
export * from './reviews';
export * from './session';
