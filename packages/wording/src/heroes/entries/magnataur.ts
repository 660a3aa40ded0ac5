import {aimed, fails, held, line, type HeroLines} from '../line';

export const magnataur = (): HeroLines => ({
  playing: {
    lane: line`Pull them closer with ${'magnataur_shockwave'}, and ${'magnataur_skewer'} anyone who stands between you and your tower.`,
    fight: [
      line`Go first from fog: ${'magnataur_reverse_polarity'} on two cores is enough, then ${'magnataur_skewer'} them into your team.`,
      line`Keep ${'magnataur_empower'} on your melee carry before and during every fight.`,
    ],
    safety: line`Keep ${'magnataur_skewer'} to cross a cliff when you farm, and stay unseen so that they must spread.`,
    lead: line`At their high ground, ${'magnataur_skewer'} one defender out, and keep ${'magnataur_reverse_polarity'} for the rest.`,
  },
  against: {
    lane: line`Do not stand between him and his tower: ${'magnataur_skewer'} drags you under it.`,
    safety: line`When he is missing, stay back from their side of the map; ${'magnataur_skewer'} takes you to his team.`,
    fight: [
      line`${'magnataur_reverse_polarity'} goes through ${fails('black_king_bar')}: spread out, so that it never catches two cores.`,
      aimed(
        'jump',
        line`Find him and hit him first; with his ${held('blink')} disabled he cannot land ${'magnataur_reverse_polarity'}.`,
      ),
    ],
  },
});
