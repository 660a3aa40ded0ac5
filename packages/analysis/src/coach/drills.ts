/** Where a focus stands among its habit's five drills: 0 to 2 are the ladder's steps, and 3 and 4 its other approaches. */
export interface Drill {
  /** Those handed out so far, this week's last. */
  given: number[];
  /** Mondays since the focus began, graded or not. The words around it change with each. */
  mondays: number;
}

export const FIRST_DRILL: Drill = {given: [0], mondays: 0};

const AFTER_GOOD_WEEK = [0, 1, 2, 3, 4];
const AFTER_BAD_WEEK = [3, 4, 0, 1, 2];

/** The next step after a good week, and another approach after a bad one. Once all are tried, the one longest unused. */
export function withNextDrill(
  given: readonly number[],
  wentWell: boolean,
): number[] {
  const [next = 0] = (wentWell ? AFTER_GOOD_WEEK : AFTER_BAD_WEEK).toSorted(
    (a, b) => given.lastIndexOf(a) - given.lastIndexOf(b),
  );
  return [...given, next];
}
