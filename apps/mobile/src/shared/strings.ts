import {registerStrings} from '@core/i18n';

const strings = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clearSearch: 'Clear search',
  retry: 'Retry',
  loading: 'Loading',
  signOut: 'Sign out',
  disclaimer:
    'Match Coach is unofficial, and is not affiliated with or endorsed by Valve. Dota 2 and Steam are trademarks of Valve Corporation.',
  error: {
    title: 'This did not load',
    gone: 'No longer available',
    unreachable:
      'The coach cannot be reached. Check your connection and try again.',
    unexpected: 'Something went wrong on our side. Try again in a moment.',
  },
  offline: {
    title: 'Offline',
    text: 'Showing what is saved on this phone.',
    returns: 'It comes back as soon as the coach can be reached.',
  },
  tabs: {
    Matches: 'Matches',
    Stats: 'Stats',
    Coach: 'Coach',
    Meta: 'Meta',
    Live: 'Live',
  },
  settings: 'Settings',
  inbox: 'Inbox',
  inboxUnread: 'Inbox, {{unread}} unread',
  simulated: 'Simulated matches',
  unknownHero: 'Unknown hero',
  result: {win: 'Win', loss: 'Loss', none: 'No result'},
  gameKind: {
    ability_draft: 'Ability Draft',
    bots: 'With bots',
    event: 'Event mode',
    walkover: 'Walkover',
    unscored: 'Not scored',
    notCounted:
      'This game does not count in your stats, score, focus or goals.',
    resultOnly: 'Only the result of this game counts in your stats and score.',
  },
  queue: {
    ranked: 'Ranked',
    unranked: 'Unranked',
    turbo: 'Turbo',
    other: 'Other',
  },
  position: {
    '1': 'Carry',
    '2': 'Mid',
    '3': 'Offlane',
    '4': 'Soft support',
    '5': 'Hard support',
  },
  plan: {free: 'Free', pro: 'Pro', ultimate: 'Ultimate'},
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    common: typeof strings;
  }
}
export const COMMON = registerStrings('common', strings);
