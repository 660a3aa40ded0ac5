import {aimed, fails, line, type HeroLines} from '../line';

export const facelessVoid = (): HeroLines => ({
  playing: {
    lane: line`Trade hits, then use ${'faceless_void_time_walk'} straight after their burst to undo it.`,
    fight: [
      line`Catch their save or their main core in ${'faceless_void_chronosphere'}, and leave your own damage dealers outside it.`,
      line`Cast ${'faceless_void_time_dilation'} after their spells are spent, so that they stay on cooldown.`,
    ],
    safety: line`${'faceless_void_time_walk'} only undoes the last moments, so a long stun or silence kills you: keep it ready and watch for those.`,
    lead: line`Take Roshan or a tower with ${'faceless_void_chronosphere'} ready, and farm when it is down.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Harass in small, steady hits; ${'faceless_void_time_walk'} undoes one big burst for free.`,
    ),
    safety: line`He will spend ${'faceless_void_chronosphere'} on a lone core, so farm deep only when you know it is down.`,
    fight: [
      line`${'faceless_void_chronosphere'} goes through ${fails('black_king_bar')}: spread out, with your save standing well outside it.`,
      aimed(
        'disable',
        line`Chain a silence or stun through your burst, or ${'faceless_void_time_walk'} gives him all his health back.`,
      ),
    ],
  },
});
