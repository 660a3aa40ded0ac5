import {aimed, held, line, type HeroLines} from '../line';

export const nevermore = (): HeroLines => ({
  playing: {
    lane: line`Aim each ${'nevermore_shadowraze2'} at a creep and the hero together; the hits stack, so the third one kills.`,
    fight: [
      line`Turn on ${held('black_king_bar')} before you start ${'nevermore_requiem'}; any stun during the wind-up cancels it.`,
      line`Cast ${'nevermore_requiem'} from on top of the target, where every line hits him.`,
    ],
    safety: line`You have no escape and death costs you souls, so clear waves with ${'nevermore_shadowraze3'} and step back into fog.`,
    lead: line`Take Roshan and towers early, while ${'nevermore_dark_lord'} strips armor that they have not bought yet.`,
  },
  against: {
    lane: line`After one ${'nevermore_shadowraze2'} hits you, back off until the debuff ends: each further hit does more.`,
    safety: line`If he appears on top of you, he is starting ${'nevermore_requiem'}: stun him or get away at once.`,
    fight: [
      line`Stun him during the wind-up of ${'nevermore_requiem'}, or move away: it is weak at the edge.`,
      aimed(
        'jump',
        line`Jump him first: he has no escape, and ${'nevermore_dark_lord'} weakens everyone who lets him stand and hit.`,
      ),
    ],
  },
});
