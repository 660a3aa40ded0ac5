import type {Match} from '@gma/analysis';

const FOLDS = 4;

/** Cross-validation split by match: every entry is judged once, by a fit that never saw its match. */
export function crossValidated<Entry extends {match: Match}, Result>(
  entries: Entry[],
  judge: (seen: Entry[], unseen: Entry[]) => Result[],
): Result[] {
  return Array.from({length: FOLDS}, (_, fold) =>
    judge(
      entries.filter(({match}) => match.id % FOLDS !== fold),
      entries.filter(({match}) => match.id % FOLDS === fold),
    ),
  ).flat();
}
