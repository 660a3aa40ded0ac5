import type {RecordedDeath} from '@gma/contract';
import {at} from '../numbers';
import {HERO_STATES, type Snapshot} from './readPost';
import type {Sight} from './sight';

export interface Frame extends Omit<Snapshot, 'minimap'> {
  sight: Sight | null;
}

/** `living` are the seconds before it, oldest first; there is at least one. */
export function recordedDeathOf(
  living: Frame[],
  death: Frame,
  followsGap: boolean,
): RecordedDeath {
  const frames = [...living, death];
  const last = at(living, living.length - 1);
  // After an instant buyback, the first post already has the hero at the fountain.
  const {x, y} = death.isAlive ? last : death;
  return {
    x,
    y,
    followsGap,
    clock: frames.map(frame => frame.clockSec),
    health: [...living.map(frame => frame.health), 0],
    mana: frames.map(frame => frame.mana),
    states: Object.fromEntries(
      HERO_STATES.filter(state =>
        living.some(frame => frame.states.includes(state)),
      ).map(state => [
        state,
        frames.map(frame => Number(frame.states.includes(state))).join(''),
      ]),
    ),
    spells: readinessOf(frames, 'spells'),
    items: readinessOf(frames, 'items'),
    hadScroll: last.canTeleport,
    gold: death.gold,
    buybackCost: death.isBuybackCooling ? null : death.buybackCost,
    sight: sightOf(frames),
  };
}

function readinessOf(
  frames: Frame[],
  kind: 'spells' | 'items',
): Record<string, string> {
  const keys = new Set(frames.flatMap(frame => Object.keys(frame[kind])));
  const letterOf = (key: string, index: number): string => {
    const now = at(frames, index)[kind][key];
    const before = frames[index - 1]?.[kind][key];
    // A spell with charges left shows no cooldown, and an eaten Cheese is simply gone.
    const wasSpent = before && (now?.charges ?? 0) < before.charges;
    return wasSpent ? 'c' : (now?.readiness ?? '-');
  };
  return Object.fromEntries(
    [...keys].map(key => [
      key,
      frames.map((_, index) => letterOf(key, index)).join(''),
    ]),
  );
}

function sightOf(frames: Frame[]): RecordedDeath['sight'] {
  const sights = frames.flatMap(frame => frame.sight ?? []);
  if (sights.length < frames.length) {
    return null;
  }
  const {sinceSec} = at(sights, 0);
  return {
    sinceSec,
    ally: sights.map(sight => sight.ally),
    enemies: at(sights, sights.length - 1).enemies.map(({heroId}) => {
      const seen = sights.map(({enemies}) =>
        enemies.find(enemy => enemy.heroId === heroId),
      );
      return {
        heroId,
        lastSeenSec: seen[0]?.lastSeenSec ?? sinceSec,
        seen: seen.map(enemy => enemy?.state ?? '-').join(''),
      };
    }),
  };
}

/** The death alone, without the seconds before it. */
export function withoutSeconds(death: RecordedDeath): RecordedDeath {
  return {
    ...death,
    followsGap: true,
    clock: death.clock.slice(-1),
    health: [0],
    mana: death.mana.slice(-1),
    states: {},
    spells: {},
    items: {},
    sight: null,
  };
}

export function deathSecOf({clock}: RecordedDeath): number {
  return at(clock, clock.length - 1);
}
