import type {DamageType} from '@gma/contract';
import {damageSourceOf, type DamageSource} from '../../heroes';
import {damageTaken, holds, sideOf, type DamageTaken} from '../../match';
import type {ReplayView} from '../../study/playerView';

const MOST_SOURCES = 5;

/** The whole game's damage from enemy heroes. */
export interface DamageFacts {
  byType: Record<DamageType, number>;
  /** Largest first. */
  sources: (DamageTaken & {
    kind: DamageSource['kind'] | null;
    type: DamageType;
  })[];
}

export function damageFactsOf({
  replay: {timeline},
  player,
  side,
}: ReplayView): DamageFacts | null {
  if (!holds(timeline, 'damage')) {
    return null;
  }
  const facts: DamageFacts = {
    byType: {physical: 0, magical: 0, pure: 0, other: 0},
    sources: [],
  };
  for (const taken of damageTaken(timeline, player)) {
    const {dealer, source} = taken;
    if (sideOf(dealer) === side) {
      continue;
    }
    const known = damageSourceOf(source);
    const type = known?.damageType ?? 'other';
    const amount = Math.round(taken.amount);
    facts.byType[type] += amount;
    if (facts.sources.length < MOST_SOURCES) {
      facts.sources.push({
        dealer,
        source,
        amount,
        kind: known?.kind ?? null,
        type,
      });
    }
  }
  return facts.sources.length > 0 ? facts : null;
}
