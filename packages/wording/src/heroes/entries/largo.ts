import {aimed, line, type HeroLines} from '../line';

export const largo = (): HeroLines => ({
  playing: {
    lane: line`Pull them back into ${'largo_frogstomp'} with ${'largo_catchy_lick'}, so that every stomp lands.`,
    fight: [
      line`Cast ${'largo_frogstomp'} and ${'largo_croak_of_genius'} first, then start ${'largo_amphibian_rhapsody'} and keep the beat near your team.`,
      line`Keep ${'largo_catchy_lick'} to dispel a silence or root from your core.`,
    ],
    safety: line`Stay inside your team during ${'largo_amphibian_rhapsody'}, and switch to the speed song early when they dive.`,
    lead: aimed(
      'buildings',
      line`Heal with ${'largo_amphibian_rhapsody'} after a won fight and push on, instead of going home.`,
    ),
  },
  against: {
    lane: line`Walk out of ${'largo_frogstomp'} at once, and do not rely on a buff that ${'largo_catchy_lick'} can remove.`,
    safety: line`${'largo_frogstomp'} cancels a teleport, so get clear of it before you try one.`,
    fight: [
      aimed(
        'disable',
        line`Stun or silence him during ${'largo_amphibian_rhapsody'}; left playing, he keeps his whole team going.`,
      ),
      aimed(
        'other',
        line`Burst one hero instead of spreading damage, which ${'largo_amphibian_rhapsody'} heals back.`,
      ),
    ],
  },
});
