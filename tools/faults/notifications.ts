import {createHash} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {Inbox} from '@gma/contract';
import {DAY_MS} from '@gma/server/clock';
import {
  startApnsStandIn,
  wasDelivered,
  type Answer,
  type ApnsStandIn,
  type SeenPush,
} from './apnsStandIn';
import {withArena, type Arena} from './arena';
import {forAll, groupsOf, until} from './pacing';
import {importedRegulars, problemsOf, type Regular} from './regulars';

const FRIENDS = 50;
const FOLLOWERS_EACH = 20;
const CRASHES = 4;
/** Every tenth follower also has an old phone, whose token is dead. */
const DEAD_TOKEN_EVERY = 10;
const FAULTS: Answer[] = [403, 403, 429, 429, 429, 500, 500, 500, 500];
const FAULT_CYCLE = 30;
const CUT_EVERY = 97;
/** Set once, after the last crash, which would end the silent connection by itself. */
let goesSilent = false;

const tokenOf = (phone: string, {accountId}: Regular): string =>
  createHash('sha256').update(`${phone}/${accountId}`).digest('hex');

const deadTokens = new Set<string>();

/** Friends finish games while APNs fails and the backend is killed. */
export async function failPushes(): Promise<string[]> {
  const apns = await startApnsStandIn();
  apns.answer = token => {
    const turn = apns.seen.length + 1;
    if (deadTokens.has(token)) {
      return 410;
    }
    if (goesSilent) {
      goesSilent = false;
      return 'silence';
    }
    if (turn % CUT_EVERY === 0) {
      return turn % 2 ? 'drop' : 'dropAfter';
    }
    return FAULTS[(turn * 7) % FAULT_CYCLE] ?? 200;
  };
  return withArena({...apns.env, LOG_LEVEL: 'silent'}, arena =>
    run(arena, apns),
  ).finally(apns.close);
}

async function run(arena: Arena, apns: ApnsStandIn): Promise<string[]> {
  const players = await importedRegulars(arena, {
    players: FRIENDS * (1 + FOLLOWERS_EACH),
    games: 1,
    lastAt: Date.now() - DAY_MS,
  });
  const friends = players.slice(0, FRIENDS);
  const followers = players.slice(FRIENDS);
  await forAll([...followers.entries()], ([index, follower]) =>
    setUpFollower(arena, follower, friends[index % FRIENDS], index),
  );

  for (const wave of groupsOf(friends, Math.ceil(FRIENDS / CRASHES))) {
    const seenBefore = apns.seen.length;
    for (const {accountId} of wave) {
      arena.addGame({accountIds: [accountId], endedAt: new Date()});
    }
    await forAll(wave, ({token}) =>
      arena.call(token, 'POST', '/import/refresh'),
    );
    await until('pushes in flight', () => apns.seen.length > seenBefore + 40);
    await arena.crash();
  }

  goesSilent = true;

  // The clock runs twenty times as fast, so that the later rounds come soon.
  const startedAt = Date.now();
  await until('every phone to get its push', async () => {
    await sleep(3000);
    await arena.setClock(new Date(startedAt + (Date.now() - startedAt) * 20));
    const reached = new Set(
      apns.seen.filter(wasDelivered).map(push => push.token),
    );
    return followers.every(follower => reached.has(tokenOf('new', follower)));
  }).catch(console.error);

  report(apns.seen);
  const found = await forAll(followers, follower =>
    check(arena, apns, follower),
  );
  return [...found.flat(), ...(await checkDeadTokens(arena, apns, followers))];
}

async function setUpFollower(
  arena: Arena,
  follower: Regular,
  friend: Regular | undefined,
  index: number,
): Promise<void> {
  const {token, accountId} = follower;
  const register = (session: string, phone: string): Promise<unknown> =>
    arena.call(session, 'PUT', '/notifications/device', {
      token: tokenOf(phone, follower),
    });
  await arena.call(token, 'POST', '/friends', {playerId: friend?.accountId});
  await register(token, 'new');
  if (index % DEAD_TOKEN_EVERY === 0) {
    const second = await arena.signIn(accountId);
    await register(second.token, 'old');
    deadTokens.add(tokenOf('old', follower));
  }
}

async function check(
  arena: Arena,
  apns: ApnsStandIn,
  follower: Regular,
): Promise<string[]> {
  const items = Inbox.parse(
    await arena.call(follower.token, 'GET', '/notifications'),
  ).notifications.filter(item => item.kind === 'friend_finished');
  const pushes = apns.seen.filter(
    push => push.token === tokenOf('new', follower),
  );
  return problemsOf(follower, [
    items.length !== 1 && `has ${items.length} in the inbox`,
    !pushes.some(wasDelivered) && 'got no push',
    pushes.some(push => push.headers['apns-collapse-id'] !== items[0]?.id) &&
      'got a push under another collapse ID',
  ]);
}

/** Once a token's 410 has been heard, a later notification must not be sent to it. */
async function checkDeadTokens(
  arena: Arena,
  apns: ApnsStandIn,
  followers: Regular[],
): Promise<string[]> {
  const owners = followers.filter(each => deadTokens.has(tokenOf('old', each)));
  const fire = async (kind: string): Promise<SeenPush[]> => {
    const from = apns.seen.length;
    await forAll(owners, ({token}) =>
      arena.call(token, 'POST', '/local/notifications', {kind}),
    );
    await sleep(3000);
    return apns.seen.slice(from);
  };
  apns.answer = token => (deadTokens.has(token) ? 410 : 200);
  // A crash or a cut connection can have swallowed a 410, so each gets one more.
  await fire('review_ready');
  return (await fire('weekly_report'))
    .filter(push => deadTokens.has(push.token))
    .map(push => `The dead token ${push.token} was kept`);
}

function report(seen: SeenPush[]): void {
  const answers: Record<string, number> = {};
  seen.forEach(({answer}) => (answers[answer] = (answers[answer] ?? 0) + 1));
  const delivered = seen.filter(wasDelivered);
  const phones = new Set(delivered.map(push => push.token)).size;
  console.log(
    `${FRIENDS * FOLLOWERS_EACH} notifications, ${CRASHES} crashes, ${seen.length} requests:`,
    answers,
  );
  console.log(`${phones} phones reached, ${delivered.length - phones} repeats`);
}
