import {aimed, line, type HeroLines} from '../line';

export const earthSpirit = (): HeroLines => ({
  playing: {
    lane: line`Get behind the enemy with ${'earth_spirit_rolling_boulder'}, then kick him toward your team with ${'earth_spirit_boulder_smash'}.`,
    fight: [
      line`Land ${'earth_spirit_magnetize'} on several heroes, and keep it going with fresh stones.`,
      line`Silence their casters with ${'earth_spirit_geomagnetic_grip'} as you arrive, before they can answer.`,
    ],
    safety: line`Keep a stone for ${'earth_spirit_rolling_boulder'} out, and start it early: a stun or a hero in the way stops it.`,
    lead: line`Keep ganking with ${'earth_spirit_rolling_boulder'} from fog; your spells matter most before they have immunity.`,
  },
  against: {
    lane: line`Sidestep ${'earth_spirit_rolling_boulder'}, and do not let him get behind you near his tower.`,
    safety: line`${'earth_spirit_rolling_boulder'} comes from far outside your vision, so ward its approach or stay near your tower.`,
    fight: [
      line`With ${'earth_spirit_magnetize'} on you, move away from teammates and stones, or dispel it.`,
      aimed(
        'jump',
        line`Go on him after ${'earth_spirit_rolling_boulder'} has brought him in; it is also his only way out.`,
      ),
    ],
  },
});
