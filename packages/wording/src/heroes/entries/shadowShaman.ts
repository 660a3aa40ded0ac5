import {aimed, line, type HeroLines} from '../line';

export const shadowShaman = (): HeroLines => ({
  playing: {
    lane: line`Trade with your heavy attack and ${'shadow_shaman_ether_shock'}, and use ${'shadow_shaman_shackles'} only when their partner cannot interrupt it.`,
    fight: [
      line`Put ${'shadow_shaman_voodoo'} on one hero and ${'shadow_shaman_shackles'} on another, or chain both on their core.`,
      line`Drop ${'shadow_shaman_mass_serpent_ward'} before you start ${'shadow_shaman_shackles'}, so that the wards hit for the whole hold.`,
    ],
    safety: line`You stand still during ${'shadow_shaman_shackles'}, so cast it from fog and never with enemy stuns unaccounted for.`,
    lead: aimed(
      'any_objective',
      line`After any kill, put ${'shadow_shaman_mass_serpent_ward'} on a tower or Roshan; an unused cooldown is a building left standing.`,
    ),
  },
  against: {
    lane: line`Stay near your partner, so that one of you can interrupt ${'shadow_shaman_shackles'} on the other.`,
    safety: line`Do not farm alone when he is missing: ${'shadow_shaman_voodoo'} into ${'shadow_shaman_shackles'} holds you until help arrives.`,
    fight: [
      aimed(
        'disable',
        line`Keep a stun for ${'shadow_shaman_shackles'}: he stands still and exposed for the whole channel.`,
      ),
      line`Move the fight away from ${'shadow_shaman_mass_serpent_ward'}, then kill the wards from outside for their gold.`,
    ],
  },
});
