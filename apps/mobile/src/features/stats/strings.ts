import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Stats',
  window: '{{size}} games',
  last_one: 'Your last game',
  last_other: 'Your last {{count}} games',
  basis: {
    bracket:
      'Against the {{bracket}} median on the same heroes and positions, from {{samples}} scoreboard lines.',
    lobby:
      'Against the other players in your own lobbies, allowing for hero and position, from {{samples}} scoreboard lines.',
  },
  turbo_one: 'Your Turbo game is compared with Turbo only.',
  turbo_other: 'Your {{count}} Turbo games are compared with Turbo only.',
  name: {
    winRate: 'Win rate',
    imp: 'Average IMP',
    kda: 'KDA',
    gpm: 'GPM',
    deaths: 'Deaths per game',
  },
  delta: '{{delta}} vs median {{median}}',
  points_one: '{{value}} pt',
  points_other: '{{value}} pts',
  tone: {good: 'Better', neutral: 'On par', bad: 'Worse'},
  legend:
    'On par means that luck alone could explain the gap. IMP is our own measure of impact: 0 is a typical game.',
  form: {
    title: 'Form',
    hint: 'Win rate over each run of {{size}} games, oldest first.',
    tooFew: 'The chart starts at {{size}} games.',
    label: 'Form: from {{first}} to {{last}} in your latest {{size}} games',
  },
  roles: 'Roles',
  games_one: '{{count}} game',
  games_other: '{{count}} games',
  won: '{{rate}} won',
  heroes: {
    title: 'Best heroes',
    hint: 'With at least {{size}} games and a win, by win rate.',
    none: 'No hero has {{size}} games and a win in this window yet.',
    kda: 'KDA {{kda}}',
  },
  empty: {
    title: 'No stats yet',
    hint: 'Play a public match, then refresh Matches. Your win rate, form and best heroes will show here.',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    stats: typeof strings;
  }
}
export const STATS = registerStrings('stats', strings);
