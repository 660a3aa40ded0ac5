import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Pro Scene',
  tab: {league: 'Leagues', team: 'Teams', player: 'Players', liveGame: 'Live'},
  premium: 'Premium',
  recentGames_one: '{{count}} recent game',
  recentGames_other: '{{count}} recent games',
  lastPlayed: 'played {{ago}}',
  record: '{{wins}} wins, {{losses}} losses',
  rating: 'Rating {{rating}}',
  gameTime: 'Game time {{time}}',
  notStarted: 'Not started',
  empty: {title: 'Nothing to list', hint: 'Look again later.'},
  search: 'Search players or teams',
  noneFound: {title: 'No player found', hint: 'Try another name, or a team.'},
  noLiveGames: {
    title: 'No pro game is live',
    hint: 'Games show here as they start.',
  },
  liveOffline: 'Live games need a connection',
  about: {
    title: 'Follow the pros',
    hint: 'Leagues, teams, their players, and the score of each pro game as it is played.',
  },
  locked: 'The pro scene is part of Pro and Ultimate.',
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    pro: typeof strings;
  }
}
export const PRO = registerStrings('pro', strings);
