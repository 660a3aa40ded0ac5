import {aimed, fails, line, type HeroLines} from '../line';

export const beastmaster = (): HeroLines => ({
  playing: {
    lane: line`Keep the boar from ${'beastmaster_summon_razorback'} hitting their carry, and land both ${'beastmaster_wild_axes'} before you trade.`,
    fight: [
      line`Save ${'beastmaster_primal_roar'} for their most important core; it holds him even through immunity.`,
      line`Have your units beside you before ${'beastmaster_primal_roar'}, so that the whole stun is spent on damage.`,
    ],
    safety: line`Send the boar from ${'beastmaster_summon_razorback'} ahead to push and scout, and stay behind it yourself.`,
    lead: aimed(
      'any_objective',
      line`Turn every ${'beastmaster_primal_roar'} kill into a tower or Roshan; your units take them faster than any carry yet.`,
    ),
  },
  against: {
    lane: line`Kill the boar from ${'beastmaster_summon_razorback'} when it steps up, and back off while ${'beastmaster_wild_axes'} is stacked on you.`,
    safety: line`Do not defend a tower alone: ${'beastmaster_primal_roar'} and his units kill you before a teleport lands.`,
    fight: [
      line`${'beastmaster_primal_roar'} goes through ${fails('black_king_bar')}, so keep a teammate with a save in range, or go in after it.`,
      aimed(
        'other',
        line`Clear his summons with area spells; without them, ${'beastmaster_primal_roar'} has little damage behind it.`,
      ),
    ],
  },
});
