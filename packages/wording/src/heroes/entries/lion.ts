import {line, type HeroLines} from '../line';

export const lion = (): HeroLines => ({
  playing: {
    lane: line`Use ${'lion_mana_drain'} to empty the enemy laner, and spend what you take on ${'lion_impale'}.`,
    fight: [
      line`Open with ${'lion_voodoo'} on the hero who could escape, and cast ${'lion_impale'} only as it ends.`,
      line`Use ${'lion_finger_of_death'} on the hero whom your team is holding, while he is still disabled.`,
    ],
    safety: line`Stay out of sight until you cast ${'lion_voodoo'}; you die to any core who sees you first.`,
    lead: line`Smoke with a core whenever ${'lion_finger_of_death'} is ready, and turn each kill into deep wards.`,
  },
  against: {
    lane: line`Break ${'lion_mana_drain'} by walking out of range or sight, and do not line up for ${'lion_impale'}.`,
    safety: line`${'lion_voodoo'} is instant, so you cannot react: stay off open waves while he is missing.`,
    fight: [
      line`Turn on any immunity before you go in: after ${'lion_voodoo'}, ${'lion_impale'} follows and you never get to.`,
      line`Kill him first, or go in right after ${'lion_voodoo'} and ${'lion_impale'} have been spent on someone else.`,
    ],
  },
});
