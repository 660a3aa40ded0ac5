import {EventEmitter} from 'node:events';
import {
  NOTIFICATION_SOCKET_PATH,
  SocketHello,
  type NotificationFrame,
} from '@gma/contract';
import chunk from 'lodash/chunk.js';
import type {Topic} from '../../core/bus';
import type {Context} from '../../core/context';
import type {Db} from '../../core/database';
import type {Api} from '../../core/http';
import {socketRoute, type AppSocket} from '../../core/http/sockets';
import {findCaller} from '../auth/sessions';
import {gamesImported, timelineArrived} from '../import/hooks';
import {reportAmended} from '../reports/hooks';
import {reviewFailed, reviewReady} from '../reviews/hooks';
import {isPushedTo} from './devices';
import {alertsFor} from './inbox';

const INBOXES_CHANGED: Topic<string[]> = {name: 'notifications.inboxes'};
const FRAME: Topic<{userIds: string[]; frame: NotificationFrame}> = {
  name: 'notifications.frame',
};

/** A bus message takes at most 8,000 bytes. */
const USERS_IN_MESSAGE = 150;

export async function announceInboxes(
  {bus}: Context,
  db: Db,
  userIds: string[],
): Promise<void> {
  for (const some of chunk(userIds, USERS_IN_MESSAGE)) {
    await bus.publish(db, INBOXES_CHANGED, some);
  }
}

/** Changes that an open app shows unasked, whatever its user's notification settings say. */
export const refreshOpenApps = [
  reviewReady.subscribe(({bus}, tx, {user, reviewId, matchId}) =>
    bus.publish(tx, FRAME, {
      userIds: [user.id],
      frame: {type: 'review', reviewId, matchId, status: 'ready'},
    }),
  ),
  reviewFailed.subscribe(({bus}, tx, {user, reviewId, matchId}) =>
    bus.publish(tx, FRAME, {
      userIds: [user.id],
      frame: {type: 'review', reviewId, matchId, status: 'failed'},
    }),
  ),
  reportAmended.subscribe(({bus}, tx, {userId}) =>
    bus.publish(tx, FRAME, {userIds: [userId], frame: {type: 'report'}}),
  ),
  // The app follows a first import and a backfill by their progress.
  gamesImported.subscribe(async ({bus}, tx, {user, games}) => {
    if (games.some(({arrival}) => arrival === 'new' || arrival === 'late')) {
      await bus.publish(tx, FRAME, {
        userIds: [user.id],
        frame: {type: 'games'},
      });
    }
  }),
  timelineArrived.subscribe(({bus}, tx, {games}) =>
    bus.publish(tx, FRAME, {
      userIds: games.map(game => game.userId),
      frame: {type: 'games'},
    }),
  ),
];

/** Passes what any server process announces to the apps that are connected to this one. */
export function serveOpenApps(api: Api, ctx: Context): void {
  /** Its events are user IDs. */
  const apps = new EventEmitter().setMaxListeners(0);

  ctx.bus.subscribe(FRAME, ({userIds, frame}) =>
    userIds.forEach(userId => apps.emit(userId, frame)),
  );
  ctx.bus.subscribe(INBOXES_CHANGED, async changed => {
    const userIds = changed.filter(userId => apps.listenerCount(userId) > 0);
    const due = userIds.length > 0 ? await alertsFor(ctx, userIds) : [];
    for (const userId of userIds) {
      const alerts = due
        .map(timed => timed.alert)
        .filter(alert => alert.userId === userId);
      apps.emit(userId, {type: 'inbox', alerts} satisfies NotificationFrame);
    }
  });

  socketRoute<NotificationFrame>(api, ctx, {
    path: NOTIFICATION_SOCKET_PATH,
    summary: 'A socket of alerts and changes; its first frame is {token}',
    hello: SocketHello,
    findCaller,
    async open(app) {
      apps.on(app.caller.id, app.send);
      app.onClose(() => apps.off(app.caller.id, app.send));
      app.onClose(ctx.bus.onReconnect(() => catchUp(ctx, app).catch(app.fail)));
      await catchUp(ctx, app);
    },
  });
}

async function catchUp(
  ctx: Context,
  {caller, send}: AppSocket<NotificationFrame>,
): Promise<void> {
  const missed = await alertsFor(ctx, [caller.id]);
  send({
    type: 'connected',
    alerts: missed.map(timed => timed.alert),
    wasPushed: await isPushedTo(ctx, caller.sessionId),
  });
}
