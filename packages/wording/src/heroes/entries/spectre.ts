import {aimed, line, type HeroLines} from '../line';

export const spectre = (): HeroLines => ({
  playing: {
    lane: line`Take what is safe, and keep mana for a ${'spectre_spectral_dagger'} into the trees when they go on you.`,
    fight: [
      line`Cast ${'spectre_haunt'} once the fight has begun, and use ${'spectre_reality'} on the support who stands alone.`,
      line`Stay close to several enemies, so that ${'spectre_dispersion'} returns damage to all of them.`,
    ],
    safety: line`Farm near cliffs or trees, where ${'spectre_spectral_dagger'} gives you a path that they cannot follow.`,
    lead: line`Keep farming a far lane, and join each kill with ${'spectre_haunt'} instead of walking with your team.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Pressure her from the first wave: she is weak early, and ${'spectre_spectral_dagger'} is her only way out.`,
    ),
    safety: line`Do not farm alone on low health: ${'spectre_haunt'} finds you anywhere, and she hits lone heroes harder.`,
    fight: [
      line`When ${'spectre_haunt'} starts, close up on your supports; she is coming for whoever is alone.`,
      aimed(
        'damage',
        line`Do not pour damage into her first: ${'spectre_dispersion'} returns it unless she is broken.`,
      ),
    ],
  },
});
