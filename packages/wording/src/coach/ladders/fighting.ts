import type {Ladder} from './ladder';

export const FIGHTING_LADDERS = {
  missing_fights: {
    steps: [
      'When three teammates group, move towards them, or tell them that you are not coming.',
      'Keep your teleport for fights: walk to your farm.',
      'Call the fight yourself when your item or ultimate is ready, so that it happens where you are.',
    ],
    otherWays: [
      'Farm on the same half of the map as your team, one screen behind them.',
      'Look at the minimap after every wave or camp, and ask: if they fight now, can I be there in ten seconds?',
    ],
  },
  low_involvement: {
    steps: [
      'Whenever three teammates group, move towards them.',
      'Keep a teleport ready, and answer every dive under one of your towers.',
      'Each time your ultimate or a new item is ready, ask for a smoke and lead it.',
    ],
    otherWays: [
      'Choose the teammate who starts your kills, and play on their side of the map.',
      'Push your wave out first, then walk to the next lane. You arrive in time, and lose no farm.',
    ],
  },
  low_damage: {
    playing: 'fight',
    steps: [
      'In every fight, hit the closest safe target instead of waiting for the perfect one.',
      'Use your short cooldowns on heroes early, so that they are ready again in the same fight.',
      'Look for a fight within two minutes of each big item, while it is still ahead of theirs.',
    ],
    otherWays: [
      'Buy what keeps you in the fight before more damage: you deal none while dead or running.',
      'Be there at the start. When your team groups, farm behind them, not across the map.',
    ],
  },
  not_converting: {
    playing: 'lead',
    steps: [
      'When two enemies are dead, walk to the nearest tower or Roshan before any camp.',
      'Before a fight, know what a win would buy. Ping it as the last kill lands.',
      'Push the nearest wave in before you fight, so that a win leaves creeps at their tower.',
    ],
    otherWays: [
      'Read their respawn timers after each fight. Over 30 s means a building; do not chase the last hero.',
      'If your team will not come, start the tower yourself. They follow a push sooner than a ping.',
    ],
  },
  ignoring_towers: {
    steps: [
      'After each kill near a tower, hit it before any camp.',
      'Push with the siege creep, every five minutes.',
      'When they show on the far side of the map, hit the tower on yours, and leave as they teleport.',
    ],
    otherWays: [
      'When your team sieges, hit the building, and let the others watch for the jump.',
      'After each Aegis, name one tower, and stay in that lane until it falls.',
    ],
  },
  hasty_buybacks: {
    against: 'fight',
    steps: [
      'Before you buy back, count who will be alive beside you. Buy only for even numbers or better.',
      'Come back behind your team, and let somebody else be seen first.',
      'Hold it until they commit to barracks or the Ancient, and their big spells are spent.',
    ],
    otherWays: [
      'Wait three seconds after each death before you touch the button.',
      'Agree before the fight who buys back. If you would be the only one, keep the gold.',
    ],
  },
  holding_bkb: {
    against: 'fight',
    steps: [
      'Press BKB as you enter a fight, not at low health.',
      'Before each fight, choose the enemy spell that is your cue for BKB.',
      'Play around its cooldown: ask for a fight when it is ready, and refuse one when it is not.',
    ],
    otherWays: [
      'Put BKB on your easiest key, and rest a finger on it when the teams gather.',
      'Waste it on purpose this week: press it in every fight, and learn afterwards which ones did not need it.',
    ],
  },
  spell_uncast: {
    against: 'fight',
    playing: 'fight',
    steps: [
      'Before each fight, choose the spell that you must not die with, and cast it early.',
      'As the teams gather, check that it is ready and that you have its mana.',
      'Tell your team when it is down, and take no fight until it is back.',
    ],
    otherWays: [
      'Take the first good target. One hero hit is worth more than three that you waited for.',
      'Start each fight out of sight, so that they cannot disable you before you cast.',
    ],
  },
  missing_answer: {
    steps: [
      'In the loading screen, name one item that answers their line-up, and buy it after your first big one.',
      'After each death, open the damage summary, and check your next item against it.',
      'Click their cores every five minutes, and answer the item that they are building before it arrives.',
    ],
    otherWays: [
      'When the same hero has killed you twice, clear your quick buy and put the answer there.',
      'Close the item guide after your first big item, and choose each later one for a named enemy.',
    ],
  },
} satisfies Record<string, Ladder>;
