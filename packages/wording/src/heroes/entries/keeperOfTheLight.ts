import {aimed, line, type HeroLines} from '../line';

export const keeperOfTheLight = (): HeroLines => ({
  playing: {
    lane: line`Charge ${'keeper_of_the_light_illuminate'} from the trees, and use ${'keeper_of_the_light_chakra_magic'} so that your lane never runs out of spells.`,
    fight: [
      line`Use ${'keeper_of_the_light_blinding_light'} on their attackers as they reach your team.`,
      line`Be in ${'keeper_of_the_light_spirit_form'} before the fight, so that ${'keeper_of_the_light_illuminate'} heals your side while it hits theirs.`,
    ],
    safety: line`You are fast but very frail: clear waves with ${'keeper_of_the_light_illuminate'} from fog, and never show with them.`,
    lead: aimed(
      'buildings',
      line`Keep every lane pushed with ${'keeper_of_the_light_illuminate'}, and heal the siege in ${'keeper_of_the_light_spirit_form'}.`,
    ),
  },
  against: {
    lane: line`Stand away from your creeps when he is out of sight; ${'keeper_of_the_light_illuminate'} comes down the wave.`,
    safety: line`With ${'keeper_of_the_light_radiant_bind'} on you, running only slows you more: dispel it, or stand and fight.`,
    fight: [
      aimed(
        'damage',
        line`Dispel ${'keeper_of_the_light_blinding_light'} or wait it out; attacking while blind wastes your damage.`,
      ),
      aimed(
        'jump',
        line`Smoke around and jump him instead of pushing into ${'keeper_of_the_light_illuminate'}; he dies to one combo.`,
      ),
    ],
  },
});
