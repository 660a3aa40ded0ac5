import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Coach',
  empty: {
    title: 'No coach score yet',
    hint: 'Your score and weekly focus will show here.',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    coach: typeof strings;
  }
}
export const COACH = registerStrings('coach', strings);
