import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Live',
  empty: {
    title: 'Not paired',
    hint: 'Draft help and tips from the desktop companion will show here.',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    live: typeof strings;
  }
}
export const LIVE = registerStrings('live', strings);
