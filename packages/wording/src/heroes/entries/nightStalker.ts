import {line, type HeroLines} from '../line';

export const nightStalker = (): HeroLines => ({
  playing: {
    lane: line`Get what you can with ${'night_stalker_void'} by day, and have full health and mana for the first night.`,
    fight: [
      line`Use the vision of ${'night_stalker_darkness'} to find their casters, and stand on them with ${'night_stalker_crippling_fear'}.`,
      line`Ignore the front line: ${'night_stalker_crippling_fear'} wins the fight by keeping their save from casting.`,
    ],
    safety: line`By day without ${'night_stalker_darkness'} you are slow and weak, so farm near your team.`,
    lead: line`Plan Roshan and towers for the night, and keep ${'night_stalker_darkness'} to fight by day.`,
  },
  against: {
    lane: line`Punish him by day, when ${'night_stalker_void'} is weak, and pull back before night falls.`,
    safety: line`At night, farm close to your team: ${'night_stalker_void'} cancels your teleport and he outruns you.`,
    fight: [
      line`${'night_stalker_crippling_fear'} is an aura that no dispel removes: get away from him, or stun him from outside it.`,
      line`Trees do not hide you during ${'night_stalker_darkness'}; back off together and fight when it ends.`,
    ],
  },
});
