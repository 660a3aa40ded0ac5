import './eventGlobals';
import {SOCKET_PING, SOCKET_PONG, SOCKET_REFUSAL_BASE} from '@gma/contract';
import attempt from 'lodash/attempt';
import random from 'lodash/random';
import ReconnectingWebSocket from 'partysocket/ws';
import {AppState} from 'react-native';
import type {ZodType} from 'zod';
import {API_URL} from '../config';
import {
  checkConnection,
  expectReply,
  noteReply,
  SILENCE_LIMIT_MS,
} from '../connectivity';
import {currentToken, endSession} from '../session';

/** On a screen that loads nothing, only the pings can show that the network hangs. */
const PING_EVERY_MS = 1_500;
const MOST_UNANSWERED_PINGS = 10;
const LONGEST_DELAY_MS = 15_000;
const SIGNED_OUT = 401;
/** Statuses that another try would only repeat. */
const FINAL_REFUSALS = [400, SIGNED_OUT, 403, 404, 409, 410];

interface SocketOptions<Frame> {
  path: string;
  /** A frame that does not fit, such as a newer backend's, is skipped. */
  frames: ZodType<Frame>;
  /** Sent beside the token, in the first frame of each connection. */
  hello?: object;
  onFrame(frame: Frame): void;
  /** The connection is gone. It comes back by itself, unless the backend refused it with a `status`. */
  onDown(refusal?: {status: number; code: string}): void;
}

/** Keeps a socket to the backend open for the current session. Returns how to close it. */
export function openSocket<Frame>({
  path,
  frames,
  hello,
  onFrame,
  onDown,
}: SocketOptions<Frame>): () => void {
  const token = currentToken();
  const socket = new ReconnectingWebSocket(
    API_URL.replace(/^http/, 'ws') + path,
    [],
    {
      // Random, so that a restarted backend is not met by every phone at once.
      minReconnectionDelay: random(500, 1500),
      maxReconnectionDelay: LONGEST_DELAY_MS,
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: 10_000,
      maxEnqueuedMessages: 0,
    },
  );

  // A phone that changes network is left with a connection that looks open and carries nothing.
  let unanswered = 0;
  const pinger = setInterval(() => {
    if (unanswered >= MOST_UNANSWERED_PINGS) {
      socket.reconnect();
    } else if (
      AppState.currentState !== 'background' &&
      socket.send(SOCKET_PING)
    ) {
      unanswered++;
      expectReply(SILENCE_LIMIT_MS - PING_EVERY_MS);
    }
  }, PING_EVERY_MS);
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active' && socket.readyState !== socket.OPEN) {
      socket.reconnect();
    }
  });

  function close(): void {
    clearInterval(pinger);
    appState.remove();
    socket.onclose = null;
    socket.close();
  }

  socket.onopen = () => socket.send(JSON.stringify({...hello, token}));
  socket.onmessage = ({data}) => {
    unanswered = 0;
    noteReply();
    if (data !== SOCKET_PONG) {
      const frame = frames.safeParse(attempt(JSON.parse, data));
      if (frame.success) {
        onFrame(frame.data);
      }
    }
  };
  socket.onclose = ({code, reason}) => {
    unanswered = 0;
    const status = code - SOCKET_REFUSAL_BASE;
    if (!FINAL_REFUSALS.includes(status)) {
      void checkConnection();
      onDown();
      return;
    }
    close();
    onDown({status, code: reason});
    if (status === SIGNED_OUT && token === currentToken()) {
      void endSession();
    }
  };
  return close;
}
