import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Live',
  offline: 'Live needs a connection',
  intro: {
    title: 'A coach beside you',
    hint: 'With the desktop companion, this screen shows the best heroes for your position during the draft, then tips, next items and timers.',
    pair: 'Pair the companion',
    locked: 'Live help comes with Ultimate.',
  },
  code: {
    title: 'Waiting for your computer',
    label: 'Pair code {{digits}}',
    run: 'On the computer that runs Dota 2, run:\ngma companion --server {{server}}',
    type: 'Type this code there. To try Live without Dota 2, add --demo.',
    expires: 'Expires in {{time}}',
    expired: 'This code has expired.',
    renew: 'Get a new code',
  },
  state: {
    unpaired: 'Not paired',
    waiting: 'Paired',
    draft: 'Draft',
    in_game: 'In game',
    ended: 'Ended',
  },
  simulated: 'Simulated',
  paused: 'Paused',
  disconnected: {
    title: 'Disconnected',
    text: 'Reconnecting. Check that Dota 2 and the companion are running, and that both devices are online.',
  },
  waiting: {
    title: 'Waiting for a game',
    ready:
      'Dota 2 is connected. Help starts with your next draft. Arcade games get none.',
    silent:
      'Keep the companion open, and start Dota 2 with this launch option:\n-gamestateintegration',
  },
  suggestions: 'Best heroes for you',
  threats: 'Threats to watch',
  lineup: {
    hint: 'Dota hides picks during All Pick, so tap them in.',
    enemies: 'Enemies',
    allies: 'Allies',
    bans: 'Bans',
    add: {enemies: 'Add enemy', allies: 'Add ally', bans: 'Add ban'},
    remove: 'Remove {{name}}',
    search: 'Search heroes',
    noHero: 'No available hero has that name.',
  },
  setup: 'Your position',
  turbo: 'Turbo game',
  turboCaption: 'Some timers differ. Switch it on in each Turbo game.',
  turboMark: 'Turbo',
  timers: {
    title: 'Timers',
    bounty: 'Bounty runes',
    water: 'Water runes',
    power: 'Power rune',
    wisdom: 'Wisdom shrine',
    lotus: 'Lotus',
    tormentor: 'Tormentor',
    roshan: 'Roshan returns',
    aegis: 'Aegis expires',
    between: '{{from}} to {{to}}',
    about: 'about {{from}} to {{to}}',
    now: 'Now',
    anyTime: 'Any time',
  },
  items: {
    title: 'Next items',
    affordable: 'Buy now',
    toGo: '{{gold}} to go',
  },
  tips: {
    title: 'Tips',
    none: 'No tips yet. You get only a few in each game.',
    focus: 'Weekly focus',
  },
  end: {
    win: 'You won',
    loss: 'You lost',
    unknown: 'The game is over',
    importing:
      'We are fetching the match, and will tell you when its review is ready.',
    imported: 'The match is in. Its review is on the way.',
    reviewed: 'Your review is ready.',
    unreviewed: 'The match is in. Open it to ask for its review.',
    openReview: 'Open review',
    openMatch: 'Open match',
    noMatch: 'This was not a public match, so there is nothing to review.',
    seeMatches: 'See matches',
  },
  pairAnother: 'Pair another computer',
  unpair: 'Unpair',
  confirmUnpair: {
    title: 'Unpair this computer?',
    text: 'Live help stops until you pair it again with a new code.',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    live: typeof strings;
  }
}
export const LIVE = registerStrings('live', strings);
