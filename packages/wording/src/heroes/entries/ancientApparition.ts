import {line, type HeroLines} from '../line';

export const ancientApparition = (): HeroLines => ({
  playing: {
    lane: line`Harass from long range with ${'ancient_apparition_chilling_touch'}, and cast ${'ancient_apparition_cold_feet'} when your partner can keep the target in place.`,
    fight: [
      line`Land ${'ancient_apparition_ice_blast'} on the hero who depends on healing, as the fight starts.`,
      line`Lay ${'ancient_apparition_ice_vortex'} under your team's target before their magic damage lands.`,
    ],
    safety: line`You have no escape, and need none at the back: ${'ancient_apparition_ice_blast'} works from any distance.`,
    lead: line`Watch the other lanes, and send ${'ancient_apparition_ice_blast'} ahead of every gank by your team.`,
  },
  against: {
    lane: line`Walk well away as soon as ${'ancient_apparition_cold_feet'} is on you, or it freezes you.`,
    safety: line`Do not teleport or farm in plain view on low health; ${'ancient_apparition_ice_blast'} reaches the whole map.`,
    fight: [
      line`Once ${'ancient_apparition_ice_blast'} hits you, no healing works: back off until it ends.`,
      line`Sidestep the marker of ${'ancient_apparition_ice_blast'}, and dive him early: he has no escape.`,
    ],
  },
});
