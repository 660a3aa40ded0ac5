export {heroEdgeAt} from './heroEdge';
export {chanceOfLogit, type ChanceChange, type WinProbability} from './model';
export {
  chanceOfDeath,
  chanceOfGold,
  PRICE_WINDOW_SEC,
  winProbabilityOf,
} from './shipped';
