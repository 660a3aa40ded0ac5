import {aimed, fails, line, type HeroLines} from '../line';

export const enigma = (): HeroLines => ({
  playing: {
    lane: line`Use the eidolons from ${'enigma_demonic_conversion'} to deny and harass, and keep them alive until they split.`,
    fight: [
      line`Before ${'enigma_black_hole'}, find every spell that can interrupt it through immunity, and catch that hero or wait.`,
      line`Two cores in ${'enigma_black_hole'} are enough; waiting for five loses the fight without it.`,
    ],
    safety: line`Push waves with ${'enigma_demonic_conversion'} and stay hidden yourself: unseen, you keep their whole team apart.`,
    lead: line`Take towers with ${'enigma_demonic_conversion'} while ${'enigma_black_hole'} is ready and they dare not defend together.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Kill the eidolons from ${'enigma_demonic_conversion'} before they split; they are gold, and most of his lane.`,
    ),
    safety: line`He will spend ${'enigma_black_hole'} on one rich hero, so do not farm alone just because you have immunity.`,
    fight: [
      line`${'enigma_black_hole'} goes through ${fails('black_king_bar')}: spread out, and keep one hero far back to interrupt it.`,
      aimed(
        'other',
        line`Force a fight or Roshan once ${'enigma_black_hole'} is spent; he is little threat until it returns.`,
      ),
    ],
  },
});
