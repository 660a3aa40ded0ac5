export type * from './cause';
export {causesOf, inTimeOrder, scareOf, tellsWholeGame} from './chain';
export {draftEdgesOf} from './draft';
export * from './fightDeciders';
export {carryOf, hadFullTeam, rivalOf, teamTotal} from './scoreboard';
export * from './summary';
