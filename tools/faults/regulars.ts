import {
  FREE_REVIEWS_PER_MONTH,
  ImportStatus,
  Inbox,
  MatchDetail,
  Review,
  User,
  type NotificationKind,
} from '@gma/contract';
import {HOUR_MS} from '@gma/server/clock';
import {Refusal} from '../client';
import type {Arena} from './arena';
import {forAll, groupsOf, until} from './pacing';

/** A signed-in player, on the free plan at first. */
export interface Regular {
  accountId: number;
  token: string;
  matchIds: number[];
  /** The reviews that the backend has acknowledged. */
  reviewIds: Set<string>;
}

interface Crowd {
  players: number;
  games: number;
  /** When their last game ended, in milliseconds. */
  lastAt: number;
}

/** Signs players in, ten to a lobby, with an hourly game each up to `lastAt`. Nothing is imported yet. */
export async function regulars(
  arena: Arena,
  {players, games, lastAt}: Crowd,
): Promise<Regular[]> {
  const accounts = Array.from({length: players}, (_, n) => 100_000 + n);
  const seats = groupsOf(accounts, 10).flatMap(accountIds => {
    const matchIds = Array.from({length: games}, (_, n) =>
      arena.addGame({accountIds, endedAt: new Date(lastAt - n * HOUR_MS)}),
    );
    return accountIds.map(accountId => ({accountId, matchIds}));
  });
  return forAll(seats, async seat => {
    const {token} = await arena.signIn(seat.accountId);
    return {...seat, token, reviewIds: new Set<string>()};
  });
}

/** The same, with their games imported. */
export async function importedRegulars(
  arena: Arena,
  crowd: Crowd,
): Promise<Regular[]> {
  const players = await regulars(arena, crowd);
  await startImports(arena, players);
  await awaitImports(arena, players);
  return players;
}

export async function importOf(
  arena: Arena,
  {token}: Regular,
): Promise<ImportStatus> {
  return ImportStatus.parse(await arena.call(token, 'GET', '/import'));
}

export async function startImports(
  arena: Arena,
  players: Regular[],
): Promise<void> {
  await forAll(players, ({token}) =>
    arena.call(token, 'POST', '/import/refresh'),
  );
}

export async function awaitImports(
  arena: Arena,
  players: Regular[],
): Promise<void> {
  await forAll(players, player =>
    until('an import', async () => !(await importOf(arena, player)).running),
  );
}

/** Asks for a review of every game at once, which is more than the quota allows. */
export async function askForReviews(
  arena: Arena,
  player: Regular,
): Promise<void> {
  const asked = await Promise.allSettled(
    player.matchIds.map(async matchId => {
      const reply = await arena.call(player.token, 'POST', '/reviews', {
        matchId,
      });
      player.reviewIds.add(Review.parse(reply).id);
    }),
  );
  for (const each of asked) {
    const isSpent =
      each.status === 'rejected' &&
      each.reason instanceof Refusal &&
      each.reason.status === 403;
    if (each.status === 'rejected' && !isSpent) {
      throw each.reason;
    }
  }
}

export async function countInInbox(
  arena: Arena,
  {token}: Regular,
  kind: NotificationKind,
): Promise<number> {
  const inbox = Inbox.parse(await arena.call(token, 'GET', '/notifications'));
  return inbox.notifications.filter(item => item.kind === kind).length;
}

/** Waits until none of the player's reviews is pending, and returns what is wrong with them. */
export async function checkReviews(
  arena: Arena,
  player: Regular,
): Promise<string[]> {
  const get = (path: string): Promise<unknown> =>
    arena.call(player.token, 'GET', path);
  let reviews: {id: string; status: string}[] = [];
  await until('the pending reviews', async () => {
    const details = await forAll(player.matchIds, id => get(`/matches/${id}`));
    reviews = details.flatMap(each => MatchDetail.parse(each).review ?? []);
    return reviews.every(({status}) => status !== 'pending');
  });
  const ready = reviews
    .filter(({status}) => status === 'ready')
    .map(({id}) => id);
  const spent = User.parse(await get('/me')).reviewsUsedThisMonth;
  const told = await countInInbox(arena, player, 'review_ready');
  return problemsOf(player, [
    [...player.reviewIds].some(id => !ready.includes(id)) &&
      'lost an acknowledged review',
    ready.length < reviews.length && 'has a failed review',
    spent !== ready.length && `spent ${spent} on ${ready.length} reviews`,
    spent > FREE_REVIEWS_PER_MONTH && 'went over the quota',
    told !== ready.length &&
      `was told ${told} times of ${ready.length} reviews`,
  ]);
}

export function problemsOf(
  {accountId}: {accountId: number},
  faults: (string | false)[],
): string[] {
  return faults.flatMap(fault => (fault ? `Player ${accountId} ${fault}` : []));
}
