import type {GameDigest, Lineup, LiveTip} from '@gma/contract';
import type {GivenTip} from './tip';
import {newTip} from './tips';

const TEAM_SIZE = 5;
/** Far beyond any real game: they only bound what a faulty feed can pile up. */
const MOST_REMEMBERED = {bans: 40, events: 60, items: 150};
const RESTART_SEC = 60;

/** The newest digest, with the heroes and events of all the earlier ones. */
export interface FollowedGame extends GameDigest {
  /** An item on the courier, or one that was sold, is in no slot. */
  everHeld: string[];
  focusKind: string | null;
  /** Tips stored by 0.1.0 and 0.2.0 hold their finished text. */
  tips: (GivenTip | LiveTip)[];
}

export function isAnotherGame(game: FollowedGame, next: GameDigest): boolean {
  if (game.matchId !== null || next.matchId !== null) {
    return game.matchId !== next.matchId;
  }
  return (
    (game.phase !== 'draft' && next.phase === 'draft') ||
    (game.phase === 'ended' && next.phase !== 'ended') ||
    (game.phase === 'in_game' && next.clockSec < game.clockSec - RESTART_SEC)
  );
}

/** `before` is null for a game's first digest. */
export function followGame(
  before: FollowedGame | null,
  digest: GameDigest,
  focusKind: string | null,
): FollowedGame {
  if (before?.phase === 'ended') {
    return {...before, result: before.result ?? digest.result};
  }
  const heroId = digest.heroId ?? before?.heroId ?? null;
  const game: FollowedGame = {
    ...digest,
    ...joinLineups(heroId, before ?? digest, digest),
    heroId,
    events: [...(before?.events ?? []), ...digest.events]
      .filter(
        (event, index, all) =>
          all.findIndex(
            ({kind, stamp}) => kind === event.kind && stamp === event.stamp,
          ) === index,
      )
      .slice(-MOST_REMEMBERED.events),
    everHeld: union(before?.everHeld ?? [], digest.items).slice(
      -MOST_REMEMBERED.items,
    ),
    focusKind,
    tips: before?.tips ?? [],
  };
  const tip = newTip(before ?? game, game, game.tips, focusKind);
  return tip ? {...game, tips: [...game.tips, tip]} : game;
}

/** Where the two disagree on a hero's side, the first is right: an illusion can wear an ally's face. */
export function joinLineups(
  ownHeroId: number | null,
  first: Lineup,
  second: Lineup,
): Lineup {
  const allies = union(
    first.allies,
    second.allies.filter(id => !first.enemies.includes(id)),
  )
    .filter(id => id !== ownHeroId)
    .slice(0, TEAM_SIZE - 1);
  return {
    allies,
    enemies: union(first.enemies, second.enemies)
      .filter(id => id !== ownHeroId && !allies.includes(id))
      .slice(0, TEAM_SIZE),
    bans: union(first.bans, second.bans).slice(0, MOST_REMEMBERED.bans),
  };
}

function union<T>(first: readonly T[], second: readonly T[]): T[] {
  return [...new Set([...first, ...second])];
}
