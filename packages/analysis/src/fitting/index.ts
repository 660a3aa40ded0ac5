// `@gma/analysis/fitting`: the models' inner parts, for the code that fits and evaluates them.
export {
  choiceKey,
  LATER_PATCHES,
  type ChoiceTable,
  type Counts,
} from '../builds/choiceTables';
export {type OpeningTable} from '../builds/heroInfo';
export {fitItemTimings, hasShifted, middleOf} from '../builds/fitItemTimings';
export {type MatchupTable} from '../builds/heroTables';
export {bigItem} from '../builds/itemKinds';
export {LEAST_GAMES, buildKey} from '../builds/itemTimings';
export {skillKeyOf} from '../builds/skillOrder';
export {patchAt} from '../game/patches';
export {fitMetricNorms} from '../peers/benchmarks';
export {
  middleBracket,
  peerContextsOf,
  type PeerContext,
} from '../peers/context';
export {
  IMP_METRICS,
  IMP_SPREAD,
  meritOf,
  type ImpModel,
  unroundedImps,
} from '../peers/imp';
export {type MetricName} from '../peers/metrics';
export {laneFit} from '../position/laneFit';
export {
  LINEUPS,
  bestLineup,
  emptyFit,
  fitIndex,
  lineupScore,
  type TeamFit,
} from '../position/lineups';
export {
  scoreboardFit,
  type PositionModel,
  visitEvidence,
} from '../position/scoreboardFit';
export {
  KNOT_MINUTES,
  earlyGameWeight,
  knotPosition,
  lateGameWeight,
  normalMinute,
  midGameWeight,
} from '../winProbability/clock';
export {signOf} from '../winProbability/modelInput';
export {
  CAUSES,
  deadTimesOf,
  paidBetween,
  payoutsOf,
} from '../winProbability/events';
export {LEAD_NAMES} from '../winProbability/leads';
export {
  chanceOfLogit,
  surplusGold,
  type Coefficients,
  type HeroTerms,
  winModelOf,
} from '../winProbability/model';
export {SHOP_ITEMS} from '../winProbability/purchases';
export {GameState, type Bounties} from '../winProbability/gameState';
export {isRepresentative, peerComparisonsOf, type Benchmarks} from '../peers';
export {POSITIONS, positionsOf} from '../position';
export {type WinProbability} from '../winProbability';
export {refreshBenchmarks} from './refreshBenchmarks';
