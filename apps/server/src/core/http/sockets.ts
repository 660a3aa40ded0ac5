import {once} from 'node:events';
import {SOCKET_PING, SOCKET_PONG, type SocketHello} from '@gma/contract';
import type {WebSocket} from 'ws';
import type {ZodType} from 'zod';
import type {Topic} from '../bus';
import {SECOND_MS} from '../clock';
import type {Context} from '../context';
import {ApiError, badRequest, signedOut} from './errors';
import {countSocket, refuse, sendOrDrop} from './socketLimits';
import {PUBLIC, type Api, type Caller} from './types';

const HELLO_TIMEOUT_MS = 5 * SECOND_MS;
const HELLO_LIMIT_BYTES = 1024;
const PING_EVERY_MS = 30 * SECOND_MS;
const INTERNAL_ERROR = 1011;

/** A user's ID: one of their sessions has ended, or all. Their sockets check their tokens again. */
export const SESSION_ENDED: Topic<string> = {name: 'sockets.sessionEnded'};

/** One signed-in app on a socket. */
export interface AppSocket<Frame> {
  caller: Caller;
  send(frame: Frame): void;
  /** An `ApiError` closes it as a refusal; anything else as a fault, after which the app reconnects. */
  fail(error: unknown): void;
  /** Runs at once if it is closed already. */
  onClose(cleanUp: () => void): void;
}

interface SocketRoute<Hello, Frame> {
  path: string;
  summary: string;
  /** The first frame: `SocketHello`, or an extension of it. */
  hello: ZodType<Hello>;
  findCaller(ctx: Context, token: string): Promise<Caller | null>;
  /** What it throws goes to `app.fail`. */
  open(app: AppSocket<Frame>, hello: Hello): void | Promise<void>;
}

/** A socket on which the backend speaks to a signed-in app, for as long as its session lasts. */
export function socketRoute<Frame, Hello extends SocketHello = SocketHello>(
  api: Api,
  ctx: Context,
  route: SocketRoute<Hello, Frame>,
): void {
  api.get(
    route.path,
    {websocket: true, config: PUBLIC, schema: {summary: route.summary}},
    socket => {
      const connection = connectionOf<Frame>(ctx, socket);
      serve(ctx, socket, connection, route).catch(connection.fail);
    },
  );
}

/** An app whose token has yet to be checked. */
type Connection<Frame> = Omit<AppSocket<Frame>, 'caller'>;

function connectionOf<Frame>(
  {log}: Context,
  socket: WebSocket,
): Connection<Frame> {
  return {
    send: frame => sendOrDrop(socket, JSON.stringify(frame)),
    fail(err) {
      if (err instanceof ApiError) {
        refuse(socket, err);
      } else if (socket.readyState === socket.OPEN) {
        log.error({err}, 'A socket failed');
        socket.close(INTERNAL_ERROR);
      }
    },
    onClose(cleanUp) {
      if (socket.readyState === socket.CLOSED) {
        cleanUp();
      } else {
        socket.once('close', cleanUp);
      }
    },
  };
}

async function serve<Hello extends SocketHello, Frame>(
  ctx: Context,
  socket: WebSocket,
  connection: Connection<Frame>,
  route: SocketRoute<Hello, Frame>,
): Promise<void> {
  const hello = await readHello(socket, route.hello);
  connection.onClose(keepAlive(socket));

  let userId: string | undefined;
  async function checkToken(): Promise<Caller> {
    const found = await route.findCaller(ctx, hello.token);
    if (!found) {
      throw signedOut();
    }
    userId = found.id;
    return found;
  }
  const checkAgain = (): void => void checkToken().catch(connection.fail);
  // Listening starts first, so that a sign-out during the first check is not missed.
  connection.onClose(
    ctx.bus.subscribe(SESSION_ENDED, ended => {
      if (userId === undefined || userId === ended) {
        checkAgain();
      }
    }),
  );
  connection.onClose(ctx.bus.onReconnect(checkAgain));
  const caller = await checkToken();
  connection.onClose(countSocket(ctx, caller.id));
  await route.open({...connection, caller}, hello);
}

async function readHello<Hello>(
  socket: WebSocket,
  schema: ZodType<Hello>,
): Promise<Hello> {
  const signal = AbortSignal.timeout(HELLO_TIMEOUT_MS);
  const [frame] = await once(socket, 'message', {signal}).catch(() => {
    throw new ApiError(408, 'no_hello', 'The first frame did not come.');
  });
  if (Buffer.byteLength(frame) > HELLO_LIMIT_BYTES) {
    throw new ApiError(413, 'frame_too_large', 'The first frame is too large.');
  }
  try {
    return schema.parse(JSON.parse(String(frame)));
  } catch {
    throw badRequest('The first frame must be JSON, with the session token.');
  }
}

/** Drops an app that has vanished, and answers the app's own pings. Returns how to stop. */
function keepAlive(socket: WebSocket): () => void {
  let hasAnswered = true;
  socket.on('pong', () => (hasAnswered = true));
  socket.on('message', frame => {
    if (String(frame) === SOCKET_PING) {
      sendOrDrop(socket, SOCKET_PONG);
    }
  });
  const timer = setInterval(() => {
    if (hasAnswered) {
      hasAnswered = false;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, PING_EVERY_MS);
  return () => clearInterval(timer);
}
