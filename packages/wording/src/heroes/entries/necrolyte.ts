import {aimed, line, type HeroLines} from '../line';

export const necrolyte = (): HeroLines => ({
  playing: {
    lane: line`Take last hits with ${'necrolyte_death_pulse'} when it also reaches the hero; each kill refills you.`,
    fight: [
      line`Cast ${'necrolyte_reapers_scythe'} as your team's burst is landing: it counts the health missing when the stun ends.`,
      line`Stay in the middle casting ${'necrolyte_death_pulse'}; the longer the fight, the more it favours you.`,
    ],
    safety: line`${'necrolyte_ghost_shroud'} stops attacks but makes magic hurt more, so do not press it into their nukes.`,
    lead: aimed(
      'buildings',
      line`Group and push: ${'necrolyte_death_pulse'} keeps your team and the wave healthy under their tower.`,
    ),
  },
  against: {
    lane: line`Bring extra regeneration for ${'necrolyte_heartstopper_aura'}, and deny hard: last hits are what sustain him.`,
    safety: line`Half health is kill range for ${'necrolyte_reapers_scythe'}, so heal before you go back to farming.`,
    fight: [
      aimed(
        'damage',
        line`When he uses ${'necrolyte_ghost_shroud'}, switch to magic damage or dispel it; attacks do nothing.`,
      ),
      aimed(
        'jump',
        line`Burst him first or leave: ${'necrolyte_death_pulse'} and ${'necrolyte_heartstopper_aura'} win every long fight.`,
      ),
    ],
  },
});
