import {heroKnowledgeOf, type FightJob, type PowerPeak} from '../../heroes';
import {holds} from '../../match';
import {at, clamp, sumBy} from '../../numbers';
import type {ReplayView} from '../../study/playerView';
import type {HeroPoint, KillsAndDeaths} from './types';

const PEAKS: Record<PowerPeak, [fromSec: number, toSec: number]> = {
  early: [0, 1200],
  mid: [900, 1800],
  late: [1800, Infinity],
};
/** Less of the game than this, after an item or inside a peak, shows nothing. */
const LEAST_SPAN_SEC = 480;
const LEAST_MARGIN = 3;
/** These only speed up farm, so no kills are expected of them. */
const FARMING_ITEMS = [
  'hand_of_midas',
  'bfury',
  'maelstrom',
  'mask_of_madness',
];

function scoreBetween(
  {replay, player}: ReplayView,
  fromSec: number,
  toSec: number,
): KillsAndDeaths {
  const inside = replay.deaths.filter(
    ({timeSec}) => timeSec >= fromSec && timeSec < toSec,
  );
  return {
    kills: sumBy(inside, ({killer}) => Number(killer === player)),
    deaths: sumBy(inside, death => Number(death.player === player)),
  };
}

function marginOf({kills, deaths}: KillsAndDeaths): number {
  return kills - deaths;
}

/** What a core made of their key item, or else of their hero's best minutes. */
export function timingPoint(view: ReplayView, job: FightJob): HeroPoint | null {
  const point = scoreAtBest(view);
  // Whoever goes in first may die for kills that others take.
  const goesFirst = job === 'initiator' || job === 'frontliner';
  return point && goesFirst && point.weight < 0 ? null : point;
}

function scoreAtBest(view: ReplayView): HeroPoint | null {
  const {line, support, own, replay, match} = view;
  const hero = heroKnowledgeOf(line.heroId);
  const whole = scoreBetween(view, -Infinity, Infinity);
  // The parts must add up to the score that the player knows.
  if (
    !hero ||
    support ||
    !holds(replay.timeline, 'kills') ||
    whole.kills !== line.kills ||
    whole.deaths !== line.deaths
  ) {
    return null;
  }
  const bought = own.purchases.find(
    ({item}) => hero.keyItems.includes(item) && !FARMING_ITEMS.includes(item),
  );
  if (bought && bought.timeSec <= match.durationSec - LEAST_SPAN_SEC) {
    const before = scoreBetween(view, -Infinity, bought.timeSec);
    const after = scoreBetween(view, bought.timeSec, Infinity);
    const margin = marginOf(after);
    if (
      Math.abs(margin) >= LEAST_MARGIN &&
      (margin > 0 ? marginOf(before) <= 0 : marginOf(before) > 0)
    ) {
      const weight = clamp(margin / 3.5, -1.7, 1.7);
      return {kind: 'key_item', weight, ...bought, before, after};
    }
  }
  const span = PEAKS[hero.peak];
  const [fromSec, toSec] = [at(span, 0), at(span, 1)];
  const score = scoreBetween(view, fromSec, toSec);
  return match.durationSec - fromSec >= LEAST_SPAN_SEC &&
    Math.abs(marginOf(score)) >= LEAST_MARGIN - 1
    ? {
        kind: 'peak',
        weight: clamp(marginOf(score) / 3, -1.4, 1.4),
        peak: hero.peak,
        fromSec,
        toSec: toSec < match.durationSec ? toSec : null,
        ...score,
      }
    : null;
}
