import {sumBy} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';

type Texts = (string | null | undefined)[];

/** Each part's texts, with its mean length in 0.2.0 over the same matches. */
const PARTS: Record<
  string,
  [before: number, (review: ReviewContent) => Texts]
> = {
  mistakes: [
    135,
    ({mistakes, topKiller}) => [
      ...mistakes.flatMap(({text, betterMove}) => [text, betterMove?.text]),
      topKiller?.text,
    ],
  ],
  'what lost the game': [47, review => [review.whatLostTheGame]],
  'lane, fights and notes': [
    182,
    review => [
      review.verdict,
      ...review.caveats,
      review.laneNotes,
      review.fightNotes,
      ...review.fights.map(({part}) => part),
      review.draftNote,
      review.wardNotes,
    ],
  ],
  'your hero': [0, review => [review.heroNotes]],
  build: [44, review => [review.buildNotes]],
  'habit, praise and leaks': [
    136,
    review => [
      review.habit,
      review.recordNote,
      ...review.positives,
      ...review.leaks.map(({text}) => text),
    ],
  ],
};

/** Words in each part of the review. */
export function lengthOf(review: ReviewContent): number[] {
  return Object.values(PARTS).map(([, textsOf]) =>
    sumBy(textsOf(review), text => (text ? text.split(' ').length : 0)),
  );
}

/** A review may be no longer than it was in 0.2.0. */
export function printLength(lengths: number[][]): boolean {
  const parts = Object.entries(PARTS).map(([part, [before]], index) => ({
    part,
    '0.2.0': before,
    now: sumBy(lengths, words => words[index] ?? 0) / lengths.length,
  }));
  const all = {
    part: 'all',
    '0.2.0': sumBy(parts, part => part['0.2.0']),
    now: sumBy(parts, ({now}) => now),
  };
  console.log(`Mean words in ${lengths.length} full reviews of matches/`);
  console.table(
    [...parts, all].map(row => ({...row, now: Math.round(row.now)})),
  );
  return all.now <= all['0.2.0'];
}
