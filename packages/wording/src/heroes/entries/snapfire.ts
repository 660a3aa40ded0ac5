import {aimed, line, type HeroLines} from '../line';

export const snapfire = (): HeroLines => ({
  playing: {
    lane: line`Hop your partner onto them with ${'snapfire_firesnap_cookie'}, and fire ${'snapfire_scatterblast'} from close up.`,
    fight: [
      line`Start ${'snapfire_mortimer_kisses'} from far back, once a teammate has held them in place.`,
      line`Keep ${'snapfire_firesnap_cookie'} to hop a core out of trouble, and ${'snapfire_lil_shredder'} for anything that dies to a count of hits.`,
    ],
    safety: line`You cannot move during ${'snapfire_mortimer_kisses'}, so check their divers before you start it.`,
    lead: aimed(
      'roshan',
      line`Clear waves with ${'snapfire_scatterblast'}, and use ${'snapfire_lil_shredder'} to strip Roshan's armor.`,
    ),
  },
  against: {
    lane: line`Keep out of point-blank range of ${'snapfire_scatterblast'}, and watch her partner for the ${'snapfire_firesnap_cookie'} hop.`,
    safety: line`When ${'snapfire_mortimer_kisses'} starts, change direction after each glob instead of running straight.`,
    fight: [
      aimed(
        'disable',
        line`Run at her or stun her during ${'snapfire_mortimer_kisses'}: she cannot hit anything close.`,
      ),
      line`Do not bunch up in front of her melee core; ${'snapfire_firesnap_cookie'} turns him into an area stun.`,
    ],
  },
});
