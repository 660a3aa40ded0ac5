import {
  heroName,
  spellNameOf,
  type KitMatchup,
  type Trait,
} from '@gma/analysis';

/** What a spell does about the trait of the hero named. */
const ANSWERS: Partial<Record<Trait, (hero: string) => string>> = {
  passives: hero => `turns off ${hero}'s passives`,
  healing: hero => `cuts ${hero}'s healing`,
  invisibility: hero => `reveals ${hero}`,
  needs_mana: hero => `takes the mana that ${hero} depends on`,
  mobility: hero => `stops ${hero} from getting away`,
};

export function sayKitMatchup(matchup: KitMatchup): {
  heroId: number;
  reason: string;
} {
  return {heroId: matchup.heroId, reason: sayEdge(matchup)};
}

function sayEdge({favouredId, beatenId, edge}: KitMatchup): string {
  const [favoured, beaten] = [heroName(favouredId), heroName(beatenId)];
  switch (edge.kind) {
    case 'answers_trait':
      return edge.spell === null
        ? `${favoured}'s area damage clears ${beaten}'s ${edge.trait}.`
        : `${spellNameOf(edge.spell)} ${ANSWERS[edge.trait]?.(beaten) ?? `works well against ${beaten}`}.`;
    case 'pierces_defence':
      return `${spellNameOf(edge.spell)} goes through ${spellNameOf(edge.defence)}.`;
    case 'immune_to_magic':
      return `${spellNameOf(edge.spell)} protects against ${beaten}'s magic damage.`;
    case 'interrupts':
      return `${spellNameOf(edge.spell)} interrupts ${spellNameOf(edge.channel)}.`;
    case 'silences_caster':
      return `${spellNameOf(edge.spell)} silences ${beaten}, whose damage comes from spells.`;
    case 'outnumbers':
      return `${spellNameOf(edge.targeted)} takes one target, and ${beaten} has little to clear ${favoured}'s ${edge.units} with.`;
    case 'evades_attacks':
      return `${spellNameOf(edge.spell)} makes ${beaten}'s attacks miss.`;
  }
}
