import {aimed, fails, line, type HeroLines} from '../line';

export const grimstroke = (): HeroLines => ({
  playing: {
    lane: line`Draw ${'grimstroke_dark_artistry'} through the wave for extra damage, and put ${'grimstroke_spirit_walk'} on your partner as he goes in.`,
    fight: [
      line`Cast ${'grimstroke_soul_chain'} on two heroes together, then have your team's targeted spells ready to hit both.`,
      line`Put ${'grimstroke_spirit_walk'} on your initiator just before he jumps, and ${'grimstroke_ink_creature'} on their save.`,
    ],
    safety: line`Stay behind your cores, and use ${'grimstroke_spirit_walk'} on yourself to run when they dive.`,
    lead: line`Clear waves with ${'grimstroke_dark_artistry'} from range, and group with your best targeted spell whenever ${'grimstroke_soul_chain'} is ready.`,
  },
  against: {
    lane: line`Back away from whoever has ${'grimstroke_spirit_walk'} on him before it bursts, and do not stand behind your creeps.`,
    safety: line`Kill the phantom from ${'grimstroke_ink_creature'} at once; it silences you until you do.`,
    fight: [
      line`${'grimstroke_soul_chain'} goes through ${fails('black_king_bar')}: keep apart from your other core, so that it binds nobody.`,
      aimed(
        'other',
        line`Hit the phantom off a teammate under ${'grimstroke_ink_creature'}; it takes only a few attacks.`,
      ),
    ],
  },
});
