import {
  FREE_REVIEWS_PER_MONTH,
  ImportStatus,
  Inbox,
  MatchDetail,
  Review,
  Session,
  User,
  type NotificationKind,
} from '@gma/contract';
import {forAll, groupsOf, Refusal, until, type Arena} from './crowd';

const HOUR_MS = 3_600_000;

/** A free player with several games. */
export interface Regular {
  accountId: number;
  token: string;
  matchIds: number[];
  /** The reviews that the backend has acknowledged. */
  reviewIds: Set<string>;
}

/** Signs players in, ten to a lobby, with an hourly game each up to `lastAt`. Nothing is imported yet. */
export async function regulars(
  arena: Arena,
  {players, games, lastAt}: {players: number; games: number; lastAt: number},
): Promise<Regular[]> {
  const accounts = Array.from({length: players}, (_, n) => 100_000 + n);
  const seats = groupsOf(accounts, 10).flatMap(accountIds => {
    const matchIds = Array.from({length: games}, (_, n) =>
      arena.addGame({accountIds, endedAt: new Date(lastAt - n * HOUR_MS)}),
    );
    return accountIds.map(accountId => ({accountId, matchIds}));
  });
  return forAll(seats, async seat => {
    const {token} = Session.parse(
      await arena.call('', 'POST', '/session', {playerId: seat.accountId}),
    );
    return {...seat, token, reviewIds: new Set<string>()};
  });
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
