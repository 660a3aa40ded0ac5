import {registerStrings} from '@core/i18n';

const strings = {
  markAllRead: 'Mark all as read',
  unread: 'Unread',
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
    title: 'Hear when a review is ready',
    text: 'A review can wait minutes for its replay. With your permission we tell you when it is done, when your weekly report is in, and when a friend finishes a game.',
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
    denied: 'Notifications are off on this device, so look in your inbox.',
    switchedOff:
      'Review notifications are switched off in Settings. This page updates by itself.',
  },
  about: {
    review_ready: 'With the habit to fix',
    weekly_report: 'Mondays at 06:00',
    friend_finished: 'Unless you were in it',
  },
  quietHours: 'Quiet hours',
  quietHoursAbout: 'No sound from 23:00 to 08:00',
  inbox: 'Inbox',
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
