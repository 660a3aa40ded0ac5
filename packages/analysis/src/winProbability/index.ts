export type {ChanceChange, WinProbability} from './model';
export {
  chanceOfDeath,
  chanceOfGold,
  PRICE_WINDOW_SEC,
  winProbabilityOf,
} from './shipped';
