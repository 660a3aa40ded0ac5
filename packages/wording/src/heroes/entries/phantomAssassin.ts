import {aimed, held, line, type HeroLines} from '../line';

export const phantomAssassin = (): HeroLines => ({
  playing: {
    lane: line`Take unsafe last hits with ${'phantom_assassin_stifling_dagger'}, and use ${'phantom_assassin_phantom_strike'} only on a hero who is already low.`,
    fight: [
      line`Wait until their stuns are out, then ${'phantom_assassin_phantom_strike'} onto a support and kill from the back forward.`,
      line`Turn on ${held('black_king_bar')} as you jump: evasion does nothing against the spells that kill you.`,
    ],
    safety: line`Farm under ${'phantom_assassin_blur'}, and keep a creep or ally in range for a ${'phantom_assassin_phantom_strike'} out.`,
    lead: aimed(
      'roshan',
      line`Take Roshan; with an Aegis you can ${'phantom_assassin_phantom_strike'} in first.`,
    ),
  },
  against: {
    lane: aimed(
      'other',
      line`Pressure her with spells early: she has little health, and ${'phantom_assassin_stifling_dagger'} is her only safe farm.`,
    ),
    safety: line`A ${'phantom_assassin_stifling_dagger'} from fog means that ${'phantom_assassin_phantom_strike'} is coming: move to your team at once.`,
    fight: [
      aimed(
        'disable',
        line`Keep a stun or save for the moment she lands ${'phantom_assassin_phantom_strike'}; one ${'phantom_assassin_coup_de_grace'} hit kills a support.`,
      ),
      aimed(
        'damage',
        line`Kill her with spells, break or true strike; plain attacks miss against ${'phantom_assassin_immaterial'}.`,
      ),
    ],
  },
});
