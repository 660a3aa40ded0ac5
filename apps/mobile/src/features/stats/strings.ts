import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Stats',
  empty: {
    title: 'No stats yet',
    hint: 'Your win rate, form and best heroes will show here.',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    stats: typeof strings;
  }
}
export const STATS = registerStrings('stats', strings);
