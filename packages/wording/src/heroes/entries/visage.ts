import {aimed, line, type HeroLines} from '../line';

export const visage = (): HeroLines => ({
  playing: {
    lane: line`Trade with ${'visage_grave_chill'} on the enemy, and finish with ${'visage_soul_assumption'} once it has charged.`,
    fight: [
      line`Drop the birds with ${'visage_stone_form_self_cast'} one after the other, so that the stuns chain.`,
      line`Cast ${'visage_soul_assumption'} each time it fills, on the hero closest to death.`,
    ],
    safety: line`Scout with ${'visage_summon_familiars'}, and back off when quick hits have stripped ${'visage_gravekeepers_cloak'}.`,
    lead: line`Take towers and Roshan early with ${'visage_summon_familiars'}, before their armor catches up.`,
  },
  against: {
    lane: line`Pressure him before ${'visage_summon_familiars'}, and keep trades short so that ${'visage_soul_assumption'} does not charge.`,
    safety: line`When you see ${'visage_summon_familiars'}, he is close: leave before ${'visage_grave_chill'} slows you.`,
    fight: [
      aimed(
        'damage',
        line`Strip ${'visage_gravekeepers_cloak'} with quick small hits before you spend your burst.`,
      ),
      aimed(
        'other',
        line`Kill ${'visage_summon_familiars'} when they stray from him; they are most of his damage, and good gold.`,
      ),
    ],
  },
});
