import {aimed, fails, line, type HeroLines} from '../line';

export const winterWyvern = (): HeroLines => ({
  playing: {
    lane: line`Hit both laners during each ${'winter_wyvern_arctic_burn'}, and bounce ${'winter_wyvern_splinter_blast'} off a creep onto them.`,
    fight: [
      line`Cast ${'winter_wyvern_winters_curse'} on a hero who stands next to their carry, and let the carry kill him.`,
      line`Use ${'winter_wyvern_cold_embrace'} against attackers only; against magic damage it just holds your ally still.`,
    ],
    safety: line`Clear waves with ${'winter_wyvern_splinter_blast'} from the trees, and keep ${'winter_wyvern_arctic_burn'} to fly away over them.`,
    lead: line`Stand behind the siege with ${'winter_wyvern_winters_curse'} ready; defenders who come together kill each other.`,
  },
  against: {
    lane: line`Back off during ${'winter_wyvern_arctic_burn'}, and trade in its long cooldown.`,
    safety: line`${'winter_wyvern_winters_curse'} holds a lone hero until her team arrives, so do not trust immunity to get you out.`,
    fight: [
      line`${'winter_wyvern_winters_curse'} goes through ${fails('black_king_bar')}: do not pile onto one target beside your own carry.`,
      aimed(
        'damage',
        line`Use magic damage on a hero in ${'winter_wyvern_cold_embrace'}; he cannot move, and attacks do nothing.`,
      ),
    ],
  },
});
