import {UnusableMatchError, type Match} from '@gma/analysis';
import type {Clock} from '../clock';
import {UpstreamError, type Upstream} from '../upstream';
import {deliveredMatch} from './deliveredMatch';
import {STEAM_HISTORY, STEAM_NOT_EXPOSED, SteamHistory} from './replies';
import type {ReadSequence, SequenceRow} from './steamSequence';
import type {MatchStream, StreamPage} from './types';

const PAGE_SIZE = 100;
/** Valve hides high-rank games, so a page is full by the numbers that it covers, not by its length. */
const FULL_PAGE_NUMBERS = 90;
/** Where Steam fails a page for one of its matches, ever smaller pages close in on that match. */
const SMALLER_PAGES = [25, 5, 1];
/** Then the stream goes on at the first of these distances that answers. */
const SKIPS = [1, 10, 100];
/** Hidden games leave no longer gap between two rows. */
const LONGEST_GAP = 200;
/** Every player waits on the stream. */
const CALLER = {urgency: 'waiting'} as const;

export function steamStream(
  clock: Clock,
  api: Upstream,
  readSequence: ReadSequence,
): MatchStream {
  const gamesIn = (rows: SequenceRow[]): StreamPage['games'] =>
    rows.map(row => ({
      endedAt: row.start_time + row.duration,
      accountIds: row.players.flatMap(seat => seat.account_id ?? []),
      read: () => usableMatch(row, clock),
    }));

  async function pageNearBadMatch(from: number): Promise<StreamPage> {
    for (const count of SMALLER_PAGES) {
      const rows = await readSequence(from, count, CALLER);
      if (rows) {
        const next = Math.max(from + 1, positionAfter(from, rows));
        return {games: gamesIn(rows), next, isFull: true};
      }
    }
    for (const skip of SKIPS) {
      if (await readSequence(from + skip, 1, CALLER)) {
        return {games: [], next: from + skip, isFull: true};
      }
    }
    // An outage, in which nothing may be skipped.
    throw new UpstreamError('Steam serves no matches');
  }

  return {
    async end() {
      const {result} = await api.get(STEAM_HISTORY, {
        ...CALLER,
        schema: SteamHistory,
      });
      const numbers = (
        result.status === STEAM_NOT_EXPOSED ? [] : result.matches
      )
        .map(match => match.match_seq_num)
        .sort((a, b) => a - b);
      // The median, which one wrong number cannot move far.
      const median = numbers[Math.floor((numbers.length - 1) / 2)];
      if (median === undefined) {
        throw new UpstreamError('Steam lists no recent matches');
      }
      return median;
    },
    async page(from) {
      const rows = await readSequence(from, PAGE_SIZE, CALLER);
      if (!rows) {
        return pageNearBadMatch(from);
      }
      const next = positionAfter(from, rows);
      const isFull = next - from >= FULL_PAGE_NUMBERS;
      return {games: gamesIn(rows), next, isFull};
    },
  };
}

/** A number that stands far from the one before it is wrong, and following it would skip every match in between. */
function positionAfter(from: number, rows: SequenceRow[]): number {
  const numbers = [...new Set(rows.map(row => row.match_seq_num))]
    .filter(number => number >= from)
    .sort((a, b) => a - b);
  const gapBefore = (number: number, index: number): number =>
    number - (numbers[index - 1] ?? from);
  const last = numbers.findLast(
    (number, index) => gapBefore(number, index) <= LONGEST_GAP,
  );
  return last === undefined ? from : last + 1;
}

function usableMatch(row: SequenceRow, clock: Clock): Match | null {
  try {
    return deliveredMatch(row, clock);
  } catch (error) {
    if (error instanceof UnusableMatchError) {
      return null;
    }
    throw error;
  }
}
