export * from './common';
export * from './game';
export * from './matches';
export * from './reviewContent';
export * from './reviews';
export * from './session';
