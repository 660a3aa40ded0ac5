import type {RoutineKind} from '@gma/analysis';

interface RoutineWords {
  title: string;
  /** What a goal on it counts, as a label. */
  measure: string;
  /** Finishes "You won 3 of 14 games …". */
  when: string;
  steps: readonly string[];
}

export const ROUTINE_WORDS: Record<RoutineKind, RoutineWords> = {
  wide_pool: {
    title: 'Stay with the heroes that you know',
    measure: 'Picks outside your pool',
    when: 'on a hero that you had not played lately',
    steps: [
      'Write down three heroes for your main position, and one for your second.',
      'Pick from that list, even when a counter-pick looks better.',
      'Learn a new hero in unranked games first, one at a time.',
    ],
  },
  playing_on: {
    title: 'Take a break after a loss',
    measure: 'Games begun straight after a loss',
    when: 'begun within 20 minutes of a loss',
    steps: [
      'After a loss, leave the desk for 20 minutes before you queue.',
      'Read the review of the loss, and take one thing from it.',
      'After two losses in a row, stop for the day.',
    ],
  },
};
