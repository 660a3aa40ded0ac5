import {heroName} from '@gma/analysis';
import {describe, expect, it} from 'vitest';
import {HOUR_MS, MINUTE_MS} from '../core/clock';

import {deleteUser} from '../features/account/deleteUser';
import {mentions, notifications} from '../features/notifications/tables';
import {reportsBuilt} from '../features/reports/hooks';
import {reviewReady} from '../features/reviews/hooks';
import {notifyingServer} from './support/notifyingServer';
import {connectApp, openApp} from './support/openApp';

const failing = new Set<string>();
const world = notifyingServer(async () => ({
  env: {LOG_LEVEL: 'silent'},
  features: [
    {
      name: 'saboteur',
      hooks: [
        reviewReady.subscribe(async (_ctx, _tx, {user}) => {
          if (failing.has(user.id)) {
            throw new Error('The review cannot be stored');
          }
        }),
      ],
    },
  ],
}));

describe('a review', () => {
  it('tells the hero, result and habit once, and reaches the open app', async () => {
    const player = await world.player();
    const app = await openApp(world.server.url, player);
    const match = await world.finish([player]);
    await app.hears({type: 'games'});
    expect(await player.items()).toEqual([]);

    const review = await player.review(match.id);
    await player.review(match.id);
    const [item, ...others] = await player.items();
    expect(others).toEqual([]);
    expect(item).toMatchObject({
      kind: 'review_ready',
      title: `Review ready: your ${review.heroName} ${review.result}`,
      body: expect.stringContaining(`Habit to fix: ${review.habitPlan.title}.`),
      target: {type: 'review', reviewId: review.id},
      read: false,
    });
    await app.hears({type: 'review', reviewId: review.id, status: 'ready'});
    await app.hears({alerts: [expect.objectContaining({id: item.id})]});

    const stranger = await world.player();
    await stranger.post('/notifications/read', {ids: [item.id]});
    expect((await player.inbox()).unread).toBe(1);
    expect(
      await player.post('/notifications/read', {ids: [item.id]}),
    ).toMatchObject({unread: 0, alerts: []});
  });

  it("waits for a subscriber's replay, and says nothing of a later upgrade", async () => {
    const player = await world.player();
    await player.post('/local/plan', {plan: 'pro'});
    const now = world.server.ctx.clock.now();
    const release = world.source.withholdTimeline(
      world.source.add([player.id], now),
    );
    await player.refresh();
    await world.server.settle();
    expect(await player.items()).toEqual([]);

    await world.server.advance(31 * MINUTE_MS);
    const [{id, target}] = await player.items('review_ready');
    release();
    await world.server.advance(HOUR_MS);
    const {depth, habitPlan} = await player.get(`/reviews/${target.reviewId}`);
    expect(depth).toBe('full');
    expect(await player.items()).toMatchObject([
      {id, body: expect.stringContaining(habitPlan.title)},
    ]);
  });

  it('leaves no notification when it fails, and tells the open app', async () => {
    const player = await world.player();
    const match = await world.finish([player]);
    const app = await openApp(world.server.url, player);
    failing.add(player.user.id);
    await player.post('/reviews', {matchId: match.id});
    await app.hears({type: 'review', status: 'failed'});
    expect(await player.items()).toEqual([]);
    expect((await player.get('/me')).reviewsUsedThisMonth).toBe(0);
  });

  it('collapses with others of its burst into one alert', async () => {
    const player = await world.player();
    await player.post('/local/plan', {plan: 'pro'});
    for (let game = 0; game < 3; game++) {
      await world.finish([player]);
    }
    const {notifications: items, alerts} = await player.inbox();
    expect(items).toHaveLength(3);
    expect(alerts).toMatchObject([
      {
        id: items[0].id,
        collapseId: items[2].id,
        body: `${items[0].body}\nAnd 2 more in your inbox.`,
      },
    ]);
    await world.server.advance(6 * MINUTE_MS);
    await world.finish([player]);
    expect((await player.inbox()).alerts).toHaveLength(2);
  });
});

describe('a weekly report', () => {
  it('tells each player of a crowd their own week once, unless they switched it off', async () => {
    const players = [
      await world.player(),
      await world.player(),
      await world.player(),
    ];
    await players[2].prefer({weeklyReport: false});
    const {ctx} = world.server;
    const reports = players.map(({user}, index) => ({
      id: crypto.randomUUID(),
      userId: user.id,
      weekStart: '2026-03-02',
      content: {games: 8, wins: 7 - index, scoreChange: -3, focusVerdict: null},
      nextFocus: {title: 'Enter fights second'},
    }));
    const tell = () =>
      ctx.db.transaction(tx => reportsBuilt.run(ctx, tx, reports));
    await tell();
    await tell();
    expect(
      await Promise.all(players.map(player => player.items())),
    ).toMatchObject([
      [
        {
          title: 'Weekly report: 7 wins, 1 loss',
          body: "Coach score down 3. This week's focus: Enter fights second.",
          target: {reportId: reports[0].id},
        },
      ],
      [
        {
          title: 'Weekly report: 6 wins, 2 losses',
          target: {reportId: reports[1].id},
        },
      ],
      [],
    ]);
  });
});

