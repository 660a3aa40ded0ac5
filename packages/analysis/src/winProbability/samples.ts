import type {Queue} from '@gma/contract';
import {OBSERVER_LIFE_SEC} from '../game/mechanics';
import {sampleIndexAt} from '../match/samples';
import {at} from '../numbers';
import {
  STARTING_GOLD,
  normalMinute,
  usualGold,
  usualXp,
  goldScaleOf,
} from './clock';
import {signOf, type ModelInput} from './modelInput';
import type {MinutePurchases} from './purchases';

const RECENT_GOLD_MINUTES = 8;
const RECENT_LAST_HITS_MINUTES = 5;
/** These bring counts to the scale of the other leads. */
const LAST_HITS_UNIT = 60;
const DENIES_UNIT = 60;
const OBSERVERS_UNIT = 8;

/** What is known only when a sample is taken. */
export interface Sample {
  timeSec: number;
  /** Each hero's total, where 1 is usual for the minute. */
  gold: number[];
  xp: number[];
  earlierGold: number;
  recentLastHits: number;
  itemWorth: number;
  denies: number;
  observers: number;
}

export const NO_SAMPLE: Sample = {
  timeSec: -Infinity,
  gold: new Array<number>(10).fill(1),
  xp: new Array<number>(10).fill(1),
  earlierGold: 0,
  recentLastHits: 0,
  itemWorth: 0,
  denies: 0,
  observers: 0,
};

export function samplesOf(
  {sampleTimes, players}: ModelInput,
  queue: Queue,
  purchases: MinutePurchases[],
): Sample[] {
  const minutes = sampleTimes.map(timeSec => normalMinute(timeSec, queue));
  const goldLeads = minutes.map(() => 0);
  const lastHitLeads = minutes.map(() => 0);
  const denyLeads = minutes.map(() => 0);
  const observerLeads = minutes.map(() => 0);
  players.forEach(({gold, lastHits, denies, observerTimes}, player) => {
    const sign = signOf(player);
    for (let sample = 0; sample < minutes.length; sample++) {
      const timeSec = sampleTimes[sample] ?? 0;
      const standing =
        sampleIndexAt(observerTimes, timeSec) -
        sampleIndexAt(observerTimes, timeSec - OBSERVER_LIFE_SEC);
      observerLeads[sample] = (observerLeads[sample] ?? 0) + sign * standing;
      denyLeads[sample] =
        (denyLeads[sample] ?? 0) + sign * (denies[sample] ?? 0);
      goldLeads[sample] = (goldLeads[sample] ?? 0) + sign * (gold[sample] ?? 0);
      lastHitLeads[sample] =
        (lastHitLeads[sample] ?? 0) + sign * (lastHits[sample] ?? 0);
    }
  });
  const startingGold = STARTING_GOLD * goldScaleOf(queue);
  let worth = 0;
  return minutes.map((minute, sample) => {
    const ago = (leads: number[], span: number): number => {
      const earlier = sampleIndexAt(minutes, minute - span);
      return earlier < 0 ? 0 : (leads[earlier] ?? 0);
    };
    const goldUnit = 1 / (usualGold(minute) * goldScaleOf(queue));
    const xpUnit = 1 / (usualXp(minute) * goldScaleOf(queue));
    worth += at(purchases, sample).worth;
    return {
      timeSec: at(sampleTimes, sample),
      gold: players.map(
        ({gold}) => ((gold[sample] ?? 0) + startingGold) * goldUnit,
      ),
      xp: players.map(({xp}) => ((xp[sample] ?? 0) + startingGold) * xpUnit),
      earlierGold: ago(goldLeads, RECENT_GOLD_MINUTES) * goldUnit,
      recentLastHits:
        (at(lastHitLeads, sample) -
          ago(lastHitLeads, RECENT_LAST_HITS_MINUTES)) /
        LAST_HITS_UNIT,
      itemWorth: worth * goldUnit,
      denies: at(denyLeads, sample) / DENIES_UNIT,
      observers: at(observerLeads, sample) / OBSERVERS_UNIT,
    };
  });
}
