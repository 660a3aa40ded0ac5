import type {Cue} from '../reading/cues';
import {decline, type Topic} from '../topic';

const UNSEEN: [Cue, string][] = [
  [
    'teleport',
    'The match data does not show when you held or used a TP, so I will not guess. I can tell you which fights you missed.',
  ],
  [
    'mana',
    'The match data does not show mana, health or cooldowns, so I will not guess. I can go through any death or fight.',
  ],
  [
    'awareness',
    'The match data does not show what you saw, or how you watched the map. I can tell you when you were picked off.',
  ],
  [
    'movement',
    'The match data does not show where heroes, waves or wards were, so I cannot judge that. I can tell you when you were picked off, or how many wards you placed.',
  ],
  [
    'casting',
    'I cannot see single spells, their targets or damage types, facets or neutral items. I can tell you your damage in each fight.',
  ],
  [
    'caring',
    'The match data does not show who helped whom, or who left farm and kills to whom. I can tell you your healing, stuns, wards and part in the fights.',
  ],
  [
    'feats',
    'I do not follow streaks, multi-kills, couriers or outposts. I can go through kills, fights, towers and Roshan.',
  ],
  [
    'spending',
    'The match data shows gold earned, but not gold held or lost on death. I can go through your farm or your items.',
  ],
  [
    'conduct',
    'The match data does not show chat, intent or MMR. I can tell you how each player performed.',
  ],
  [
    'beyond',
    'Here I only know this one game. The Meta tab has heroes and patches, and the Stats and Coach tabs have your other games.',
  ],
];

const OF_DOTA =
  /^what does (\w+ ){1,3}do$|^how much (does|is) (\w+ ){1,3}cost$|^how (do (i|you)|to) (play|build|use) hero$|^is hero (\w+ )?(op|broken|viable)\b|^how does .* work$/;

/** How Dota works, rather than how this game went. */
export const theory: Topic = {
  name: 'theory',
  fits: ({wording, has}) => OF_DOTA.test(wording) && !has('imp'),
  answer: () =>
    decline(
      'I go through this game, and cannot teach heroes or items in general. The Meta tab has builds and matchups.',
    ),
};

/** What no replay of ours can show. */
export const unseen: Topic = {
  name: 'unseen',
  fits: ({has}) =>
    UNSEEN.some(
      ([cue]) =>
        has(cue) && !(cue === 'conduct' && has('lose', 'mistake', 'improve')),
    ) ||
    (has('where') &&
      has(
        'die',
        'kill',
        'wards',
        'sentries',
        'farm',
        'pickOff',
        'fight',
        'teamfight',
      ) &&
      !has('rank', 'lose', 'mistake', 'improve')),
  answer: ({has}) =>
    decline(
      UNSEEN.find(([cue]) => has(cue))?.[1] ??
        'The match data shows when things happened, but not where on the map. Ask me when, or who was involved.',
    ),
};