describe("a friend's game", () => {
  it('tells the name, hero, result and KDA after the poll', async () => {
    const [fan, friend] = [await world.player(), await world.player()];
    await fan.follow(friend);
    const match = world.source.add([friend.id], world.server.ctx.clock.now());
    await world.server.advance(10 * MINUTE_MS);
    const {heroId, kills, deaths, assists} = match.players[0];
    const verb = match.winner === 'radiant' ? 'won' : 'lost';
    expect(await fan.items()).toMatchObject([
      {
        kind: 'friend_finished',
        title: `Name ${friend.id} ${verb} as ${heroName(heroId)}`,
        body: expect.stringContaining(`${kills}/${deaths}/${assists}`),
        target: {playerId: String(friend.id), matchId: match.id},
      },
    ]);
    expect(await friend.items()).toEqual([]);

    expect((await fan.inbox()).alerts).toHaveLength(1);
    await world.server.advance(2 * HOUR_MS);
    expect(await fan.inbox()).toMatchObject({unread: 1, alerts: []});
  });

  it('is no news in a first import, when late, when muted, or when shared', async () => {
    const fan = await world.player();
    const newcomer = await world.server.signIn(4001);
    await fan.follow({id: 4001});
    await world.finish([{...newcomer, id: 4001}]);

    const friend = await world.player();
    await fan.follow(friend);
    await world.finish([friend], 30 * HOUR_MS);
    await world.finish([friend, fan]);
    await fan.ok('PATCH', `/friends/${friend.id}`, {notify: false});
    await world.finish([friend]);
    await fan.ok('PATCH', `/friends/${friend.id}`, {notify: true});
    await fan.prefer({friendFinished: false});
    await world.finish([friend]);
    expect(await fan.items()).toEqual([]);

    await fan.prefer({friendFinished: true});
    await world.finish([friend]);
    expect(await fan.items()).toHaveLength(1);
  });

  it('names a party once, also a friend whose copy comes later, and forgets who leaves', async () => {
    const [fan, first, second, third] = [
      await world.player(),
      await world.player(),
      await world.player(),
      await world.player(),
    ];
    await Promise.all([first, second, third].map(fan.follow));
    const {ctx} = world.server;
    const match = world.source.add([first.id, second.id], ctx.clock.now());
    await first.refresh();
    const [{id, title}] = await fan.items();
    expect(title).toMatch(`Name ${first.id} and Name ${second.id}`);
    expect(world.source.fetched.filter(each => each === match.id)).toHaveLength(
      1,
    );

    match.players[5].accountId = third.id;
    await third.refresh();
    const [joined, ...others] = await fan.items();
    expect(others).toEqual([]);
    expect(joined.id).toBe(id);
    expect(joined.title).toMatch(' beat ');
    expect(joined.body.split('\n')).toHaveLength(3);

    await deleteUser(ctx, first.user.id);
    const left = JSON.stringify([
      await fan
        .inbox()
        .then(inbox => inbox.notifications.map(({id: _, ...item}) => item)),
      await fan.get('/friends'),
      await ctx.db.select().from(mentions),
    ]);
    expect(left).not.toMatch(
      new RegExp(`Name ${first.id}|"${first.id}"|${first.user.id}`),
    );
    expect(left).toMatch(`Name ${second.id}`);

    await fan.ok('DELETE', `/friends/${second.id}`);
    await deleteUser(ctx, third.user.id);
    expect(await fan.inbox()).toEqual({
      notifications: [],
      unread: 0,
      alerts: [],
    });
    const stored = await ctx.db.select().from(notifications);
    expect(stored.filter(row => row.id === id)).toEqual([]);
  });
});

describe('settings', () => {
  it('start on, change one at a time, and refuse an unknown name', async () => {
    const player = await world.player();
    await player.prefer({});
    await player.prefer({reviewReady: false});
    expect(await player.prefer({quietHours: false})).toEqual({
      reviewReady: false,
      weeklyReport: true,
      friendFinished: true,
      quietHours: false,
      canTest: true,
    });
    const typo = await player.send('PATCH', '/notifications/settings', {
      friends: false,
    });
    expect(typo.status).toBe(400);
    await player.review((await world.finish([player])).id);
    expect(await player.items()).toEqual([]);
  });
});

describe('the socket', () => {
  it('hands over what was missed, and answers pings', async () => {
    const player = await world.player();
    await player.post('/local/notifications', {kind: 'weekly_report'});
    const app = await openApp(world.server.url, player);
    expect(app.frames[0]).toMatchObject({
      wasPushed: false,
      alerts: [{kind: 'weekly_report', userId: player.user.id}],
    });
    app.socket.send('ping');
    await app.hears({type: 'pong'});
  });

  it.for([
    ['an unknown token', '{"token":"nope"}', 4401],
    ['no token', '{}', 4400],
    ['no JSON', 'hello', 4400],
    ['a long frame', 'x'.repeat(2000), 4413],
    ['a huge frame', 'x'.repeat(70_000), 1009],
    ['silence', undefined, 4408],
  ])('refuses %s', async ([, hello, code]) => {
    const app = await connectApp(world.server.url, hello);
    expect(await app.closed).toBe(code);
    expect(app.frames).toEqual([]);
  });

  it('ends with its own session, and with its user', async () => {
    const phone = await world.player();
    const tablet = await world.server.signIn(phone.id);
    const onPhone = await openApp(world.server.url, phone);
    const onTablet = await openApp(world.server.url, tablet);
    await phone.ok('DELETE', '/session');
    expect(await onPhone.closed).toBe(4401);
    await tablet.post('/local/notifications', {kind: 'review_ready'});
    await onTablet.hears({type: 'inbox'});
    await deleteUser(world.server.ctx, phone.user.id);
    expect(await onTablet.closed).toBe(4401);
  });
});
