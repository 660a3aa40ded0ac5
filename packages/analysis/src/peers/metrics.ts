import {LANING_ENDS_SEC} from '../game/mechanics';
import {confirmedDeaths} from '../match/confirmedDeaths';
import {holds} from '../match/dataKinds';
import {totalAt} from '../match/samples';
import {sideOf, teamKillsOf} from '../match/sides';
import type {Match, MatchPlayer, PlayerTimeline} from '../match/types';
import {memoisedLast} from '../memo';
import {at, sumBy} from '../numbers';
import type {Shape} from './fitNorm';

export interface Metric {
  shape: Shape;
  higherIsBetter: boolean;
  /** Null where the match cannot show it. */
  measure: (match: Match, player: number) => number | null;
}

export function kdaOf(line: {
  kills: number;
  deaths: number;
  assists: number;
}): number {
  return (line.kills + line.assists) / Math.max(1, line.deaths);
}

function scoreboard(
  shape: Shape,
  read: (line: MatchPlayer) => number | null,
): Metric {
  return {
    shape,
    higherIsBetter: true,
    measure: (match, player) => read(at(match.players, player)),
  };
}

function atTen(shape: Shape, read: (own: PlayerTimeline) => number[]): Metric {
  return {
    shape,
    higherIsBetter: true,
    measure: ({timeline}, player) =>
      timeline?.sampleTimes.includes(LANING_ENDS_SEC)
        ? totalAt(
            read(at(timeline.players, player)),
            timeline.sampleTimes,
            LANING_ENDS_SEC,
          )
        : null,
  };
}

function logged(
  shape: Shape,
  read: (own: PlayerTimeline) => number | null,
): Metric {
  return {
    shape,
    higherIsBetter: true,
    measure: ({timeline, durationSec}, player) =>
      timeline?.cutOffAtSec === null &&
      holds(timeline, 'kills') &&
      durationSec >= LANING_ENDS_SEC
        ? read(at(timeline.players, player))
        : null,
  };
}

function killShare(match: Match, player: number): number | null {
  const {kills, assists} = at(match.players, player);
  const teamKills = teamKillsOf(match, sideOf(player));
  return teamKills === 0 ? null : Math.min(1, (kills + assists) / teamKills);
}

/** Confirming deaths costs as much as all other metrics together, so the ten players share one pass. */
const earlyDeathsOf = memoisedLast((match: Match) =>
  match.timeline
    ? confirmedDeaths(match, match.timeline).filter(
        death => death.timeSec <= LANING_ENDS_SEC,
      )
    : [],
);

function deathsAt10(match: Match, player: number): number | null {
  if (
    !match.timeline ||
    !holds(match.timeline, 'kills') ||
    (match.timeline.cutOffAtSec ?? match.durationSec) < LANING_ENDS_SEC
  ) {
    return null;
  }
  return sumBy(earlyDeathsOf(match), death => Number(death.player === player));
}

const TABLE = {
  gpm: scoreboard('amount', line => line.gpm),
  xpm: scoreboard('amount', line => line.xpm),
  kills: scoreboard('count', line => line.kills),
  deaths: {...scoreboard('count', line => line.deaths), higherIsBetter: false},
  assists: scoreboard('count', line => line.assists),
  kda: scoreboard('amount', kdaOf),
  lastHits: scoreboard('amount', line => line.lastHits),
  denies: scoreboard('count', line => line.denies),
  heroDamage: scoreboard('amount', line => line.heroDamage),
  towerDamage: scoreboard('amount', line => line.towerDamage),
  healing: scoreboard('amount', line => line.healing),
  killShare: {shape: 'amount', higherIsBetter: true, measure: killShare},
  lastHitsAt10: atTen('count', own => own.lastHits),
  deniesAt10: atTen('count', own => own.denies),
  goldAt10: atTen('amount', own => own.gold),
  xpAt10: atTen('amount', own => own.xp),
  deathsAt10: {shape: 'count', higherIsBetter: false, measure: deathsAt10},
  observers: logged('count', own => own.observerTimes.length),
  sentries: logged('count', own => own.sentryTimes.length),
  observersKilled: logged('count', own => own.observersKilled),
  campsStacked: logged('count', own => own.campsStacked),
  runes: logged('count', own => own.runeTimes.length),
  stunSec: logged('amount', own => own.stunSec),
} satisfies Record<string, Metric>;

export type MetricName = keyof typeof TABLE;

export const METRICS: Record<MetricName, Metric> = TABLE;

const NAMES = Object.keys(TABLE) as MetricName[];

export function mapMetrics<T>(
  value: (name: MetricName) => T,
): Record<MetricName, T> {
  // Copying a whole record keeps the result a fast object, which adding its keys one by one would not.
  const record: Record<MetricName, unknown> = {...TABLE};
  for (const name of NAMES) {
    record[name] = value(name);
  }
  return record as Record<MetricName, T>;
}
