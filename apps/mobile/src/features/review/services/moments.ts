import type {Mistake, ReviewContent, Strength} from '@gma/contract';
import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import type {Accent} from '@shared/constants';

/** A mistake or a best moment: whatever has a marker on the chart. */
export interface Moment {
  id: string;
  timeSec: number;
  title: string;
  text: string;
  accent: Accent;
  /** Percentage points of win chance, negative for a loss. */
  points: number;
  wpBefore: number;
  wpAfter: number;
  mistake: Mistake | null;
}

type Curve = ReviewContent['winProbability'];

const SEVERITY_ACCENTS = {
  blunder: 'bad',
  mistake: 'warning',
  minor: 'neutral',
} as const;

export function momentOfMistake(mistake: Mistake): Moment {
  const {timeSec, title, wpBefore, wpAfter} = mistake;
  return {
    id: `mistake-${mistake.rank}`,
    timeSec,
    title,
    text: mistake.happened,
    accent: SEVERITY_ACCENTS[mistake.severity],
    points: -mistake.wpDelta,
    wpBefore,
    wpAfter,
    mistake,
  };
}

export function momentOfStrength({
  kind,
  title,
  text,
  moment,
}: Strength): Moment | null {
  if (!moment) {
    return null;
  }
  const {wpGain, ...priced} = moment;
  return {
    ...priced,
    id: `best-${kind}-${moment.timeSec}`,
    title,
    text,
    accent: 'good',
    points: wpGain,
    mistake: null,
  };
}

export function momentsOf({mistakes, strengths}: ReviewContent): Moment[] {
  return sortBy(
    [
      ...mistakes.map(momentOfMistake),
      ...strengths.flatMap(strength => momentOfStrength(strength) ?? []),
    ],
    'timeSec',
  );
}

/** The moments on either side of one of them, or of a second. */
export function neighboursOf(
  moments: Moment[],
  place: Moment | number,
): [earlier: Moment | undefined, later: Moment | undefined] {
  if (typeof place === 'number') {
    return [
      findLast(moments, ({timeSec}) => timeSec < place),
      moments.find(({timeSec}) => timeSec >= place),
    ];
  }
  // By index, since two can share a second.
  const index = moments.indexOf(place);
  return [moments[index - 1], moments[index + 1]];
}

/** The height of the drawn line at any second. */
export function chanceAt(curve: Curve, timeSec: number): number {
  const index = sortedIndexBy(curve, {timeSec, p: 0}, 'timeSec');
  const before = curve[index - 1];
  const after = curve[index];
  if (!before || !after) {
    return (before ?? after)?.p ?? 0.5;
  }
  return (
    before.p +
    ((after.p - before.p) * (timeSec - before.timeSec)) /
      (after.timeSec - before.timeSec)
  );
}

/** Moves ascending positions apart, as little as it can, until they are `gap` apart within `min..max`. */
export function spreadOut(
  positions: number[],
  gap: number,
  min: number,
  max: number,
): number[] {
  const step = Math.min(gap, (max - min) / Math.max(1, positions.length - 1));
  // Pushing everything right and pushing everything left both give a spread; their mean is balanced.
  return positions.map((_, index) => {
    const reach = positions.map((other, at) => other + (index - at) * step);
    const balanced =
      (Math.max(...reach.slice(0, index + 1)) +
        Math.min(...reach.slice(index))) /
      2;
    return Math.min(
      max - (positions.length - 1 - index) * step,
      Math.max(min + index * step, balanced),
    );
  });
}
