export type * from './cause';
export {causesOf, inTimeOrder, scareOf, tellsWholeGame} from './chain';
export {draftEdgesOf} from './draft';
export * from './fightDeciders';
export {
  carryOf,
  hadFullTeam,
  rivalOf,
  teamKillsOf,
  teamTotal,
} from './scoreboard';
export * from './summary';
