import {aimed, line, type HeroLines} from '../line';

export const skywrathMage = (): HeroLines => ({
  playing: {
    lane: line`Keep casting ${'skywrath_mage_arcane_bolt'} on one laner, and bring the mana to keep it up.`,
    fight: [
      line`Put ${'skywrath_mage_ancient_seal'} on the hero who needs a spell to escape, before any of your damage.`,
      line`Cast ${'skywrath_mage_mystic_flare'} only on a hero who is held and alone; others in it share the damage.`,
    ],
    safety: line`Stay at the end of your range: ${'skywrath_mage_concussive_shot'} slows one chaser, and then you have nothing.`,
    lead: line`Follow your stunner around the map; each of his stuns is a kill with ${'skywrath_mage_mystic_flare'}.`,
  },
  against: {
    lane: line`Buy regeneration and stick charges for ${'skywrath_mage_arcane_bolt'}, or run at him: he has almost no armor.`,
    safety: line`${'skywrath_mage_ancient_seal'} silences your escape at once, so stay off open waves when he and a stunner are missing.`,
    fight: [
      line`Move out of ${'skywrath_mage_mystic_flare'} at once; it is small, and only kills those who stay.`,
      aimed(
        'jump',
        line`Jump him before he casts ${'skywrath_mage_ancient_seal'}: he dies to any core in a few hits.`,
      ),
    ],
  },
});
