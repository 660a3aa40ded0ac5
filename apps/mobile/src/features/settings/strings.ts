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
    text: 'Your matches, reviews, chats, goals, reports and friends are erased for good, and all your devices are signed out.\n\nFor 29 days we keep a scrambled form of your ID. It hides you in teammates’ matches, holds back a new import until you ask, and counts this month’s used reviews.\n\nThis does not cancel a subscription. Cancel it in the App Store or Google Play.',
    confirm: 'Delete',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    settings: typeof strings;
  }
}
export const SETTINGS = registerStrings('settings', strings);
