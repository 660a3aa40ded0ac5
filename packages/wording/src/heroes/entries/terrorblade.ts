import {aimed, line, type HeroLines} from '../line';

export const terrorblade = (): HeroLines => ({
  playing: {
    lane: line`Use ${'terrorblade_metamorphosis'} when ${'terrorblade_reflection'} and your support can turn it into a kill or a tower.`,
    fight: [
      line`Fight with ${'terrorblade_metamorphosis'} on and illusions out, hitting whoever is nearest.`,
      line`Use ${'terrorblade_sunder'} with health to spare; wait for the last moment and a stun kills you.`,
    ],
    safety: line`Send ${'terrorblade_conjure_image'} down the dangerous lanes; your armor does not protect you from magic burst.`,
    lead: aimed(
      'buildings',
      line`Spend the rest of ${'terrorblade_metamorphosis'} on buildings, and do not fight again until it is back.`,
    ),
  },
  against: {
    lane: line`Back off during ${'terrorblade_metamorphosis'}, and punish him with spells during its long cooldown.`,
    safety: line`Do not chase him when he is low and you are healthy: ${'terrorblade_sunder'} swaps that.`,
    fight: [
      aimed(
        'disable',
        line`Burst him with magic inside one stun or silence, so that he cannot cast ${'terrorblade_sunder'}.`,
      ),
      line`Make him use ${'terrorblade_metamorphosis'}, walk away, and fight when it has ended.`,
    ],
  },
});
