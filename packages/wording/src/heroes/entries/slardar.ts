import {aimed, fails, line, type HeroLines} from '../line';

export const slardar = (): HeroLines => ({
  playing: {
    lane: line`Charge ${'slardar_bash'} on creeps, then spend it on the hero and follow with ${'slardar_slithereen_crush'}.`,
    fight: [
      line`Jump with ${'slardar_bash'} charged, so that it chains after ${'slardar_slithereen_crush'}.`,
      line`Put ${'slardar_amplify_damage'} on the hero whom your carry is hitting, and on anyone who can turn invisible.`,
    ],
    safety: line`Keep ${'slardar_sprint'} for the way out, and retreat through the river, where you are fastest.`,
    lead: aimed(
      'roshan',
      line`Take Roshan: ${'slardar_amplify_damage'} makes him fall quickly.`,
    ),
  },
  against: {
    lane: line`Count his attacks on creeps, and stay back when ${'slardar_bash'} is charged.`,
    safety: line`${'slardar_amplify_damage'} lets his team see you everywhere: dispel it, or stay with yours until it ends.`,
    fight: [
      line`${'slardar_bash'} goes through ${fails('black_king_bar')}, so do not stand and trade with him or teleport in his face.`,
      line`Spread out for ${'slardar_slithereen_crush'}, then keep your distance: he has no damage from range.`,
    ],
  },
});
