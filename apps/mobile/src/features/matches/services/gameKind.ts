import {
  COUNTED_KINDS,
  type GameKind,
  type MatchRow,
  type Queue,
} from '@gma/contract';

type Game = Pick<MatchRow, 'queue' | 'kind'>;

type ModeLabel =
  | `common:queue.${Queue}`
  | `common:gameKind.${Exclude<GameKind, 'normal' | 'turbo'>}`;

/** An ordinary game is labelled with its queue, and any other with its kind. */
export function modeLabelOf({queue, kind}: Game): ModeLabel {
  return kind === 'normal' || kind === 'turbo'
    ? `common:queue.${queue}`
    : `common:gameKind.${kind}`;
}

/** How much of the game counts in the stats and the score. */
export function countsOf({kind}: Game): 'whole' | 'resultOnly' | 'notCounted' {
  if (kind === 'ability_draft') {
    return 'resultOnly';
  }
  return COUNTED_KINDS.includes(kind) ? 'whole' : 'notCounted';
}
