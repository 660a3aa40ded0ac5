import {registerStrings} from '@core/i18n';

const strings = {
  welcome: {
    headline: 'Know what lost the game',
    subline:
      'Match Coach reviews your Dota 2 games, and backs each claim with the match itself.',
    well: {title: 'What went well', text: 'The plays worth repeating.'},
    lost: {
      title: 'What lost the game',
      text: 'Your mistakes, ranked by cost.',
    },
    habit: {
      title: 'One habit to fix',
      text: 'With a drill for your next game.',
    },
    signIn: 'Sign in with game account',
    privacy: 'We get only your public player ID, never your password.',
    failed: 'Sign-in did not finish. Try again.',
  },
  import: {
    headline: 'Getting your games',
    subline:
      'The newest come first. Older games fill in while you look around.',
    background: 'Continue in the background',
    skip: 'Continue without matches',
  },
  onHold: {
    headline: 'No matches imported',
    subline:
      'You deleted your data, so your public games are imported again only when you ask.',
    begin: 'Import my matches',
  },
  blocked: {
    private: {
      headline: 'Public match data is off',
      subline: 'Dota 2 hides your matches until you choose to share them.',
    },
    none: {
      headline: 'No public matches found',
      subline: 'If you have played, Dota 2 may be hiding your matches.',
    },
    sourceDown: {
      headline: 'Match data is unavailable',
      subline:
        'The source of match data is not answering. Nothing is wrong with your account: try again in a few minutes.',
    },
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    auth: typeof strings;
  }
}
export const AUTH = registerStrings('auth', strings);
