import {EventEmitter} from 'node:events';
import {
  CurrentLiveSession,
  LIVE_SOCKET_PATH,
  LiveChoices,
  LiveHello,
  LiveSession,
} from '@gma/contract';
import type {Context} from '../../core/context';
import type {Api} from '../../core/http';
import {socketRoute} from '../../core/http/sockets';
import {findCaller} from '../auth/sessions';
import {Mirror, type LiveFrame} from './Mirror';
import {LIVE_NEWS, type LiveNews} from './news';
import {issueCode} from './pairing';
import {
  describeSession,
  findSession,
  requireUltimate,
  setChoices,
  unpair,
} from './sessions';

export function phoneRoutes(api: Api, ctx: Context): void {
  api.get(
    '/live',
    {
      schema: {
        summary: "The caller's live session, if there is one",
        response: {200: CurrentLiveSession},
      },
    },
    async ({caller}) => {
      const found = await findSession(ctx).byUser(caller.id);
      return {
        session:
          found?.plan === 'ultimate' ? describeSession(found.session) : null,
      };
    },
  );

  api.post(
    '/live/pair',
    {
      schema: {
        summary: 'Make a code for the desktop companion; Ultimate only',
        response: {200: LiveSession},
      },
    },
    async ({caller}) => describeSession(await issueCode(ctx, caller.id)),
  );

  api.delete(
    '/live/pair',
    {schema: {summary: 'Unpair the companion, and forget its game'}},
    async ({caller}, reply) => {
      await unpair(ctx, caller.id);
      return reply.status(204).send();
    },
  );

  api.put(
    '/live/choices',
    {
      schema: {
        summary: 'Set the position, mode and picks that the feed hides',
        body: LiveChoices,
      },
    },
    async ({caller, body}, reply) => {
      requireUltimate(caller.plan);
      await setChoices(ctx, caller.id, body);
      return reply.status(204).send();
    },
  );
}

export function phoneSocket(api: Api, ctx: Context): void {
  /** Its events are user IDs. */
  const phones = new EventEmitter().setMaxListeners(0);
  ctx.bus.subscribe(LIVE_NEWS, batch =>
    batch.forEach(news => phones.emit(news.userId, news)),
  );

  socketRoute<LiveFrame, LiveHello>(api, ctx, {
    path: LIVE_SOCKET_PATH,
    summary: 'A socket of live events; its first frame is {token, code}',
    hello: LiveHello,
    findCaller,
    open(app, {code}) {
      const mirror = new Mirror(ctx, app, code);
      const hear = (news: LiveNews): void => mirror.hear(news);
      const catchUp = (): void => mirror.hear({hasChanged: true});
      phones.on(app.caller.id, hear);
      app.onClose(() => phones.off(app.caller.id, hear));
      app.onClose(ctx.bus.onReconnect(catchUp));
      catchUp();
    },
  });
}
