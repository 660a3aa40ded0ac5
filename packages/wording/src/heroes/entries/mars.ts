import {aimed, line, type HeroLines} from '../line';

export const mars = (): HeroLines => ({
  playing: {
    lane: line`Hit the hero and the ranged creep with ${'mars_gods_rebuke'}, and throw ${'mars_spear'} only with a tree behind him.`,
    fight: [
      line`Cast ${'mars_arena_of_blood'} first, then pin a core to its wall with ${'mars_spear'}.`,
      line`Use ${'mars_arena_of_blood'} to cut their team in two; it also blocks ranged attacks from outside.`,
    ],
    safety: line`Face the attackers as you back away, since ${'mars_bulwark'} does not cover your back.`,
    lead: line`Force a fight at a tower whenever ${'mars_arena_of_blood'} is ready, and farm while it is not.`,
  },
  against: {
    lane: line`Do not stand with a tree or tower behind you: ${'mars_spear'} only stuns if it pins you.`,
    safety: line`${'mars_arena_of_blood'} and ${'mars_spear'} hold a lone hero for the whole kill, so stay back when he is missing.`,
    fight: [
      line`Inside ${'mars_arena_of_blood'}, keep off the wall and turn on any immunity before ${'mars_spear'} lands.`,
      aimed(
        'damage',
        line`Hit him from behind or with spells; ${'mars_bulwark'} blocks attacks from the front.`,
      ),
    ],
  },
});
