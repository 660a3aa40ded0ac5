import {aimed, line, type HeroLines} from '../line';

export const stormSpirit = (): HeroLines => ({
  playing: {
    lane: line`Attack after every spell to spend ${'storm_spirit_overload'}, and push with ${'storm_spirit_static_remnant'} before each rune.`,
    fight: [
      line`See their instant disables used before you commit ${'storm_spirit_ball_lightning'}, then kill the back line first.`,
      line`Use short hops of ${'storm_spirit_ball_lightning'} with an ${'storm_spirit_overload'} attack between each; long ones empty your mana.`,
    ],
    safety: line`Keep enough mana for a ${'storm_spirit_ball_lightning'} out, and treat any missing silence or hex as a reason not to show.`,
    lead: line`With full mana, hunt lone supports with ${'storm_spirit_ball_lightning'} and ${'storm_spirit_electric_vortex'}, then refill before the next fight.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Punish him before he has ${'storm_spirit_ball_lightning'}: he is slow, short of range and has no escape.`,
    ),
    safety: line`${'storm_spirit_ball_lightning'} reaches you from beyond your vision, so do not show alone on a wave while he has mana.`,
    fight: [
      aimed(
        'disable',
        line`Keep an instant silence, root or stun for when ${'storm_spirit_ball_lightning'} ends; spend it on nobody else.`,
      ),
      aimed(
        'jump',
        line`Watch his mana: after a long ${'storm_spirit_ball_lightning'} he cannot leave, and that is when to turn.`,
      ),
    ],
  },
});
