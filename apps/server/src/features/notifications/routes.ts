import {randomUUID} from 'node:crypto';
import {
  DeviceRegistration,
  Inbox,
  PushPrefsChange,
  PushSettings,
  ReadMark,
  TestNotification,
} from '@gma/contract';
import {and, eq, inArray} from 'drizzle-orm';
import {HOUR_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {ApiError, type Api} from '../../core/http';
import {lockCaller} from '../auth/userLocks';
import {forgetDevice, registerDevice} from './devices';
import {readInbox} from './inbox';
import {notify} from './notify';
import {announceInboxes} from './openApps';
import {changePrefs, prefsOf} from './prefs';
import {notifications} from './tables';
import {testContent} from './content';

export function inboxRoutes(api: Api, ctx: Context): void {
  const response = {200: Inbox};

  api.get(
    '/notifications',
    {schema: {summary: 'The newest 100 notifications', response}},
    ({caller}) => readInbox(ctx, caller.id),
  );

  api.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark some notifications as read, or all',
        body: ReadMark,
        response,
      },
    },
    async ({caller, body: {ids}}) => {
      await ctx.db
        .update(notifications)
        .set({read: true})
        .where(
          and(
            eq(notifications.userId, caller.id),
            eq(notifications.read, false),
            ids && inArray(notifications.id, ids),
          ),
        );
      await announceInboxes(ctx, ctx.db, [caller.id]);
      return readInbox(ctx, caller.id);
    },
  );
}

export function settingsRoutes(api: Api, ctx: Context): void {
  const response = {200: PushSettings};
  const canTest = ctx.config.isLocal;

  api.get(
    '/notifications/settings',
    {schema: {summary: 'Which notifications the user wants', response}},
    async ({caller}) => ({...(await prefsOf(ctx.db, caller.id)), canTest}),
  );

  api.patch(
    '/notifications/settings',
    {
      schema: {
        summary: 'Change which notifications the user wants',
        body: PushPrefsChange,
        response,
      },
    },
    async ({caller, body}) => ({
      ...(await changePrefs(ctx.db, caller.id, body)),
      canTest,
    }),
  );

  api.put(
    '/notifications/device',
    {
      schema: {
        summary: "Register this session's APNs device token",
        body: DeviceRegistration,
      },
    },
    async ({caller, body}, reply) => {
      await registerDevice(ctx, caller, body.token);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/notifications/device',
    {schema: {summary: "Stop pushing to this session's device"}},
    async ({caller}, reply) => {
      await forgetDevice(ctx, caller.sessionId);
      return reply.status(204).send();
    },
  );
}

export function testRoute(api: Api, ctx: Context): void {
  api.post(
    '/local/notifications',
    {
      schema: {
        summary: 'Send the caller a test notification, by every channel',
        body: TestNotification,
      },
    },
    async ({caller, body: {kind}}, reply) => {
      const stored = await ctx.db.transaction(async tx => {
        await lockCaller(tx, caller.id);
        return notify(ctx, tx, kind, [
          {
            userId: caller.id,
            cause: randomUUID(),
            content: testContent(kind),
            expiresAt: ctx.clock.after(HOUR_MS),
          },
        ]);
      });
      if (stored.length === 0) {
        throw new ApiError(
          409,
          'switched_off',
          'That kind is switched off, so nothing was sent.',
        );
      }
      return reply.status(204).send();
    },
  );
}
