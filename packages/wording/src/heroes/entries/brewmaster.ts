import {aimed, line, type HeroLines} from '../line';

export const brewmaster = (): HeroLines => ({
  playing: {
    lane: line`Soak them with ${'brewmaster_cinder_brew'}, then ignite it with ${'brewmaster_thunder_clap'}.`,
    fight: [
      line`Cast ${'brewmaster_primal_split'} before they can stun or silence you; dying with it ready loses the fight.`,
      line`During ${'brewmaster_primal_split'}, lift their most dangerous hero with the storm brewling, and stun another with the earth one.`,
    ],
    safety: line`Keep the earth brewling safe as ${'brewmaster_primal_split'} ends, and do not push far while it is down.`,
    lead: line`Dive towers with ${'brewmaster_primal_split'}, and farm while it is on cooldown.`,
  },
  against: {
    lane: line`With ${'brewmaster_cinder_brew'} on you, stay out of reach of ${'brewmaster_thunder_clap'}, which ignites it.`,
    safety: line`${'brewmaster_primal_split'} can chase you under a tower, so leave when he walks up with it ready.`,
    fight: [
      aimed(
        'disable',
        line`Silence or stun him and burst him before ${'brewmaster_primal_split'}; afterwards it is too late.`,
      ),
      line`During ${'brewmaster_primal_split'}, fight his team or back off, and go on him when he returns.`,
    ],
  },
});
