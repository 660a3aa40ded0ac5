import {aimed, line, type HeroLines} from '../line';

export const deathProphet = (): HeroLines => ({
  playing: {
    lane: line`Hit the hero and ranged creep with ${'death_prophet_carrion_swarm'}, and turn on anyone who commits with ${'death_prophet_spirit_siphon'}.`,
    fight: [
      line`Start ${'death_prophet_exorcism'} before the fight and stay close, so that the spirits return and strike faster.`,
      line`Cast ${'death_prophet_silence'} on their stuns, then put ${'death_prophet_spirit_siphon'} on several heroes to stay alive.`,
    ],
    safety: line`Do not fight or show far up while ${'death_prophet_exorcism'} is down; clear waves with ${'death_prophet_carrion_swarm'} from range.`,
    lead: aimed(
      'any_objective',
      line`Every ${'death_prophet_exorcism'} should end with a tower or Roshan, so cast it near one.`,
    ),
  },
  against: {
    lane: line`Walk out of ${'death_prophet_spirit_siphon'} at once; staying to trade heals her and drains you.`,
    safety: line`Do not defend a tower alone against ${'death_prophet_exorcism'}: ${'death_prophet_silence'} stops your escape and the spirits do the rest.`,
    fight: [
      line`Back off when ${'death_prophet_exorcism'} starts, and fight during its long cooldown.`,
      aimed(
        'disable',
        line`Burst her inside one disable, before ${'death_prophet_spirit_siphon'} starts healing her.`,
      ),
    ],
  },
});
