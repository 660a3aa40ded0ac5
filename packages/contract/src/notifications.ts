import {z} from 'zod';
import {Timestamp} from './common';
import {MatchId} from './game';
import {ReviewStatus} from './reviews';

/** The first frame on every socket. The token travels here because a URL would be logged. */
export const SocketHello = z.object({token: z.string().max(200)});
export type SocketHello = z.infer<typeof SocketHello>;

/** A refused socket closes with this plus the HTTP status, and the error's code as its reason. */
export const SOCKET_REFUSAL_BASE = 4000;

/** An app cannot see the protocol's own pings, so it sends the one text and expects the other. */
export const SOCKET_PING = 'ping';
export const SOCKET_PONG = 'pong';

export const NotificationKind = z.enum([
  'review_ready',
  'weekly_report',
  'friend_finished',
]);
export type NotificationKind = z.infer<typeof NotificationKind>;

/** What a tap opens. */
export const NotificationTarget = z.discriminatedUnion('type', [
  z.object({type: z.literal('review'), reviewId: z.uuid()}),
  z.object({type: z.literal('report'), reportId: z.uuid()}),
  z.object({
    type: z.literal('friendGame'),
    playerId: z.string(),
    matchId: MatchId,
  }),
  z.object({type: z.literal('inbox')}),
]);
export type NotificationTarget = z.infer<typeof NotificationTarget>;

const Message = z.object({
  id: z.uuid(),
  kind: NotificationKind,
  title: z.string(),
  body: z.string(),
  target: NotificationTarget,
});

export const InboxItem = Message.extend({
  read: z.boolean(),
  createdAt: Timestamp,
});
export type InboxItem = z.infer<typeof InboxItem>;

/** A notification worth interrupting for: unread, wanted, fresh, and the newest of its burst. */
export const PushAlert = Message.extend({
  userId: z.uuid(),
  /** The same for a whole burst, so that each alert replaces the one before. */
  collapseId: z.uuid(),
  silent: z.boolean(),
});
export type PushAlert = z.infer<typeof PushAlert>;

/** Reply of `GET /notifications`. Both lists are newest first. */
export const Inbox = z.object({
  notifications: z.array(InboxItem),
  unread: z.int(),
  alerts: z.array(PushAlert),
});
export type Inbox = z.infer<typeof Inbox>;

export const INBOX_SIZE = 100;

/** Body of `POST /notifications/read`. Without `ids`, it marks them all. */
export const ReadMark = z.object({
  ids: z.array(z.guid()).max(INBOX_SIZE).optional(),
});

export const PushPrefs = z.object({
  reviewReady: z.boolean(),
  weeklyReport: z.boolean(),
  friendFinished: z.boolean(),
  /** No sound from 23:00 to 08:00 in the user's time zone. */
  quietHours: z.boolean(),
});
export type PushPrefs = z.infer<typeof PushPrefs>;

export const PREF_OF_KIND = {
  review_ready: 'reviewReady',
  weekly_report: 'weeklyReport',
  friend_finished: 'friendFinished',
} as const satisfies Record<NotificationKind, keyof PushPrefs>;

/** Body of `PATCH /notifications/settings`. */
export const PushPrefsChange = z.strictObject(PushPrefs.shape).partial();
export type PushPrefsChange = z.infer<typeof PushPrefsChange>;

/** Reply of `GET` and `PATCH /notifications/settings`. */
export const PushSettings = PushPrefs.extend({
  /** The backend is in local mode, and sends test notifications. */
  canTest: z.boolean(),
});
export type PushSettings = z.infer<typeof PushSettings>;

/** Body of `PUT /notifications/device`: this session's APNs token. */
export const DeviceRegistration = z.object({
  token: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[0-9a-f]{32,400}$/, 'expected an APNs device token, in hex'),
});

/** Body of `POST /local/notifications`. */
export const TestNotification = z.object({kind: NotificationKind});

export const NOTIFICATION_SOCKET_PATH = '/notifications/socket';

/** What the backend tells an open app. */
export const NotificationFrame = z.discriminatedUnion('type', [
  /** Comes first, and again if the backend may have missed something: anything can have changed. */
  z.object({
    type: z.literal('connected'),
    alerts: z.array(PushAlert),
    /** APNs has told this phone of them already. */
    wasPushed: z.boolean(),
  }),
  z.object({type: z.literal('inbox'), alerts: z.array(PushAlert)}),
  z.object({
    type: z.literal('review'),
    reviewId: z.uuid(),
    matchId: MatchId,
    status: ReviewStatus,
  }),
  z.object({type: z.literal('games')}),
  /** A late game or replay has rewritten a weekly report. */
  z.object({type: z.literal('report')}),
]);
export type NotificationFrame = z.infer<typeof NotificationFrame>;
