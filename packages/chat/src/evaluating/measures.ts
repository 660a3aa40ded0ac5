import {
  at,
  damageTaken,
  holds,
  LANING_ENDS_SEC,
  levelAtXp,
  METRICS,
  NOTABLE_Z,
  sampleIndexAt,
  sideOf,
  sumBy,
  type MetricName,
  type PlayerView,
} from '@gma/analysis';
import type {Band, ChatFact, Figure, Measure, Party, Span} from '@gma/wording';
import {isWithin, playersOf, type Answer, type Asking} from './answer';

/** A rate over the whole game is a total over a part of it. */
const OVER_TIME: Partial<Record<Measure, Measure>> = {
  gpm: 'gold',
  netWorth: 'gold',
  xpm: 'xp',
};

const AT_TEN: Partial<Record<Measure, MetricName>> = {
  lastHits: 'lastHitsAt10',
  denies: 'deniesAt10',
  gold: 'goldAt10',
  xp: 'xpAt10',
  deaths: 'deathsAt10',
};

function isMetric(measure: string): measure is MetricName {
  return measure in METRICS;
}

function valueOf(
  view: PlayerView,
  measure: Measure,
  span: Span | null,
): number | null {
  const {line, player, match} = view;
  if (!span) {
    if (measure === 'damageTaken') {
      return match.timeline && holds(match.timeline, 'damage')
        ? sumBy(damageTaken(match.timeline, player), ({dealer, amount}) =>
            sideOf(dealer) === view.side ? 0 : amount,
          )
        : null;
    }
    return isMetric(measure)
      ? METRICS[measure].measure(match, player)
      : measure === 'level'
        ? line.level
        : line.netWorth;
  }
  if (!view.replay) {
    return null;
  }
  const {own, replay} = view;
  const totalAt = (totals: number[], timeSec: number): number =>
    totals[sampleIndexAt(replay.timeline.sampleTimes, timeSec)] ?? 0;
  const count = (moments: number[]): number =>
    moments.filter(timeSec => isWithin(span, timeSec)).length;
  switch (measure) {
    case 'lastHits':
    case 'denies':
    case 'gold':
    case 'xp':
      return (
        totalAt(own[measure], span.toSec) -
        (span.fromSec > 0 && span.fromSec < span.toSec
          ? totalAt(own[measure], span.fromSec)
          : 0)
      );
    case 'level':
      return levelAtXp(totalAt(own.xp, span.toSec));
    case 'kills':
    case 'deaths':
      return count(
        replay.deaths
          .filter(
            death =>
              (measure === 'kills' ? death.killer : death.player) === player,
          )
          .map(({timeSec}) => timeSec),
      );
    case 'observers':
      return count(own.observerTimes);
    case 'sentries':
      return count(own.sentryTimes);
    case 'runes':
      return count(own.runeTimes);
    default:
      return null;
  }
}

export function bandOf(z: number, notable = NOTABLE_Z): Band {
  return z >= notable ? 'above' : z <= -notable ? 'below' : 'usual';
}

const CLEAR_GAP = {ratio: 1.5, amount: 2};

/** A figure that varies widely can be half the usual with a small z, and no player would call that usual. */
function bandAgainst(
  value: number,
  {expected, z}: {expected: number; z: number},
): Band {
  const [low, high] = [Math.min(value, expected), Math.max(value, expected)];
  return high >= CLEAR_GAP.ratio * low && high - low >= CLEAR_GAP.amount
    ? bandOf(value - expected, 0)
    : bandOf(z);
}

/** Null where the match cannot show it. */
export function figureOf(
  {study, me}: Asking,
  party: Party,
  named: Measure,
  span: Span | null = null,
): (Figure & {kind: 'figure'}) | null {
  const measure = (span && OVER_TIME[named]) ?? named;
  const values = playersOf(party, me).flatMap(
    player => valueOf(at(study.views, player), measure, span) ?? [],
  );
  const isAtTen =
    span?.toSec === LANING_ENDS_SEC &&
    [0, LANING_ENDS_SEC].includes(span.fromSec);
  const metric = span
    ? isAtTen && AT_TEN[measure]
    : isMetric(measure) && measure;
  const peers =
    typeof party === 'number' && metric
      ? at(study.comparisons, party)[metric]
      : null;
  const isMean = ['kda', 'killShare', 'level'].includes(measure);
  const value = sumBy(values, each => each) / (isMean ? values.length : 1);
  return values.length === 0
    ? null
    : {
        kind: 'figure',
        party,
        measure,
        span,
        value,
        usual: peers
          ? {value: peers.expected, band: bandAgainst(value, peers)}
          : null,
      };
}

/** "Did I stack?" asks for any, and "did I farm?" for a fair amount. */
const FEW = 30;

/** What a figure beside the usual one proves. */
export function truthsOf({measure, value, usual}: Figure): Answer['truths'] {
  if (!usual) {
    return {happened: value > 0};
  }
  const isBad = usual.band === (measure === 'deaths' ? 'above' : 'below');
  const [high, low] = [usual.band === 'above', usual.band === 'below'];
  return {
    happened: measure === 'deaths' || usual.value < FEW ? value > 0 : !isBad,
    good: !isBad,
    bad: isBad,
    fault: isBad,
    should: isBad,
    possible: isBad,
    late: isBad,
    early: !isBad,
    worse: isBad,
    better: !isBad && usual.band !== 'usual',
    high,
    more: high,
    low,
    less: low,
  };
}

export function timeDeadOf({
  replay,
  player,
  match,
}: PlayerView): ChatFact | null {
  const deadSec = sumBy(
    replay?.deathsOf[player] ?? [],
    death => death.backAtSec - death.timeSec,
  );
  return deadSec < 60
    ? null
    : {kind: 'timeDead', player, deadSec, share: deadSec / match.durationSec};
}
