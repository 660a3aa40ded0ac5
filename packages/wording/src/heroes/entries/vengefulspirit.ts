import {aimed, fails, line, type HeroLines} from '../line';

export const vengefulspirit = (): HeroLines => ({
  playing: {
    lane: line`Lead with ${'vengefulspirit_wave_of_terror'} so that the attacks during ${'vengefulspirit_magic_missile'} hit lowered armor.`,
    fight: [
      line`Keep ${'vengefulspirit_nether_swap'} for your core when he is caught; your life for his is a good trade.`,
      line`Use ${'vengefulspirit_nether_swap'} to interrupt a big channel, even through immunity.`,
    ],
    safety: line`Check fog with ${'vengefulspirit_wave_of_terror'} before you walk up a ramp or place a ward.`,
    lead: aimed(
      'roshan',
      line`Take Roshan with ${'vengefulspirit_wave_of_terror'}, and ${'vengefulspirit_nether_swap'} a defender off their high ground.`,
    ),
  },
  against: {
    lane: line`Back off when ${'vengefulspirit_wave_of_terror'} hits you: your armor is down and ${'vengefulspirit_magic_missile'} comes next.`,
    safety: line`${'vengefulspirit_nether_swap'} pulls you into her team from long range, so do not stand at the front without backup.`,
    fight: [
      aimed(
        'jump',
        line`Kill or silence her before you spend a big disable, or ${'vengefulspirit_nether_swap'} takes your target away.`,
      ),
      aimed(
        'other',
        line`${'vengefulspirit_nether_swap'} goes through ${fails('black_king_bar')}: do not start a channel while she is in range.`,
      ),
    ],
  },
});
