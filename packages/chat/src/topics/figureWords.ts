import {
  at,
  METRICS,
  NOTABLE_Z,
  peerGroupOf,
  roundTo,
  type MatchPlayer,
  type MetricName,
  type Standing,
} from '@gma/analysis';
import {percent, plural, sayPeers, whole} from '@gma/wording';
import type {Cue} from '../reading/cues';
import {decline, Who, type Asking, type Reply} from '../topic';

export interface Figure {
  cue: Cue;
  metric: MetricName;
  /** Completes "You ...". */
  did(amount: string, value: number): string;
  /** Said beside it. */
  beside?: MetricName[];
  /** For a player who fell short. */
  tip?: string;
}

export const FIGURES: Figure[] = [
  {
    cue: 'dewards',
    metric: 'observersKilled',
    did: n => `destroyed ${n} of the other side's observer wards`,
    beside: ['sentries'],
    tip: 'When they react to a move they should not have seen, put a sentry on the nearest high ground.',
  },
  {
    cue: 'sentries',
    metric: 'sentries',
    did: (n, value) => `placed ${n} ${plural(value, 'sentry ward')}`,
    beside: ['observersKilled'],
    tip: 'Carry a sentry to every objective.',
  },
  {
    cue: 'wards',
    metric: 'observers',
    did: (n, value) => `placed ${n} ${plural(value, 'observer ward')}`,
    beside: ['sentries', 'observersKilled'],
    tip: 'Observers are free: take one whenever you leave base, and place it where your team goes next.',
  },
  {
    cue: 'denies',
    metric: 'denies',
    did: (n, value) => `had ${n} ${plural(value, 'deny', 'denies')}`,
    beside: ['deniesAt10'],
    tip: 'Deny the ranged creep first: it is worth the most XP.',
  },
  {
    cue: 'lastHits',
    metric: 'lastHits',
    did: (n, value) => `had ${n} ${plural(value, 'last hit')}`,
    beside: ['lastHitsAt10'],
    tip: 'Clear a wave or a camp on the way to every move.',
  },
  {
    cue: 'towerDamage',
    metric: 'towerDamage',
    did: n => `dealt ${n} building damage`,
    tip: 'After a kill, hit the nearest tower before any camp.',
  },
  {
    cue: 'damage',
    metric: 'heroDamage',
    did: n => `dealt ${n} hero damage`,
    tip: 'Arrive before the fight starts, and hit what is in reach.',
  },
  {cue: 'healing', metric: 'healing', did: n => `healed allies for ${n}`},
  {
    cue: 'stacks',
    metric: 'campsStacked',
    did: (n, value) => `stacked ${n} ${plural(value, 'camp')}`,
    tip: 'Stack the nearest camp whenever you pass it late in a minute.',
  },
  {
    cue: 'runes',
    metric: 'runes',
    did: (n, value) => `took ${n} ${plural(value, 'rune')}`,
    tip: 'Push the wave just before a rune spawns, so that you get there first.',
  },
  {
    cue: 'stuns',
    metric: 'stunSec',
    did: (n, value) => `landed ${n} ${plural(value, 'second')} of stuns`,
  },
  {
    cue: 'killShare',
    metric: 'killShare',
    did: n => `took part in ${n} of the team's kills`,
    tip: 'Farm towards your team, so that you are near when a fight starts.',
  },
  {
    cue: 'xp',
    metric: 'xpm',
    did: n => `earned ${n} XPM`,
    tip: 'Take an empty lane between fights, rather than share one.',
  },
  {
    cue: 'farm',
    metric: 'gpm',
    did: n => `earned ${n} GPM`,
    beside: ['lastHits'],
    tip: 'Between fights, always be walking to the next wave or camp.',
  },
  {cue: 'gold', metric: 'gpm', did: n => `earned ${n} GPM`},
  {
    cue: 'assists',
    metric: 'assists',
    did: (n, value) => `had ${n} ${plural(value, 'assist')}`,
  },
  {cue: 'kda', metric: 'kda', did: n => `had a KDA of ${n}`},
  {
    cue: 'die',
    metric: 'deaths',
    did: (n, value) => `had ${n} ${plural(value, 'death')}`,
  },
  {
    cue: 'kill',
    metric: 'kills',
    did: (n, value) => `had ${n} ${plural(value, 'kill')}`,
  },
];

export function missing({me}: Asking): Reply {
  return decline(
    me.replay
      ? 'The data of this match does not have that figure.'
      : 'This match has only a scoreboard, which does not have that figure.',
  );
}

export function scoreline({kills, deaths, assists}: MatchPlayer): string {
  return `${kills}/${deaths}/${assists}`;
}

export function amountOf(metric: MetricName, value: number): string {
  if (metric === 'killShare') {
    return percent(value);
  }
  return value < 10 || metric === 'kda'
    ? String(roundTo(value, 1))
    : whole(value);
}

export function deed({metric, did}: Figure, value: number): string {
  return did(amountOf(metric, value), roundTo(value, 1));
}

/** 1 when notably better than the peers, -1 when worse. */
export function verdictOn(metric: MetricName, {z}: Standing): number {
  return Math.abs(z) < NOTABLE_Z
    ? 0
    : Math.sign(METRICS[metric].higherIsBetter ? z : -z);
}

/** `Below par: you had 80 last hits; 120 is usual for ...`, or null where the match lacks the figure. */
export function standingInWords(
  asking: Asking,
  cue: Cue,
  player: number,
): string | null {
  const view = at(asking.study.views, player);
  const figure = FIGURES.find(entry => entry.cue === cue);
  const standing = figure && view.standings[figure.metric];
  if (!figure || !standing) {
    return null;
  }
  const verdict = at(
    ['worse than par', 'about par', 'better than par'],
    verdictOn(figure.metric, standing) + 1,
  );
  if (figure.metric === 'kda') {
    // A few deathless games lift the mean KDA far above a typical one.
    const usual = (['kills', 'deaths', 'assists'] as const).map(metric =>
      whole(view.standings[metric]?.expected ?? 0),
    );
    return `${Who(asking, player)} went ${scoreline(view.line)}, a KDA of ${amountOf('kda', standing.value)}; ${usual.join('/')} is usual for ${sayPeers(peerGroupOf(view))}.`;
  }
  return `${Who(asking, player)} ${deed(figure, standing.value)}, which is ${verdict}: ${amountOf(figure.metric, standing.expected)} is usual for ${sayPeers(peerGroupOf(view))}.`;
}
