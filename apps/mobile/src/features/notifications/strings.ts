import {registerStrings} from '@core/i18n';

const strings = {
  markAllRead: 'Mark all read',
  markRead: 'Mark read',
  markNamedRead: 'Unread: {{title}}. Mark as read',
  waiting: '{{waiting}} more to come',
  dismiss: 'Dismiss',
  empty: {
    title: 'Nothing new',
    hint: 'Finished reviews, your weekly report and the games of friends you follow show up here.',
    action: 'Follow a friend',
  },
  reviewFailed: {
    title: 'A review could not be finished',
    body: 'It was not counted. Tap to try again.',
  },
  ask: {
    line: 'Get notified when a review is ready.',
    title: 'Turn on notifications',
    text: 'Hear when a review or your weekly report is ready, and when a friend finishes a game.',
    allow: 'Turn on',
    later: 'Not now',
  },
  denied: {
    title: 'Notifications are off',
    text: 'This device does not let Match Coach notify you. News still shows in the app, in your inbox and as a banner.',
    browser: "To turn them on, use this site's settings in your browser.",
    open: 'Open system settings',
  },
  pending: {
    promise: "We'll notify you when it is ready. You can leave this screen.",
    inboxOnly: 'Only in the app, while this device has notifications off.',
  },
  switchedOff: {
    review_ready:
      'Review notifications are switched off. This page updates by itself.',
    weekly_report: 'Notifications of new reports are switched off.',
    friend_finished:
      "Notifications of friends' games are switched off, for every friend.",
  },
  switchOn: 'Switch on',
  about: {
    review_ready: 'With how your weekly focus went',
    weekly_report: 'Mondays at 06:00',
    friend_finished: 'Unless you were in it',
  },
  quietHours: 'Quiet hours',
  quietHoursAbout: 'No sound from 23:00 to 08:00',
  unreadCount: '{{unread}} unread',
  friends: 'Friends',
  test: {
    title: 'Send a test notification',
    about: 'The backend is in local mode',
    kind: 'Test: {{kind}}',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    notifications: typeof strings;
  }
}
export const NOTIFICATIONS = registerStrings('notifications', strings);
