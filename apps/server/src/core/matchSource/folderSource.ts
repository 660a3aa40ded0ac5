import {statSync} from 'node:fs';
import {SECOND_MS} from '../clock';
import {SetupError} from '../config';
import {FolderIndex, type IndexedMatch} from './FolderIndex';
import {pageOf} from './pageOf';
import type {KnownPlayer, MatchSource, SourceContext} from './types';

/** A folder of match files. A game shows once it has ended by the server's clock. */
export function folderSource(
  folder: string,
  {clock, log, closing}: SourceContext,
): MatchSource {
  if (!statSync(folder, {throwIfNoEntry: false})?.isDirectory()) {
    throw new SetupError(`--matches: there is no folder ${folder}`);
  }
  const index = new FolderIndex(folder, log, closing);
  // A head start only: whoever needs the index refreshes it, and sees any error.
  index.refresh().catch(() => {});

  const hasEnded = (match: IndexedMatch): boolean =>
    match.endedAt * SECOND_MS <= clock.now().getTime();
  const gamesOf = (accountId: number): IndexedMatch[] =>
    index.byAccount.get(accountId)?.filter(hasEnded) ?? [];

  function playerOf(accountId: number): KnownPlayer {
    const seats = (index.byAccount.get(accountId) ?? []).map(match =>
      match.players.find(player => player.accountId === accountId),
    );
    return {
      accountId,
      name: seats.find(seat => seat?.name)?.name ?? '',
      bracket: seats.find(seat => seat?.bracket)?.bracket ?? null,
      games: gamesOf(accountId).length,
    };
  }

  return {
    // A scoreboard's file can be replaced by a parsed one.
    bringsReplays: true,
    async profile(accountId) {
      await index.refresh();
      const {name, bracket} = playerOf(accountId);
      return index.byAccount.has(accountId)
        ? {name, bracket, avatarUrl: '', simulated: false}
        : null;
    },
    async history(accountId, cursor) {
      await index.refresh();
      const games = gamesOf(accountId);
      return games.length === 0
        ? 'private'
        : pageOf(
            games.map(game => ({...game, locator: game.path})),
            cursor,
          );
    },
    async match({matchId, locator}) {
      // A locator comes from a history that has just been read.
      if (!locator) {
        await index.refresh();
      }
      const match = index.byId.get(matchId);
      return match && hasEnded(match) ? index.read(match.path) : null;
    },
    async players() {
      await index.refresh();
      return [...index.byAccount.keys()]
        .map(playerOf)
        .filter(player => player.games > 0)
        .sort((a, b) => b.games - a.games || a.accountId - b.accountId);
    },
  };
}
