import {aimed, line, type HeroLines} from '../line';

export const centaur = (): HeroLines => ({
  playing: {
    lane: line`Walk up with ${'centaur_hoof_stomp'} when their carry goes for a creep, and add ${'centaur_double_edge'} only while you are healthy.`,
    fight: [
      line`Jump with ${'centaur_hoof_stomp'} on a hero whom your team can burst, and follow with ${'centaur_double_edge'}.`,
      line`Keep ${'centaur_stampede'} to get your team out of their big spell, or to chase a fight already won.`,
    ],
    safety: line`${'centaur_stampede'} does not break roots or stuns, so press it before they reach you.`,
    lead: line`Stand in front at towers, and use ${'centaur_stampede'} to run down those who come to defend.`,
  },
  against: {
    lane: line`Do not harass him with small attacks, which ${'centaur_return'} returns; step away when he winds up ${'centaur_hoof_stomp'}.`,
    safety: line`${'centaur_hoof_stomp'} and ${'centaur_double_edge'} kill a frail hero outright, so stay healthy when he is missing.`,
    fight: [
      aimed(
        'damage',
        line`Do not open on him: spread out for ${'centaur_hoof_stomp'}, then go past to his team.`,
      ),
      aimed(
        'disable',
        line`Hold your target with a stun or root, not a slow; ${'centaur_stampede'} takes him out of slows.`,
      ),
    ],
  },
});
