import {aimed, line, type HeroLines} from '../line';

export const dazzle = (): HeroLines => ({
  playing: {
    lane: line`Land ${'dazzle_poison_touch'} and keep attacking: each hit refreshes it and deepens the slow.`,
    fight: [
      line`Keep your cursor near the core being hit, and cast ${'dazzle_shallow_grave'} a moment early rather than a moment late.`,
      line`Cast ${'dazzle_shadow_wave'} on allies who surround an enemy; every one of them deals its damage.`,
    ],
    safety: line`Stand out of sight within ${'dazzle_shallow_grave'} range, and hide your body well before ${'dazzle_nothl_projection'}.`,
    lead: aimed(
      'buildings',
      line`Heal the team and the wave with ${'dazzle_shadow_wave'} and keep pushing, with ${'dazzle_shallow_grave'} ready for whoever hits the tower.`,
    ),
  },
  against: {
    lane: line`Get out of his attack range when ${'dazzle_poison_touch'} hits: every attack renews it.`,
    safety: line`Do not stand among his creeps on low health; ${'dazzle_shadow_wave'} bursts from each of them.`,
    fight: [
      aimed(
        'jump',
        line`Kill or silence him first, or ${'dazzle_shallow_grave'} wastes everything that you spent on his core.`,
      ),
      aimed(
        'damage',
        line`When ${'dazzle_shallow_grave'} goes on, change target or hold the hero, and keep one hit for when it ends.`,
      ),
    ],
  },
});
