import {fails, line, type HeroLines} from '../line';

export const viper = (): HeroLines => ({
  playing: {
    lane: line`Stack ${'viper_poison_attack'} by hand on the enemy whenever he steps up; a few stacks win any trade.`,
    fight: [
      line`Put ${'viper_viper_strike'} on the core who depends on a passive: it breaks him even through immunity.`,
      line`Drop ${'viper_nethertoxin'} under a held target, and keep stacking ${'viper_poison_attack'} on that one hero.`,
    ],
    safety: line`You are slow with no escape, and ${'viper_corrosive_skin'} will not stop a gank: push only with vision behind you.`,
    lead: line`Take towers early with your team, while nobody can stand against ${'viper_poison_attack'}.`,
  },
  against: {
    lane: line`Back off after a couple of ${'viper_poison_attack'} stacks and let them expire; long trades are his.`,
    safety: line`You cannot walk away from ${'viper_viper_strike'}: teleport at once if no stun is near.`,
    fight: [
      line`${'viper_viper_strike'} goes through ${fails('black_king_bar')} and breaks your passives, so go in after it is spent.`,
      line`Step out of ${'viper_nethertoxin'}, and do not chip at him: ${'viper_corrosive_skin'} punishes every small hit.`,
    ],
  },
});
