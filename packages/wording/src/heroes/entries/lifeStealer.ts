import {aimed, line, type HeroLines} from '../line';

export const lifeStealer = (): HeroLines => ({
  playing: {
    lane: line`Keep hitting creeps and the offlaner to heal with ${'life_stealer_feast'}, and save ${'life_stealer_rage'} for their kill attempt.`,
    fight: [
      line`Press ${'life_stealer_rage'} as their spells come, not on the walk in, and stick to one target with ${'life_stealer_open_wounds'}.`,
      line`When ${'life_stealer_rage'} ends, use ${'life_stealer_infest'} to heal and wait, instead of staying in their stuns.`,
    ],
    safety: line`Farm with a creep in reach for ${'life_stealer_infest'}; ${'life_stealer_rage'} and a teleport beat everything but piercing disables.`,
    lead: line`Ride your initiator with ${'life_stealer_infest'} for a kill, then take Roshan.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Harass him from range: ${'life_stealer_feast'} heals him through any melee trade.`,
    ),
    safety: line`When he and their initiator are both missing, expect two heroes: he travels inside with ${'life_stealer_infest'}.`,
    fight: [
      aimed(
        'damage',
        line`Do not cast into ${'life_stealer_rage'}; keep your distance, and use everything when it ends.`,
      ),
      aimed(
        'disable',
        line`Keep him disabled when he is low, or ${'life_stealer_infest'} takes him out of the fight and heals him.`,
      ),
    ],
  },
});
