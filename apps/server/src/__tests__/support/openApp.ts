import {once} from 'node:events';
import {expect, onTestFinished, vi} from 'vitest';
import {WebSocket} from 'ws';
import {PATIENCE} from './client';

/** The notification socket as an app holds it, until the current test ends. */
export async function connectApp(
  url: string,
  hello?: string,
  path = '/notifications/socket',
) {
  const socket = new WebSocket(url.replace('http', 'ws') + path);
  onTestFinished(() => socket.terminate());
  const frames = [];
  socket.on('message', data =>
    frames.push(String(data) === 'pong' ? {type: 'pong'} : JSON.parse(data)),
  );
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  if (hello !== undefined) {
    socket.send(hello);
  }
  return {
    socket,
    frames,
    closed,
    /** Waits for a frame that holds the given fields. */
    hears: (fields: object) =>
      vi.waitFor(
        () => expect(frames).toContainEqual(expect.objectContaining(fields)),
        PATIENCE,
      ),
  };
}

export async function openApp(url: string, {token}: {token: string}) {
  const app = await connectApp(url, JSON.stringify({token}));
  await app.hears({type: 'connected'});
  return app;
}
