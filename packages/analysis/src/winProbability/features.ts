import type {Queue, Side} from '@gma/contract';
import {sampleIndexAt} from '../match/samples';
import type {Timeline} from '../match/types';
import {
  curveAt,
  HEAD_START,
  knotPosition,
  normalMinute,
  usualGold,
  usualXp,
  wealthOf,
} from './clock';
import {
  absencesOf,
  aegisHoldsOf,
  BUYBACK_COOLDOWN_SEC,
  paidBetween,
  payoutsOf,
  type Cause,
} from './events';

/** Each is Radiant's advantage, and none may have a negative weight. */
export const FEATURES = [
  'gold',
  'goldAlive',
  'rootGold',
  'xp',
  'rootXp',
  'dead',
  'respawn',
  'stranded',
  'kills',
  'buybackReady',
  'towers',
  'innerTowers',
  'barracks',
  'roshans',
  'aegis',
] as const;
export type Bounties = Record<'gold' | 'xp', Record<Cause, number[]>>;

export interface Situation {
  minute: number;
  leads: Float64Array;
  farm: Float64Array;
}
const signOf = (side: Side): number => (side === 'radiant' ? 1 : -1);

export function situationReader(
  timeline: Timeline,
  queue: Queue,
  bounties: Bounties,
): (timeSec: number, sampledBySec: number) => Situation {
  const absences = absencesOf(timeline, queue);
  const payouts = payoutsOf(timeline, absences);
  const holds = aegisHoldsOf(timeline, queue);
  const wealth = wealthOf(queue);
  const situation = {
    minute: 0,
    leads: new Float64Array(FEATURES.length),
    farm: new Float64Array(10),
  };
  const gold = new Float64Array(10);
  const xp = new Float64Array(10);
  const out = new Float64Array(10);
  return (timeSec, sampledBySec) => {
    const sample = sampleIndexAt(timeline.sampleTimes, sampledBySec);
    const sampleSec = timeline.sampleTimes[sample] ?? -Infinity;
    const minute = normalMinute(timeSec, queue);
    const sampleMinute = normalMinute(sampleSec, queue);
    timeline.players.forEach((totals, player) => {
      gold[player] =
        ((totals.gold[sample] ?? 0) / wealth + HEAD_START) /
        usualGold(sampleMinute);
      xp[player] =
        ((totals.xp[sample] ?? 0) / wealth + HEAD_START) /
        usualXp(sampleMinute);
    });
    for (const payout of payouts) {
      if (payout.timeSec > timeSec) break;
      const paid = paidBetween(payout, sampleSec, timeSec);
      if (paid === 0) continue;
      const position = knotPosition(normalMinute(payout.timeSec, queue));
      for (const player of payout.players) {
        gold[player] =
          (gold[player] ?? 0) +
          (paid * curveAt(bounties.gold[payout.cause], position)) /
            usualGold(minute);
        xp[player] =
          (xp[player] ?? 0) +
          (paid * curveAt(bounties.xp[payout.cause], position)) /
            usualXp(minute);
      }
    }
    const {leads, farm} = situation;
    leads.fill(0);
    out.fill(0);
    const add = (index: number, value: number): void => {
      leads[index] = (leads[index] ?? 0) + value;
    };
    for (const absence of absences) {
      if (absence.timeSec > timeSec) break;
      const sign = absence.player < 5 ? -absence.certainty : absence.certainty;
      add(8, sign / 10);
      if (timeSec >= absence.respawnAtSec || timeSec >= absence.buybackAtSec)
        continue;
      const left = (absence.respawnAtSec - timeSec) / 125;
      out[absence.player] = Math.max(
        out[absence.player] ?? 0,
        left * absence.certainty,
      );
      add(5, sign * Math.min(1, left * 8));
      add(6, sign * left);
      add(7, absence.stranded ? sign * left : 0);
    }
    for (let player = 0; player < 10; player++) {
      const sign = player < 5 ? 1 : -1;
      const g = Math.max(0, gold[player] ?? 0);
      const x = Math.max(0, xp[player] ?? 0);
      farm[player] = g;
      add(0, sign * g);
      add(1, sign * g * (1 - (out[player] ?? 0)));
      add(2, sign * 2 * Math.sqrt(g));
      add(3, sign * x);
      add(4, sign * 2 * Math.sqrt(x));
    }
    for (const buyback of timeline.buybacks) {
      if (buyback.timeSec <= timeSec)
        add(
          9,
          (buyback.player < 5 ? -1 : 1) *
            Math.max(0, 1 - (timeSec - buyback.timeSec) / BUYBACK_COOLDOWN_SEC),
        );
    }
    for (const fall of timeline.buildings) {
      if (fall.timeSec <= timeSec && fall.kind !== 'ancient')
        add(
          fall.kind !== 'tower' ? 12 : (fall.tier ?? 1) > 2 ? 11 : 10,
          -signOf(fall.owner),
        );
    }
    for (const kill of timeline.roshanKills) {
      if (kill.timeSec <= timeSec) add(13, signOf(kill.side));
    }
    for (const hold of holds) {
      if (hold.timeSec <= timeSec && timeSec < hold.endSec)
        add(
          14,
          ((hold.player < 5 ? 1 : -1) * (hold.expiresAtSec - timeSec)) / 300,
        );
    }
    situation.minute = minute;
    return situation;
  };
}
