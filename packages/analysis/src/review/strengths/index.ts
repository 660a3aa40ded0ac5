import {habitByKind} from '../../habits';
import {hasPlayed, type PlayerView} from '../../study/playerView';
import type {LaneResult} from '../../study/lanes';
import {bestFigures, type FigureStrength} from './figures';
import {bestMoments, type MomentStrength} from './moments';

export type {GoodPlay} from './moments';
export type {PraisedMetric} from './praisedFigures';
export type {FigureStrength, MomentStrength};

export type StrengthFacts =
  MomentStrength | {kind: 'won_lane'; lane: LaneResult} | FigureStrength;

const MIN_STRENGTHS = 2;
const MAX_STRENGTHS = 4;

/** `faults` are the kinds of habit that the review criticises, so that it praises nothing like them. */
export function strengthsOf(
  view: PlayerView,
  mistakeTimes: readonly number[],
  faults: readonly string[],
): StrengthFacts[] {
  const timed = view.replay && hasPlayed(view) ? view : null;
  const found: StrengthFacts[] = timed ? bestMoments(timed, mistakeTimes) : [];
  const lane = timed?.lane?.outcome === 'won' ? timed.lane : null;
  if (lane) {
    found.push({kind: 'won_lane', lane});
  }
  return [
    ...found,
    ...bestFigures(
      view,
      MIN_STRENGTHS - found.length,
      MAX_STRENGTHS - found.length,
      [
        ...faults.map(kind => habitByKind(kind)?.metric),
        lane ? 'lastHitsAt10' : undefined,
      ],
    ),
  ];
}
