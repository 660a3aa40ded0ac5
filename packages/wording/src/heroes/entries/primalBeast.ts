import {aimed, fails, line, type HeroLines} from '../line';

export const primalBeast = (): HeroLines => ({
  playing: {
    lane: line`Use ${'primal_beast_trample'} when you can walk circles on the hero and the wave together.`,
    fight: [
      line`Charge in with ${'primal_beast_onslaught'}, use ${'primal_beast_trample'}, and keep ${'primal_beast_pulverize'} for when their stuns are spent.`,
      line`Let their hits build ${'primal_beast_uproar'}, then use it before ${'primal_beast_trample'} for the extra damage.`,
    ],
    safety: line`Start ${'primal_beast_onslaught'} early and out of stun range; the wind-up is easy to stop.`,
    lead: line`Dive their back line with ${'primal_beast_onslaught'} while your team takes the tower, before their carry can kill you.`,
  },
  against: {
    lane: line`Move away or root him when ${'primal_beast_trample'} starts; it only hurts while he is moving.`,
    safety: line`When you hear ${'primal_beast_onslaught'} charging, step sideways instead of running straight.`,
    fight: [
      aimed(
        'disable',
        line`${'primal_beast_pulverize'} goes through ${fails('black_king_bar')}: keep a stun to interrupt the channel.`,
      ),
      line`Do not crowd the hero held in ${'primal_beast_pulverize'}; each slam hits everyone near him.`,
    ],
  },
});
