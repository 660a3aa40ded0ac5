import {itemByKey} from '../game/items';
import {at} from '../numbers';
import {dataKindsOf} from './dataKinds';
import type {MatchPayload, PlayerPayload} from './payload';
import {readDeaths} from './readDeaths';
import {readFights} from './readFights';
import {readObjectives} from './readObjectives';
import {readTotals} from './readTotals';
import {readWards} from './readWards';
import {byTime} from './samples';
import type {
  Connection,
  Lane,
  Match,
  PlayerTimeline,
  Purchase,
  ReplayFault,
  Timeline,
} from './types';
import {playerFinder, type FindPlayer} from './unitNames';

const LANES: Record<number, Lane> = {1: 'bottom', 2: 'middle', 3: 'top'};
/** Some parses begin mid-game with their clock at zero; nobody earns this much, even in Turbo. */
const MAX_STARTING_GOLD = 5000;
const MAX_GOLD_PER_SEC = 30;
/** The game calls it an abandon after this long away, or without experience. */
const ABANDON_AFTER_SEC = 300;

/** `payload.players` is in slot order. */
export function readTimeline(
  payload: MatchPayload,
  match: Match,
): Timeline | ReplayFault {
  const sampleTimes = readSampleTimes(payload);
  if (typeof sampleTimes === 'string') {
    return sampleTimes;
  }
  const findPlayer = playerFinder(match);
  const players = payload.players.map((player, index) =>
    readPlayerTimeline(player, index, sampleTimes, match, findPlayer),
  );
  const objectives = readObjectives(payload.objectives ?? []);
  return {
    sampleTimes,
    dataKinds: dataKindsOf(payload),
    cutOffAtSec: null,
    players,
    deaths: readDeaths(payload.players, match, {
      sampleTimes,
      players,
      aegises: objectives.aegises,
    }),
    buybacks: payload.players
      .flatMap((player, index) =>
        timesOf(player.buyback_log).map(timeSec => ({timeSec, player: index})),
      )
      .sort(byTime),
    ...objectives,
    fights: readFights(payload, findPlayer),
    wards: readWards(payload.players, match, findPlayer),
    connections: readConnections(payload.players),
  };
}

function readSampleTimes({
  players,
  duration,
}: MatchPayload): number[] | ReplayFault {
  const first = at(players, 0);
  const stated =
    first.times ?? first.gold_t?.map((_, minute) => minute * 60) ?? [];
  const complete = Math.min(
    ...players.flatMap(player => [
      player.gold_t?.length ?? 0,
      player.xp_t?.length ?? 0,
      player.lh_t?.length ?? 0,
    ]),
  );
  if (complete === 0) {
    return 'playerMissing';
  }
  const times = stated.slice(0, complete).filter(time => time <= duration);
  const [start] = times;
  if (
    start === undefined ||
    times.some((time, index) => index > 0 && time <= at(times, index - 1))
  ) {
    return 'badClock';
  }
  const plausibleGold =
    MAX_STARTING_GOLD + MAX_GOLD_PER_SEC * Math.max(0, start);
  return players.every(player => (player.gold_t?.[0] ?? 0) <= plausibleGold)
    ? times
    : 'badClock';
}

function readPlayerTimeline(
  player: PlayerPayload,
  own: number,
  sampleTimes: number[],
  match: Match,
  findPlayer: FindPlayer,
): PlayerTimeline {
  const sampled = (totals: number[] | null | undefined): number[] =>
    sampleTimes.map((_, index) => totals?.[index] ?? totals?.at(-1) ?? 0);
  const xp = sampled(player.xp_t);
  const purchases: Purchase[] = [];
  for (const {time, key} of player.purchase_log ?? []) {
    if (key && time <= match.durationSec) {
      // The table's own copy of a key compares faster than the payload's, and each is looked up many times.
      const item = itemByKey(key)?.key ?? key;
      purchases.push({timeSec: Math.round(time), item});
    }
  }
  return {
    gold: sampled(player.gold_t),
    netWorth: player.networth_t?.length ? sampled(player.networth_t) : null,
    xp,
    lastHits: sampled(player.lh_t),
    denies: sampled(player.dn_t),
    lane: LANES[player.lane ?? 0] ?? null,
    purchases: purchases.sort(byTime),
    observerTimes: timesOf(player.obs_log),
    sentryTimes: timesOf(player.sen_log),
    // One bounty rune can be logged several times.
    runeTimes: [...new Set(timesOf(player.runes_log))],
    observersKilled: player.observer_kills ?? 0,
    campsStacked: player.camps_stacked ?? 0,
    stunSec:
      player.stuns == null || player.stuns < 0
        ? null
        : Math.round(player.stuns),
    leftAtSec: at(match.players, own).abandoned
      ? (longDisconnect(player) ?? experienceStall(xp, sampleTimes))
      : null,
    ...readTotals(player, own, findPlayer),
  };
}

function readConnections(players: PlayerPayload[]): Connection[] {
  const connections: Connection[] = [];
  players.forEach(({connection_log}, player) => {
    for (const {time, event: kind} of connection_log ?? []) {
      if (kind === 'disconnect' || kind === 'reconnect') {
        connections.push({timeSec: Math.round(time), player, kind});
      }
    }
  });
  return connections.sort(byTime);
}

function timesOf(log: {time: number}[] | null | undefined): number[] {
  return log?.map(entry => Math.round(entry.time)).sort((a, b) => a - b) ?? [];
}

function longDisconnect(player: PlayerPayload): number | null {
  const log = player.connection_log ?? [];
  const left = log.find(
    (entry, index) =>
      entry.event === 'disconnect' &&
      (log[index + 1]?.time ?? Infinity) - entry.time >= ABANDON_AFTER_SEC,
  );
  return left ? Math.round(left.time) : null;
}

function experienceStall(xp: number[], sampleTimes: number[]): number | null {
  const minutes = ABANDON_AFTER_SEC / 60;
  return (
    sampleTimes.find((_, index) => xp[index + minutes] === xp[index]) ?? null
  );
}
