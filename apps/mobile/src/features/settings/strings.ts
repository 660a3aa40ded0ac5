import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Settings',
  playerId: 'Player ID {{id}}',
  plan: 'Plan',
  manage: {
    apple: 'Manage or cancel in the App Store',
    google: 'Manage or cancel in Google Play',
  },
  version: 'Version',
  deletion: {
    open: 'Delete my data',
    title: 'Delete your data?',
    text: 'Your matches, reviews, chats, goals, reports and friends are erased for good, and all your devices are signed out.\n\nThis does not cancel a subscription. Cancel it in the App Store or Google Play.',
    confirm: 'Delete',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    settings: typeof strings;
  }
}
export const SETTINGS = registerStrings('settings', strings);
