import {
  LIVE_SOCKET_PATH,
  NOTIFICATION_SOCKET_PATH,
  SocketHello,
} from '@gma/contract';
import {expect, it, vi} from 'vitest';
import {MOST_FRAMES, MOST_SOCKETS_EACH} from '../core/http/socketLimits';
import {socketRoute} from '../core/http/sockets';
import {findCaller} from '../features/auth/sessions';
import {PATIENCE} from './support/client';
import {notifyingServer} from './support/notifyingServer';
import {connectApp, openApp} from './support/openApp';

const talkers = [];
const world = notifyingServer(async () => ({
  features: [
    {
      name: 'talker',
      routes: (api, ctx) =>
        socketRoute(api, ctx, {
          path: '/talker',
          summary: 'Hands its socket to the test',
          hello: SocketHello,
          findCaller,
          open: app => void talkers.push(app),
        }),
    },
  ],
}));

const FLOODS = {
  text: socket => socket.send('ping'),
  ping: socket => socket.ping(),
  pong: socket => socket.pong(),
};

it.for(
  [NOTIFICATION_SOCKET_PATH, LIVE_SOCKET_PATH].flatMap(path =>
    Object.keys(FLOODS).map(kind => [path, kind]),
  ),
)('closes %s on a flood of %s frames', async ([path, kind]) => {
  const player = await world.player();
  await player.post('/local/plan', {plan: 'ultimate'});
  const {pairCode: code} = await player.post('/live/pair');
  const hello = JSON.stringify({token: player.token, code});
  const app = await connectApp(world.server.url, hello, path);
  await app.hears({});
  for (let sent = 0; sent < 1000; sent++) {
    FLOODS[kind](app.socket);
  }
  expect(await app.closed).toBe(4429);
  expect(app.frames.length).toBeLessThanOrEqual(MOST_FRAMES + 1);
});

it('counts frames before the first message too', async () => {
  const app = await connectApp(world.server.url);
  for (let sent = 0; sent < 1000; sent++) {
    app.socket.ping();
  }
  expect(await app.closed).toBe(4429);
});

it('drops an app that does not read what it is sent', async () => {
  const {token} = await world.player();
  const app = await connectApp(
    world.server.url,
    JSON.stringify({token}),
    '/talker',
  );
  await vi.waitFor(() => expect(talkers).toHaveLength(1), PATIENCE);
  app.socket.pause();
  const [talker] = talkers;
  const closed = new Promise(resolve => talker.onClose(resolve));
  for (let sent = 0; sent < 200; sent++) {
    talker.send('x'.repeat(100_000));
  }
  await closed;
  app.socket.resume();
  expect(await app.closed).toBe(1006);
  expect(app.frames.length).toBeLessThan(200);
});

it("refuses a user's sockets past the limit, on any route, until one closes", async () => {
  const player = await world.player();
  const {url} = world.server;
  const apps = await Promise.all(
    Array.from({length: MOST_SOCKETS_EACH}, () => openApp(url, player)),
  );
  const extra = await connectApp(
    url,
    JSON.stringify({token: player.token}),
    '/talker',
  );
  expect(await extra.closed).toBe(4429);
  await openApp(url, await world.player());

  apps[0].socket.close();
  await apps[0].closed;
  await openApp(url, player);
});
