import type {ListedMatch} from '@gma/contract';

/** An older loss is no longer remembered, so a newer win teaches more. */
const RECENT_REPLAYS = 10;

/** The game whose review would be the best first one. `matches` are newest first. */
export function bestFirstGame(matches: ListedMatch[]): ListedMatch | undefined {
  const recent = matches
    .filter(
      ({replay, kind}) =>
        replay === 'parsed' && (kind === 'normal' || kind === 'turbo'),
    )
    .slice(0, RECENT_REPLAYS);
  return recent.find(({result}) => result === 'loss') ?? recent[0];
}
