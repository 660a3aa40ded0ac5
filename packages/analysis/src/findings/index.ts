export type {Opening, OpenTarget} from './alive/opening';
export type {BetterMove} from './betterMove';
export {
  DETECTORS,
  findingsOf,
  type EvidenceByKind,
  type Finding,
  type FindingKind,
} from './detectors';
export type {Kit} from './kits';
export {matchupOf, type HeroMatchup, type OwnSpell} from './matchup';
export {ownCostOf} from './ownCost';
export type {Counter, Danger, SpellThreat} from './threats';
export {topKillerOf, type TopKiller, type Wound} from './topKiller';
