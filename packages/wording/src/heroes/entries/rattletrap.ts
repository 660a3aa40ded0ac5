import {aimed, line, type HeroLines} from '../line';

export const rattletrap = (): HeroLines => ({
  playing: {
    lane: line`Catch a hero away from creeps with ${'rattletrap_battery_assault'} on, and close ${'rattletrap_power_cogs'} only once he is beside you.`,
    fight: [
      line`Use ${'rattletrap_hookshot'} on their back line, and hold the support in ${'rattletrap_power_cogs'} while your team fights the rest.`,
      line`Drop ${'rattletrap_power_cogs'} between their melee carry and your cores when going in would only get you killed.`,
    ],
    safety: line`Scout with ${'rattletrap_rocket_flare'} before ${'rattletrap_hookshot'}; jumping into fog traps you with heroes you did not count.`,
    lead: line`Check Roshan and their jungle with ${'rattletrap_rocket_flare'}, and take a kill with every ${'rattletrap_hookshot'}.`,
  },
  against: {
    lane: line`Stay near your creeps, which share the hits of ${'rattletrap_battery_assault'}, and do not touch ${'rattletrap_power_cogs'}.`,
    safety: line`Keep a unit between you and the fog: ${'rattletrap_hookshot'} stops at the first thing that it hits.`,
    fight: [
      line`Trapped in ${'rattletrap_power_cogs'}, break one or get pushed out; ${'rattletrap_battery_assault'} interrupts any slow cast.`,
      aimed(
        'jump',
        line`When he lands ${'rattletrap_hookshot'}, turn on him together: he has no way back.`,
      ),
    ],
  },
});
