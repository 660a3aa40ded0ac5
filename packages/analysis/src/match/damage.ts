import {memoisedLast} from '../memo';
import {at} from '../numbers';
import type {Timeline} from './types';

/** Stands for plain attacks where damage is listed by spell. */
export const ATTACKS = 'attacks';

export interface DamageTaken {
  /** The player who dealt it, with their summons and illusions. It can be an ally. */
  dealer: number;
  /** An ability key, an item key or `ATTACKS`. */
  source: string;
  amount: number;
}

/** All the damage that other heroes dealt to a player in the whole game, largest first. */
export function damageTaken(
  timeline: Timeline,
  player: number,
): readonly DamageTaken[] {
  return at(damageByVictim(timeline), player);
}

const damageByVictim = memoisedLast(({players}: Timeline) => {
  const taken = players.map((): DamageTaken[] => []);
  players.forEach(({damageDealt}, dealer) => {
    for (const [source, amounts] of Object.entries(damageDealt)) {
      amounts.forEach((amount, victim) => {
        if (amount) {
          taken[victim]?.push({dealer, source, amount});
        }
      });
    }
  });
  return taken.map(list => list.sort((a, b) => b.amount - a.amount));
});
