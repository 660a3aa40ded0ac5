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
    'I cannot see single spells, neutral items or how they were used. I can tell you your damage in each fight.',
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
