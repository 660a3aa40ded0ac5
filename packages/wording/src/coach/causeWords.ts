import type {CauseKind} from '@gma/analysis';

interface CauseWords {
  /** Each finishes "In 3 of the 5 losses, …". The second is for a cause that names the player. */
  loss: [team: string, own?: string];
  win: [team: string, own?: string];
  /** What to do about it after such losses. They take turns by the week. */
  lessons: string[];
  /** Take their place when they came before 30:00. */
  earlyLessons?: string[];
  /** The lines about the enemy hero that say it better, where there are any. */
  against?: 'lane' | 'safety' | 'fight';
  /** The hero that it names in one game. */
  hero(name: string): string;
}

export const CAUSES: Record<CauseKind, CauseWords> = {
  draft: {
    loss: ['their line-up was the stronger one when the game was decided'],
    win: ['your line-up was the stronger one when the game was decided'],
    lessons: [
      'Decide in the loading screen whether your team must end early or hold out.',
    ],
    hero: name => `${name} was the key pick`,
  },
  lane: {
    loss: [
      'they won a lane heavily by 10:00',
      'your own lane was lost by 10:00',
    ],
    win: ['your team won a lane heavily by 10:00', 'you won your own lane'],
    lessons: [
      'When a lane is going badly, stop fighting in it, and make the first move in the lane that is winning.',
    ],
    against: 'lane',
    hero: name => `${name} won the lane`,
  },
  rich_hero: {
    loss: [
      'one of their cores got far ahead in gold',
      'the enemy in your position got far ahead of you in gold',
    ],
    win: [
      'one of your cores got far ahead in gold',
      'you got far ahead of the enemy in your position',
    ],
    lessons: [
      'Ward the jungle of their richest hero, and spend your first smoke there.',
    ],
    against: 'fight',
    hero: name => `${name} got ahead`,
  },
  unused_lead: {
    loss: ['your team held a clear lead and took no barracks with it'],
    win: ['your team came back from well behind'],
    lessons: [
      'With a lead, take Roshan and go to a building while the Aegis lasts.',
      'When you are ahead, ward their jungle and farm it, so that the lead keeps growing until you can push.',
    ],
    hero: name => `${name} was richest on the leading team`,
  },
  fight: {
    loss: ['a single lost fight did the most damage'],
    win: ['a single won fight did the most for you'],
    lessons: [
      'Before a fight late in the game, check numbers, buybacks and ultimates.',
      'After 30:00, fight only under your own vision or on your own high ground, with buyback in hand.',
      'Before you contest Roshan or a tower, push the side waves out, so that a lost fight costs no barracks.',
    ],
    earlyLessons: [
      'Before 30:00, give up an outer tower rather than defend it a hero or a key item short.',
      'When their big ultimates are ready and yours are not, trade a tower on the far side instead of fighting.',
    ],
    hero: name => `${name} led the side that won it`,
  },
  pick_off: {
    loss: [
      'a pick-off on your team opened the map for them',
      'you were picked off at a costly time',
    ],
    win: [
      'a pick-off opened the map for your team',
      'you were in on a pick-off that opened the map',
    ],
    lessons: ['Once death timers pass a minute, nobody shows alone.'],
    against: 'safety',
    hero: name => `${name} made the kill`,
  },
  push: {
    loss: ['their push broke your base'],
    win: ['your push broke their base'],
    lessons: [
      'Keep the side waves pushed, and a teleport ready, before you leave your half.',
      'When they group at your base, teleport home before the tower falls, not after.',
    ],
    hero: name => `${name} took the buildings`,
  },
  stolen_aegis: {
    loss: ['they stole the Aegis'],
    win: ['your team stole the Aegis', 'you stole the Aegis'],
    lessons: ['Guard the pit while Roshan is low.'],
    hero: name => `${name} took it`,
  },
  buyback_death: {
    loss: [
      'somebody on your team bought back and died again',
      'you bought back and died again',
    ],
    win: ['your team killed a hero who had just bought back'],
    lessons: [
      'After a buyback, hold the high ground. Do not chase.',
      'Call your buyback before you use it, and come back behind your team.',
    ],
    hero: name => `${name} died twice`,
  },
  carry: {
    loss: ['one enemy hero ran away with the game'],
    win: ['one of your heroes ran away with the game', 'you carried the game'],
    lessons: ['Buy an item against their strongest hero.'],
    hero: name => `${name} carried`,
  },
  outfarmed: {
    loss: [
      'their cores out-farmed yours',
      'the enemy in your position out-farmed you',
    ],
    win: [
      'your cores out-farmed theirs',
      'you out-farmed the enemy in your position',
    ],
    lessons: ['Keep all three waves being farmed between fights.'],
    hero: name => `${name} had the widest lead`,
  },
  building_damage: {
    loss: ['your team had the kills, but they hit the buildings'],
    win: ['your team hit the buildings while they chased kills'],
    lessons: ['Follow each kill with a tower.'],
    hero: name => `${name} hit the buildings`,
  },
};
