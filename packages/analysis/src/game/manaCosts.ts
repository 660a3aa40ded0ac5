import {abilities, items} from 'dotaconstants';

type Costs = Record<string, {mc?: unknown} | undefined>;

/** At a level from 1. Zero where our tables have none. */
export function manaCostOf(key: string, isItem: boolean, level = 1): number {
  const costs = [((isItem ? items : abilities) as Costs)[key]?.mc].flat();
  return Number(costs[Math.min(level, costs.length) - 1]) || 0;
}
