import {SOCKET_REFUSAL_BASE} from '@gma/contract';
import type {WebSocket} from 'ws';
import {SECOND_MS} from '../clock';
import {perServer, type Context} from '../context';
import {ApiError} from './errors';

/** An app sends about 7 in a window. After a stall, two windows' worth can arrive at once. */
export const MOST_FRAMES = 50;
const FRAME_WINDOW_MS = 10 * SECOND_MS;
const MOST_UNSENT_BYTES = 1024 * 1024;
/** A phone holds two, and a change of network leaves dead ones for up to a minute. */
export const MOST_SOCKETS_EACH = 20;

export const SOCKET_OPTIONS = {
  maxPayload: 64 * 1024,
  maxFragments: 64,
  /** How long a closed socket waits for its app to agree. */
  closeTimeout: SECOND_MS,
};

export function refuse(socket: WebSocket, refusal: ApiError): void {
  socket.close(SOCKET_REFUSAL_BASE + refusal.statusCode, refusal.code);
}

/** Closes a socket that sends too often, the protocol's own pings and pongs included. */
export function limitFrames(socket: WebSocket): void {
  let windowEndsAt = 0;
  let frames = 0;
  function count(): void {
    const now = performance.now();
    if (now >= windowEndsAt) {
      windowEndsAt = now + FRAME_WINDOW_MS;
      frames = 0;
    }
    if (++frames === MOST_FRAMES + 1) {
      refuse(socket, new ApiError(429, 'too_many_frames', 'Too many frames.'));
      // Or it would be read at full speed until the close times out.
      socket.pause();
    }
  }
  socket.on('message', count).on('ping', count).on('pong', count);
}

/** Drops an app that has stopped reading. It could not read a close frame either. */
export function sendOrDrop(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) {
    socket.terminate();
  } else {
    socket.send(text);
  }
}

const openSocketsByUser = perServer(() => new Map<string, number>());

/** Counts one more socket of a user, or throws a 429. Returns what to call when it closes. */
export function countSocket(ctx: Context, userId: string): () => void {
  const counts = openSocketsByUser(ctx);
  const countNow = (): number => counts.get(userId) ?? 0;
  if (countNow() >= MOST_SOCKETS_EACH) {
    throw new ApiError(429, 'too_many_sockets', 'Too many open sockets.');
  }
  counts.set(userId, countNow() + 1);
  return () =>
    countNow() > 1 ? counts.set(userId, countNow() - 1) : counts.delete(userId);
}
