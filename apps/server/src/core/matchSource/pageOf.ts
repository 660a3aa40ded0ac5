import {HISTORY_PAGE_SIZE, type HistoryEntry, type HistoryPage} from './types';

/** One page of a history that is held whole, newest first. A game added meanwhile only causes a repeat. */
export function pageOf(
  games: HistoryEntry[],
  cursor: string | null,
): HistoryPage {
  const from = Number(cursor);
  const to = from + HISTORY_PAGE_SIZE;
  return {
    games: games.slice(from, to),
    nextCursor: to < games.length ? String(to) : null,
    revision: `${games.length}/${games.filter(game => game.hasTimeline).length}`,
  };
}
