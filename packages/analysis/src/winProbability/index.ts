export type {WinProbability} from './model';
export {chanceOfDeath, chanceOfGold, winProbabilityOf} from './shipped';
