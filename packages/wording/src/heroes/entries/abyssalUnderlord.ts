import {line, type HeroLines} from '../line';

export const abyssalUnderlord = (): HeroLines => ({
  playing: {
    lane: line`Drop ${'abyssal_underlord_firestorm'} on the wave and their carry together, and stay close so that ${'abyssal_underlord_atrophy_aura'} spoils his last hits.`,
    fight: [
      line`Lay ${'abyssal_underlord_pit_of_malice'} and ${'abyssal_underlord_firestorm'} on the same ground, where they must stand to fight.`,
      line`Stay next to their carry: ${'abyssal_underlord_atrophy_aura'} cuts his damage for as long as you live.`,
    ],
    safety: line`${'abyssal_underlord_dark_portal'} is too slow to escape with once they are on you; root them with ${'abyssal_underlord_pit_of_malice'} and walk.`,
    lead: line`Push a far lane, then join your team or bring it to a tower through ${'abyssal_underlord_dark_portal'}.`,
  },
  against: {
    lane: line`Step out of ${'abyssal_underlord_firestorm'} at once, and allow for ${'abyssal_underlord_atrophy_aura'} when you time last hits.`,
    safety: line`When ${'abyssal_underlord_dark_portal'} opens near you, leave: his whole team can come through.`,
    fight: [
      line`Leave ${'abyssal_underlord_pit_of_malice'} as soon as the root ends, or it catches you again.`,
      line`Do not fight in a choke under ${'abyssal_underlord_firestorm'}, and do not open on him.`,
    ],
  },
});
