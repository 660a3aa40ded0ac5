import {aimed, line, type HeroLines} from '../line';

export const riki = (): HeroLines => ({
  playing: {
    lane: line`Use ${'riki_blink_strike'} to get behind a laner for a short trade, and ${'riki_tricks_of_the_trade'} to dodge his reply.`,
    fight: [
      line`Drop ${'riki_smoke_screen'} on the hero with the save or stun before you start hitting.`,
      line`Keep ${'riki_tricks_of_the_trade'} to dodge their answer, and walk in unseen so that ${'riki_blink_strike'} is left for leaving.`,
    ],
    safety: line`Check their items for detection before you trust ${'riki_backstab'}, and stay off the usual sentry spots.`,
    lead: line`Walk their jungle in ${'riki_backstab'} to find the lone support, and tell your team where the rest are.`,
  },
  against: {
    lane: line`Face him when he uses ${'riki_blink_strike'}: his damage comes from hitting your back.`,
    safety: line`${'riki_backstab'} lets him follow you unseen, so carry detection and farm near a sentry.`,
    fight: [
      line`Get out of ${'riki_smoke_screen'} before anything else; inside it you cannot cast and your attacks miss.`,
      aimed(
        'disable',
        line`Hold your stun until ${'riki_tricks_of_the_trade'} ends, and reveal him before he fades again.`,
      ),
    ],
  },
});
