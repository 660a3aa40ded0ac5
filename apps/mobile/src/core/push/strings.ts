import {registerStrings} from '../i18n';

/** The same names in the app's Settings and on Android's channels. */
const strings = {
  review_ready: 'Review ready',
  weekly_report: 'Weekly report',
  friend_finished: 'Friend finished a game',
} as const;

declare module '../i18n' {
  interface Namespaces {
    pushKinds: typeof strings;
  }
}
export const PUSH_KINDS = registerStrings('pushKinds', strings);
