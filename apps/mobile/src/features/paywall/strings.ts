import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Plans',
  headline: 'A coach for every game',
  terms: 'Monthly or yearly, with a 7-day free trial for new subscribers.',
  current: 'Your plan',
  includes: {
    free: 'The full match list, stats and {{reviews}} reviews a month.',
    pro: 'Unlimited reviews and questions, the full meta and the pro scene.',
    ultimate: 'Everything in Pro, plus draft help and live tips on your phone.',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    paywall: typeof strings;
  }
}
export const PAYWALL = registerStrings('paywall', strings);
