import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Meta',
  empty: {
    title: 'No meta yet',
    hint: 'Hero win and pick rates for your rank will show here.',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    meta: typeof strings;
  }
}
export const META = registerStrings('meta', strings);
