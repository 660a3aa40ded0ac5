import {aimed, line, type HeroLines} from '../line';

export const gyrocopter = (): HeroLines => ({
  playing: {
    lane: line`Send ${'gyrocopter_homing_missile'} first, then run at the hero with ${'gyrocopter_rocket_barrage'} away from the creeps.`,
    fight: [
      line`Turn on ${'gyrocopter_flak_cannon'} only when several heroes are in range, and spend its attacks without stopping.`,
      line`Lay ${'gyrocopter_call_down'} along their way out, not where they are standing.`,
    ],
    safety: line`You have short range and no escape: send ${'gyrocopter_homing_missile'} at the chaser and turn back early.`,
    lead: line`Clear stacks and waves with ${'gyrocopter_flak_cannon'}, and group to fight before their carry outgrows you.`,
  },
  against: {
    lane: line`Stay among your creeps, which share the damage of ${'gyrocopter_rocket_barrage'}.`,
    safety: line`You will not outrun ${'gyrocopter_homing_missile'}: destroy it, or be beside your team when it lands.`,
    fight: [
      aimed(
        'disable',
        line`Disarm or stun him when ${'gyrocopter_flak_cannon'} starts: it hits your whole team, even at the back.`,
      ),
      line`Step sideways out of ${'gyrocopter_call_down'}; its strikes follow one another in a line.`,
    ],
  },
});
