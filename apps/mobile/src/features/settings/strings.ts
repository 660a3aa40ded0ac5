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
  signOutEverywhere: {
    open: 'Sign out everywhere',
    title: 'Sign out everywhere?',
    text: 'Every phone and browser is signed out, this one too, and your computer is unpaired from Live. Your data and plan stay.',
    confirm: 'Sign out all',
  },
  deletion: {
    open: 'Delete my data',
    title: 'Delete your data?',
    text: 'Your matches, reviews, chats, goals, reports and friends are erased, and every device is signed out.\n\nFor 29 days, a scrambled ID hides you in teammates’ matches, holds back your own import and keeps your review count. After that, their imports can name you, unless your Dota 2 match data is private.\n\nThis does not cancel a subscription. Do that in your store.',
    confirm: 'Delete',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    settings: typeof strings;
  }
}
export const SETTINGS = registerStrings('settings', strings);
