import {aimed, line, type HeroLines} from '../line';

export const shredder = (): HeroLines => ({
  playing: {
    lane: line`Let creeps build ${'shredder_reactive_armor'}, and cast ${'shredder_whirling_death'} where it cuts a tree and hits the hero.`,
    fight: [
      line`Fight near trees, and open with ${'shredder_whirling_death'} on their strength heroes.`,
      line`Call ${'shredder_chakram'} back once they leave it; left out, it drains the mana that you need to escape.`,
    ],
    safety: line`${'shredder_reactive_armor'} does not stop magic damage: keep a tree in reach for ${'shredder_timber_chain'}, and watch for silences.`,
    lead: line`Stand in their lane and clear it with ${'shredder_chakram'}, making them send several heroes for you.`,
  },
  against: {
    lane: line`Attacks only feed ${'shredder_reactive_armor'}: use spells on him, and stay out of reach of ${'shredder_whirling_death'}.`,
    safety: line`Run through open ground, not trees: ${'shredder_timber_chain'} follows you there, and ${'shredder_whirling_death'} hits harder.`,
    fight: [
      aimed(
        'damage',
        line`Kill him with magic damage, break or healing reduction; plain attacks stack ${'shredder_reactive_armor'}.`,
      ),
      aimed(
        'disable',
        line`Stun or silence him as he starts ${'shredder_timber_chain'}, and step out of ${'shredder_chakram'}.`,
      ),
    ],
  },
});
