import type {Strength} from '@gma/contract';
import {habitByKind} from '../../habits';
import {hasPlayed, type PlayerView} from '../../study/playerView';
import {laneInWords} from '../laneNotes';
import {bestFigures} from './figures';
import {bestMoments} from './moments';

const MIN_STRENGTHS = 2;
const MAX_STRENGTHS = 4;

/** `faults` are the kinds of habit that the review criticises, so that it praises nothing like them. */
export function strengthsOf(
  view: PlayerView,
  mistakeTimes: readonly number[],
  faults: readonly string[],
): Strength[] {
  const timed = view.replay && hasPlayed(view) ? view : null;
  const found = timed ? bestMoments(timed, mistakeTimes) : [];
  const lane = timed?.lane?.outcome === 'won' ? timed.lane : null;
  if (lane) {
    found.push({
      kind: 'won_lane',
      title: 'Won the lane',
      text: laneInWords(lane, view),
      moment: null,
    });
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
