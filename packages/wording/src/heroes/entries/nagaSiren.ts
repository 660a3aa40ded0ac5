import {aimed, line, type HeroLines} from '../line';

export const nagaSiren = (): HeroLines => ({
  playing: {
    lane: line`Use ${'naga_siren_mirror_image'} to trade and last-hit, since every illusion adds to ${'naga_siren_rip_tide'}.`,
    fight: [
      line`Use ${'naga_siren_song_of_the_siren'} to reset a bad fight, or to place your team; say which before you cast it.`,
      line`Put ${'naga_siren_ensnare'} on the mobile hero, and bring every illusion onto him.`,
    ],
    safety: line`Send ${'naga_siren_mirror_image'} down the dangerous lanes, and keep ${'naga_siren_song_of_the_siren'} and a teleport for the real hero.`,
    lead: line`Keep every lane pushed with ${'naga_siren_mirror_image'}, and use ${'naga_siren_song_of_the_siren'} to secure Roshan.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Clear ${'naga_siren_mirror_image'} with area spells, and trade while it is on cooldown.`,
    ),
    safety: line`${'naga_siren_ensnare'} stops blinks and teleports, so do not farm alone without a dispel.`,
    fight: [
      aimed(
        'disable',
        line`Chain your disables when you catch her: one free moment is enough for ${'naga_siren_song_of_the_siren'}.`,
      ),
      aimed(
        'damage',
        line`Keep area damage for ${'naga_siren_mirror_image'}, and hit the one who takes the least damage.`,
      ),
    ],
  },
});
