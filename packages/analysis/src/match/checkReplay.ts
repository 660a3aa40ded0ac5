import {at, sumBy} from '../numbers';
import {replayFaultOf} from './replayFaults';
import {sampleIndexAt} from './samples';
import type {DataKind, Match, Timeline} from './types';

const SAMPLE_SEC = 60;
/** A fight ends this long after its last death. */
const FIGHT_MARGIN_SEC = 15;
/** A sound replay's last sample is within a minute of the end. */
const MOST_UNSAMPLED_SEC = 2 * SAMPLE_SEC;
/** A sound log lacks up to 11% of the kills, and up to three of a player who has none logged. */
const MOST_UNLOGGED_SHARE = 0.15;
const MOST_UNLOGGED_KILLS = 4;
const LONGEST_QUIET_END_SEC = 180;
/** Fewer could all be gifts, or the starting items of a player who never moved. */
const LEAST_ITEMS_BOUGHT = 3;
/** Totals without times, of which a cut-off replay may have any part. */
const WHOLE_GAME_KINDS: DataKind[] = [
  'casts',
  'spellTargets',
  'damage',
  'nonHeroKillers',
];

/** Keeps of a timeline only what agrees with the scoreboard: all of it, its first part, or none. */
export function withCheckedReplay(match: Match, timeline: Timeline): Match {
  const lastSampleSec = timeline.sampleTimes.at(-1) ?? 0;
  const isWhole = match.durationSec - lastSampleSec <= MOST_UNSAMPLED_SEC;
  const replayFault = replayFaultOf(match, timeline, isWhole);
  if (replayFault) {
    return {...match, timeline: null, replayFault};
  }
  const cutOffAtSec = isWhole
    ? endOfCutLogs(match, timeline)
    : endOfCutSamples(timeline, lastSampleSec);
  return {
    ...match,
    timeline:
      cutOffAtSec === null
        ? withoutEmptyLogs(match, timeline)
        : cutAt(timeline, cutOffAtSec),
  };
}

/** The logs can run on into the minute whose sample never came. */
function endOfCutSamples({deaths}: Timeline, lastSampleSec: number): number {
  const last = deaths.findLast(
    ({timeSec}) => timeSec < lastSampleSec + SAMPLE_SEC,
  );
  return Math.max(lastSampleSec, last?.timeSec ?? 0);
}

/** The last logged death, if the scoreboard has many more kills and the game went on long after it. */
function endOfCutLogs(match: Match, timeline: Timeline): number | null {
  const last = timeline.deaths.at(-1);
  const kills = sumBy(match.players, line => line.kills);
  const unlogged = kills - timeline.deaths.length;
  return last &&
    last.timeSec > at(timeline.sampleTimes, 0) &&
    match.durationSec - last.timeSec > LONGEST_QUIET_END_SEC &&
    unlogged > Math.max(MOST_UNLOGGED_KILLS, kills * MOST_UNLOGGED_SHARE)
    ? last.timeSec
    : null;
}

/** One player's empty log would make "nobody died" or "never bought" a false claim. */
function withoutEmptyLogs({players}: Match, timeline: Timeline): Timeline {
  const lacks: Partial<Record<DataKind, boolean>> = {
    kills: players.some(
      (line, player) =>
        line.kills > MOST_UNLOGGED_KILLS &&
        !timeline.deaths.some(death => death.killer === player),
    ),
    purchases: players.some(
      (line, player) =>
        line.items.length >= LEAST_ITEMS_BOUGHT &&
        at(timeline.players, player).purchases.length === 0,
    ),
  };
  return {
    ...timeline,
    dataKinds: timeline.dataKinds.filter(kind => !lacks[kind]),
  };
}

function cutAt(timeline: Timeline, endSec: number): Timeline {
  const samples = sampleIndexAt(timeline.sampleTimes, endSec) + 1;
  const sampled = (totals: number[]): number[] => totals.slice(0, samples);
  const times = (list: number[]): number[] =>
    list.filter(timeSec => timeSec <= endSec);
  const events = <T extends {timeSec: number}>(list: T[]): T[] =>
    list.filter(({timeSec}) => timeSec <= endSec);
  return {
    ...timeline,
    sampleTimes: sampled(timeline.sampleTimes),
    dataKinds: timeline.dataKinds.filter(
      kind => !WHOLE_GAME_KINDS.includes(kind),
    ),
    cutOffAtSec: endSec,
    players: timeline.players.map(own => ({
      ...own,
      gold: sampled(own.gold),
      netWorth: own.netWorth && sampled(own.netWorth),
      xp: sampled(own.xp),
      lastHits: sampled(own.lastHits),
      denies: sampled(own.denies),
      purchases: events(own.purchases),
      observerTimes: times(own.observerTimes),
      sentryTimes: times(own.sentryTimes),
      runeTimes: times(own.runeTimes),
      spellsCast: {},
      itemUses: {},
      spellTargets: {},
      damageDealt: {},
      nonHeroKillers: {},
    })),
    deaths: events(timeline.deaths),
    buybacks: events(timeline.buybacks),
    buildings: events(timeline.buildings),
    roshanKills: events(timeline.roshanKills),
    tormentorKills: events(timeline.tormentorKills),
    aegises: events(timeline.aegises),
    aegisDenials: events(timeline.aegisDenials),
    fights: timeline.fights.filter(
      fight => fight.endSec <= endSec + FIGHT_MARGIN_SEC,
    ),
    wards: events(timeline.wards).map(ward =>
      ward.end && ward.end.timeSec > endSec ? {...ward, end: null} : ward,
    ),
    connections: events(timeline.connections),
  };
}
