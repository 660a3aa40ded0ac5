import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Friends',
  empty: {
    title: 'You follow nobody yet',
    hint: 'Follow a player who uses Match Coach, and hear when they finish a game.',
  },
  add: {
    title: 'Add a friend',
    field: 'Player ID or profile link',
    placeholder: 'Their Dota 2 Friend ID',
    follow: 'Follow',
    followName: 'Follow {{name}}',
    teammates: 'Recent teammates',
    noTeammates: 'No other recent teammate has signed in to Match Coach.',
    together_one: '{{count}} game together',
    together_other: '{{count}} games together',
  },
  playerId: 'Player ID {{id}}',
  notify: 'Notify me',
  notifyAbout: 'When {{name}} finishes a game',
  lastGame: '{{result}} as {{hero}}',
  noGames: 'No games yet',
  private: 'Public match data is off',
  remove: {
    label: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    text: 'Their games leave your inbox too. They are not told.',
    confirm: 'Remove',
  },
  game: {title: "{{name}}'s game", untitled: "Friend's game"},
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    friends: typeof strings;
  }
}
export const FRIENDS = registerStrings('friends', strings);
