import {once} from 'node:events';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {
  LIVE_SOCKET_PATH,
  LiveSession,
  NOTIFICATION_SOCKET_PATH,
  SOCKET_PING,
} from '@gma/contract';
import {WebSocket} from 'ws';
import {withArena, type Arena} from './arena';

const HEAP_MB = 256;
const FLOOD_LIMIT_MS = 10_000;
const FRAMES_AT_ONCE = 1000;
/** Keeps this process's own memory small while the backend does not read. */
const MOST_QUEUED_BYTES = 1024 * 1024;

const FLOODS: Record<string, (socket: WebSocket) => void> = {
  'ping texts': socket => socket.send(SOCKET_PING),
  'protocol pings': socket => socket.ping('x'.repeat(125)),
  'protocol pongs': socket => socket.pong(),
  'fragments of one message': socket => socket.send('', {fin: false}),
};

/** A signed-in socket sends frames without end and never reads, on each route, to a backend with a small heap. */
export async function floodSockets(): Promise<string[]> {
  const {NODE_OPTIONS = ''} = process.env;
  process.env.NODE_OPTIONS = `${NODE_OPTIONS} --max-old-space-size=${HEAP_MB}`;
  return withArena({LOG_LEVEL: 'silent'}, run).finally(() => {
    process.env.NODE_OPTIONS = NODE_OPTIONS;
  });
}

async function run(arena: Arena): Promise<string[]> {
  const {token} = await arena.signIn(100_000);
  await arena.call(token, 'POST', '/local/plan', {plan: 'ultimate'});
  const {pairCode: code} = LiveSession.parse(
    await arena.call(token, 'POST', '/live/pair'),
  );

  const problems = [];
  for (const path of [NOTIFICATION_SOCKET_PATH, LIVE_SOCKET_PATH]) {
    for (const [name, sendFrame] of Object.entries(FLOODS)) {
      const socket = new WebSocket(arena.url.replace('http', 'ws') + path);
      await once(socket, 'open');
      socket.send(JSON.stringify({token, code}));
      await once(socket, 'message');
      const lastedMs = await flood(socket, sendFrame);
      console.log(`${path}, ${name}: open for ${lastedMs} ms`);
      if (lastedMs >= FLOOD_LIMIT_MS) {
        problems.push(`${path} was not closed by ${name}`);
      }
      // Throws if the backend has died.
      await arena.call(token, 'GET', '/me');
    }
  }
  return problems;
}

/** Returns how long the socket stayed open. */
async function flood(
  socket: WebSocket,
  sendFrame: (socket: WebSocket) => void,
): Promise<number> {
  const startedAt = Date.now();
  socket.pause();
  while (
    socket.readyState === socket.OPEN &&
    Date.now() - startedAt < FLOOD_LIMIT_MS
  ) {
    if (socket.bufferedAmount < MOST_QUEUED_BYTES) {
      Array.from({length: FRAMES_AT_ONCE}, () => sendFrame(socket));
    }
    await nextTurn();
  }
  socket.terminate();
  return Date.now() - startedAt;
}
