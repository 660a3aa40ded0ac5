import type {NotificationKind} from '@gma/contract';

export interface NotificationText {
  title: string;
  body: string;
}

/** The body of a burst's newest notification, standing for the others too. */
export function sayBurstBody(body: string, others: number): string {
  return others > 0 ? `${body}\nAnd ${others} more in your inbox.` : body;
}

const KIND_NAMES: Record<NotificationKind, string> = {
  review_ready: 'review ready',
  weekly_report: 'weekly report',
  friend_finished: 'friend finished',
};

export function sayTestNotification(kind: NotificationKind): NotificationText {
  return {
    title: `Test: ${KIND_NAMES[kind]}`,
    body: 'Notifications of this kind reach you here.',
  };
}
