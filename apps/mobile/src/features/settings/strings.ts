import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Settings',
  playerId: 'Player ID {{id}}',
  plan: 'Plan',
  version: 'Version',
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    settings: typeof strings;
  }
}
export const SETTINGS = registerStrings('settings', strings);
