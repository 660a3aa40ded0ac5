import {gamePost} from '../../../../companion/src/__tests__/gamePosts';
import {digestOf} from '../../../../companion/src/digest';
import {DAY_MS} from '../../core/clock';
import {clientOf} from './client';
import type {ScriptedSource} from './ScriptedSource';

export const OWNER = 4001;
const FRIEND = 4002;

/** Lives a week as a player who uses every feature that stores something. */
export async function useEveryFeature(server, source: ScriptedSource) {
  const [match] = source.addHistory([OWNER, FRIEND], 6);
  const owner = await server.player(OWNER, 'Europe/Berlin');
  await server.player(FRIEND);

  const review = await owner.review(match.id);
  await owner.post(`/reviews/${review.id}/chat`, {text: 'Why did I die?'});
  await owner.post('/friends', {playerId: FRIEND});
  await owner.ok('PATCH', '/notifications/settings', {quietHours: false});
  await owner.ok('PUT', '/notifications/device', {token: 'ab'.repeat(32)});
  await owner.post('/goals', {
    metric: 'deaths',
    comparator: 'lte',
    target: 5.5,
    windowGames: 5,
  });
  const goal = await owner.post('/goals', {
    metric: 'custom',
    label: "Ward the enemy's jungle – всегда",
    windowGames: 5,
  });
  await owner.post('/local/purchases', {plan: 'ultimate', period: 'yearly'});

  await server.advance(DAY_MS);
  const later = source.add([OWNER], server.ctx.clock.now());
  const friends = source.add([FRIEND], server.ctx.clock.now());
  await server.advance(5 * DAY_MS);
  await owner.refresh();
  await owner.ok('PUT', `/goals/${goal.id}/games/${later.id}`, {passed: true});
  source.add([FRIEND], server.ctx.clock.now());
  await server.player(FRIEND);

  const {pairCode: code} = await owner.post('/live/pair');
  const {token: pairingToken} = await server.post('/live/companion', {code});
  await clientOf(() => server.url, pairingToken).post(
    '/live/feed',
    digestOf(gamePost('GAME_IN_PROGRESS', {hero: {id: 8}})),
  );
  await clientOf(() => server.url, pairingToken).post('/recordings', {
    matchId: 7_000_000_001,
    heroId: 8,
    deaths: [],
    path: [[600, 120, 120, 900, 500, 't', null, null]],
  });
  await server.settle();

  const [report] = (await owner.get('/reports')).reports;
  const [notification] = (await owner.get('/notifications')).notifications;
  return {
    owner,
    pairingToken,
    ids: [
      ...[review, goal, report, notification, owner.user].map(each => each.id),
      ...[match.id, later.id, friends.id, OWNER, FRIEND],
    ],
    /** Between them, these show all that the player has stored. */
    pages: [
      ...['/me', '/import', '/matches', '/stats', '/coach', '/goals'],
      ...['/reports', '/friends', '/billing', '/live'],
      ...['/notifications', '/notifications/settings'],
      `/matches/${match.id}`,
      `/reviews/${review.id}`,
      `/reviews/${review.id}/chat`,
      `/reports/${report.id}`,
      `/friends/${FRIEND}/matches/${friends.id}`,
    ],
  };
}

/** Fields that are stored. The rest are worked out when read, which a later release may do otherwise. */
const STORED = new Set(
  `id matchId playerId accountId heroId name plan timeZone status kind read notify quietHours
  label target passed text habit whatLostTheGame weekStart result kills imported store`.split(
    /\s+/,
  ),
);

/** The stored values that the pages show, each under its place in the reply. */
export async function storedFacts(client, pages: string[]) {
  const facts = {};
  function collect(place: string, value: unknown) {
    for (const [key, part] of Object.entries(value ?? {})) {
      if (typeof part === 'object') {
        collect(`${place}.${key}`, part);
      } else if (STORED.has(key)) {
        facts[`${place}.${key}`] = part;
      }
    }
  }
  for (const page of pages) {
    const reply = await client.get(page);
    // Nothing of these is stored as it is shown, but they must still answer.
    if (page !== '/coach' && page !== '/stats') {
      collect(page, reply);
    }
  }
  return facts;
}
