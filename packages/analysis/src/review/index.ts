export {leaversOf, type Caveat, type Leaver} from './caveats';
export {fightFactsOf, fightsOf, type FightFacts, type KeyFight} from './fights';
export type * from './habitFacts';
export type * from './heroPlay';
export type * from './laning';
export {mistakesOf, type MistakeFacts} from './mistakes';
export type * from './opponents';
export type {DamageFacts, PictureFacts} from './pictures';
export type {RecapFacts} from './recaps';
export {RECORD_GAMES, type PastGame, type RecordFacts} from './record';
export {reviewOf, type ReviewFacts} from './reviewOf';
export type * from './scoreboardPlay';
export type * from './story';
export type * from './strengths';
export {
  verdictOf,
  type GameShape,
  type Performance,
  type Verdict,
} from './verdict';
export type * from './wards';
