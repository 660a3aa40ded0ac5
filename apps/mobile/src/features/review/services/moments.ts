import type {
  CauseReport,
  Mistake,
  Recap,
  ReviewContent,
  Strength,
} from '@gma/contract';
import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import upperFirst from 'lodash/upperFirst';
import type {GlyphName} from '@shared/components';
import type {Accent} from '@shared/constants';

/** A step of the walk-through: a mistake, a best moment, another recorded death, or one of the causes of the result. */
export interface Moment {
  id: string;
  kind: 'mistake' | 'best' | 'cause' | 'death';
  timeSec: number;
  title: string;
  text: string;
  accent: Accent;
  /** A mistake's rank, or an icon. */
  mark: number | GlyphName;
  /** `points` are percentage points of win chance, negative for a loss. A cause has no price. */
  price: {points: number; wpBefore: number; wpAfter: number} | null;
  mistake: Mistake | null;
}

type Curve = ReviewContent['winProbability'];

const SEVERITY_ACCENTS = {
  blunder: 'bad',
  mistake: 'warning',
  minor: 'neutral',
} as const;
/** More would make the walk-through too long for a break between games. */
const MOST_MOMENTS = 10;
/** Whatever is this near to one of the player's moments is told by that moment. */
export const SAME_MOMENT_SEC = 45;

export function momentOfMistake(mistake: Mistake): Moment {
  const {rank, timeSec, title, wpBefore, wpAfter} = mistake;
  return {
    id: `mistake-${rank}`,
    kind: 'mistake',
    timeSec,
    title,
    text: mistake.happened,
    accent: SEVERITY_ACCENTS[mistake.severity],
    mark: rank,
    price: {points: -mistake.wpDelta, wpBefore, wpAfter},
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
  const {timeSec, wpGain, wpBefore, wpAfter} = moment;
  return {
    id: `best-${kind}-${timeSec}`,
    kind: 'best',
    timeSec,
    title,
    text,
    accent: 'good',
    mark: 'star',
    price: {points: wpGain, wpBefore, wpAfter},
    mistake: null,
  };
}

function momentOfCause({
  kind,
  timeSec,
  tone,
  title,
  text,
}: CauseReport): Moment | null {
  return timeSec === null
    ? null
    : {
        id: `cause-${kind}-${timeSec}`,
        kind: 'cause',
        timeSec,
        title,
        text,
        accent: tone,
        mark: tone === 'good' ? 'trending-up' : 'trending-down',
        price: null,
        mistake: null,
      };
}

function momentOfRecap({timeSec, where, text}: Recap): Moment {
  return {
    id: `death-${timeSec}`,
    kind: 'death',
    timeSec,
    title: upperFirst(where),
    text,
    accent: 'neutral',
    mark: 'skull-outline',
    price: null,
    mistake: null,
  };
}

/** In time order. None without a chart to put them on. */
export function momentsOf(review: ReviewContent): Moment[] {
  if (review.winProbability.length === 0) {
    return [];
  }
  const own = [
    ...review.mistakes.map(momentOfMistake),
    ...review.strengths.flatMap(strength => momentOfStrength(strength) ?? []),
  ];
  const causes = review.causes
    .flatMap(cause => momentOfCause(cause) ?? [])
    .filter(cause =>
      own.every(
        ({timeSec}) => Math.abs(timeSec - cause.timeSec) > SAME_MOMENT_SEC,
      ),
    );
  const deaths = review.recaps
    .filter(recap =>
      review.mistakes.every(({timeSec}) => timeSec !== recap.timeSec),
    )
    .map(momentOfRecap);
  return sortBy(
    [...own, ...causes, ...deaths].slice(0, MOST_MOMENTS),
    'timeSec',
  );
}

/** At most `count` of the moments, in their order. Mistakes are kept first, then best moments, then causes. */
export function foremost(moments: Moment[], count: number): Moment[] {
  const kept = sortBy(moments, ({kind}) =>
    ['mistake', 'best', 'cause'].indexOf(kind),
  ).slice(0, count);
  return moments.filter(moment => kept.includes(moment));
}

/** The index of the moment nearest to a second; 0 with none. */
export function nearestTo(moments: Moment[], timeSec: number): number {
  const distances = moments.map(each => Math.abs(each.timeSec - timeSec));
  return Math.max(0, distances.indexOf(Math.min(...distances)));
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
