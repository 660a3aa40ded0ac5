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
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    settings: typeof strings;
  }
}
export const SETTINGS = registerStrings('settings', strings);
