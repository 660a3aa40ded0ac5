import {aimed, line, type HeroLines} from '../line';

export const voidSpirit = (): HeroLines => ({
  playing: {
    lane: line`Trade with ${'void_spirit_resonant_pulse'}, which hits the wave and shields you from his attacks.`,
    fight: [
      line`Use one ${'void_spirit_astral_step'} to reach their back line, and keep the other to leave.`,
      line`Place ${'void_spirit_aether_remnant'} on the target's way out, and keep ${'void_spirit_dissimilate'} to dodge their answer.`,
    ],
    safety: line`A silence or root stops both ${'void_spirit_astral_step'} and ${'void_spirit_dissimilate'}, so know where those are before you show.`,
    lead: line`Push a side wave with ${'void_spirit_resonant_pulse'}, then hunt their supports with ${'void_spirit_astral_step'}.`,
  },
  against: {
    lane: line`Do not trade attacks into the shield from ${'void_spirit_resonant_pulse'}, and walk around the gaze of ${'void_spirit_aether_remnant'}.`,
    safety: line`Do not farm on half health when he is missing; ${'void_spirit_astral_step'} reaches you from fog.`,
    fight: [
      aimed(
        'disable',
        line`Keep an instant silence or stun for when he comes out of ${'void_spirit_dissimilate'}.`,
      ),
      line`Count his charges of ${'void_spirit_astral_step'}: once they are spent, only ${'void_spirit_dissimilate'} can save him.`,
    ],
  },
});
