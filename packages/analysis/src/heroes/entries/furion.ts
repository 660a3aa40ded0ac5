import type {HeroKnowledge} from '../types';

export const furion: HeroKnowledge = {
  jobs: ['split_pusher', 'global', 'carry'],
  supportJobs: ['global', 'pusher'],
  peak: 'mid',
  traits: {physical: 'minor', summons: 'minor'},
  spells: {
    furion_teleportation: {uses: ['fight', 'kill'], effects: ['mobility']},
    furion_sprout: {uses: ['kill', 'fight', 'lane'], effects: ['wall']},
    furion_wrath_of_nature: {uses: ['fight'], effects: ['damage']},
    furion_force_of_nature: {uses: ['lane'], effects: ['summons']},
  },
  defences: {furion_teleportation: ['escape']},
  keyItems: ['maelstrom', 'orchid', 'hurricane_pike'],
  answers: {
    core: [
      {item: 'hurricane_pike', reason: 'reposition', spell: 'furion_sprout'},
      {item: 'orchid', reason: 'lockdown', spell: 'furion_teleportation'},
      {item: 'blink', reason: 'close_gap', spell: 'furion_teleportation'},
    ],
    support: [
      {item: 'force_staff', reason: 'reposition', spell: 'furion_sprout'},
    ],
  },
};
