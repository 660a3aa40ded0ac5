import {aimed, line, type HeroLines} from '../line';

export const templarAssassin = (): HeroLines => ({
  playing: {
    lane: line`Line up ${'templar_assassin_psi_blades'} through a dying creep onto the hero, and trade while ${'templar_assassin_refraction'} is up.`,
    fight: [
      line`Cast ${'templar_assassin_refraction'} early, so that it is ready again in the middle of the fight.`,
      line`Open with ${'templar_assassin_meld'} on a frail hero, and keep hitting while his armor is down.`,
    ],
    safety: line`Put a ${'templar_assassin_trap'} on each approach to your farm, and leave when one shows a hero.`,
    lead: aimed(
      'roshan',
      line`Take Roshan with ${'templar_assassin_meld'}, and keep a ${'templar_assassin_trap'} in the pit.`,
    ),
  },
  against: {
    lane: line`Do not stand in line behind the creep that she is hitting: ${'templar_assassin_psi_blades'} spills onto you.`,
    safety: line`Her ${'templar_assassin_trap'} gives vision and starts the kill, so clear them where you farm.`,
    fight: [
      aimed(
        'damage',
        line`Strip ${'templar_assassin_refraction'} with quick hits or damage over time before you spend your burst.`,
      ),
      aimed(
        'other',
        line`Carry detection: when she vanishes with ${'templar_assassin_meld'}, she is still on that spot.`,
      ),
    ],
  },
});
