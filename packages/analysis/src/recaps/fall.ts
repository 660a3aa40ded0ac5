import type {HeroState, RecordedDeath} from '@gma/contract';
import {at, sumBy} from '../numbers';
import type {Fall} from '../study/recorded';

/** The time to see the danger and press a key. */
export const REACTION_SEC = 2;
const FULL_HEALTH = 90;
/** Creeps take up to this percentage of health a second. */
const CREEP_DAMAGE = 4;
const STEADY = {sec: 5, loss: 10};
/** With this much before the death, an earlier gap hides nothing that is claimed. */
const ENOUGH_SEC = 10;

/** Indexes into a death's columns. */
export interface Span {
  /** The last entry at good health. */
  start: number;
  /** Those after it in which the hero was alive. */
  underAttack: number[];
}

export function isIn(
  {states}: RecordedDeath,
  index: number,
  ...names: HeroState[]
): boolean {
  return names.some(name => states[name]?.[index] === '1');
}

export function canPress(
  death: RecordedDeath,
  index: number,
  isItem: boolean,
): boolean {
  return !isIn(death, index, 'stunned', 'hexed', isItem ? 'muted' : 'silenced');
}

export function secondsIn({clock}: RecordedDeath, indexes: number[]): number {
  return sumBy(indexes, index => at(clock, index + 1) - at(clock, index));
}

/** The longest unbroken stretch of the attack in which `holds` is true. A single post proves no length of time. */
export function longestSec(
  death: RecordedDeath,
  {underAttack}: Span,
  holds: (index: number) => boolean,
): number {
  let run: number[] = [];
  let longest = 0;
  for (const index of underAttack) {
    run = holds(index) ? [...run, index] : [];
    longest = Math.max(longest, run.length > 1 ? secondsIn(death, run) : 0);
  }
  return longest;
}

/** From the last time that health was full or steady. Null where a gap hides that. */
export function spanOf(death: RecordedDeath): Span | null {
  const {health, clock, followsGap} = death;
  const end = clock.length - 1;
  const wasSteady = (index: number): boolean => {
    const from = clock.findLastIndex(
      sec => sec <= at(clock, index) - STEADY.sec,
    );
    return (
      from >= 0 &&
      Math.max(...health.slice(from, index)) - at(health, index) <= STEADY.loss
    );
  };
  let start = health.findLastIndex(
    (value, index) => index < end && (value >= FULL_HEALTH || wasSteady(index)),
  );
  if (
    end === 0 ||
    (start < 0 && followsGap && at(clock, end) - at(clock, 0) < ENOUGH_SEC)
  ) {
    return null;
  }
  start = Math.max(0, start);
  // A stun can land before any damage does.
  while (
    start > 0 &&
    (isIn(death, start, 'stunned', 'hexed') ||
      at(health, start - 1) - at(health, start) > CREEP_DAMAGE)
  ) {
    start--;
  }
  return {start, underAttack: [...clock.keys()].slice(start + 1, end)};
}

export function fallOf(
  death: RecordedDeath,
  span: Span,
  hiddenDisable: string | null,
): Fall {
  const {clock, health} = death;
  const isFree = (index: number): boolean =>
    canPress(death, index, true) || canPress(death, index, false);
  const free = span.underAttack.filter(isFree);
  const fromHealth = at(health, span.start);
  const wasDisabled = free.length < span.underAttack.length;
  const hadTime =
    longestSec(death, span, isFree) >= REACTION_SEC ||
    secondsIn(death, free) > REACTION_SEC;
  return {
    fromHealth,
    isFromFull: fromHealth >= FULL_HEALTH,
    durationSec: Math.max(
      1,
      at(clock, clock.length - 1) - at(clock, span.start),
    ),
    freeSec: secondsIn(death, free),
    silencedSec: secondsIn(
      death,
      free.filter(index => isIn(death, index, 'silenced')),
    ),
    pace: hadTime ? 'free' : wasDisabled ? 'held' : 'burst',
    hiddenDisable,
  };
}
