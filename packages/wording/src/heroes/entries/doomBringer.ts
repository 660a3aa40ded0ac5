import {fails, line, type HeroLines} from '../line';

export const doomBringer = (): HeroLines => ({
  playing: {
    lane: line`Use ${'doom_bringer_devour'} whenever it is ready, and fight only with ${'doom_bringer_scorched_earth'} running.`,
    fight: [
      line`Put ${'doom_bringer_doom'} on the hero who needs his spells or healing most, and pop any spell block first.`,
      line`Once ${'doom_bringer_doom'} is on, stay on the target with ${'doom_bringer_scorched_earth'} and ${'doom_bringer_infernal_blade'} only if your team can reach him.`,
    ],
    safety: line`Your armor is poor and you have no escape: with ${'doom_bringer_doom'} down, farm on your own side.`,
    lead: line`Force Roshan or a tower while ${'doom_bringer_doom'} is ready; they cannot afford to show their key hero.`,
  },
  against: {
    lane: line`Harass him with attacks while ${'doom_bringer_scorched_earth'} is down, and walk away when he lights it.`,
    safety: line`No escape spell works under ${'doom_bringer_doom'}, so do not show alone while he is missing.`,
    fight: [
      line`${'doom_bringer_doom'} goes through ${fails('black_king_bar')}: stay out of his reach until it has been used on someone else.`,
      line`With ${'doom_bringer_doom'} on you, walk out behind your team; you cannot cast or heal.`,
    ],
  },
});
