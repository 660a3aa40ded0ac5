import {aimed, line, type HeroLines} from '../line';

export const tidehunter = (): HeroLines => ({
  playing: {
    lane: line`Hit their carry with ${'tidehunter_anchor_smash'} as you take last hits; it ruins his damage too.`,
    fight: [
      line`Cast ${'tidehunter_ravage'} when your team is close enough to follow, and before their cores turn on immunity.`,
      line`After the stun, stay on their carry with ${'tidehunter_anchor_smash'} to keep his damage low.`,
    ],
    safety: line`${'tidehunter_kraken_shell'} blocks attacks, not spells: respect magic damage and break when you push alone.`,
    lead: line`Group for a tower while ${'tidehunter_ravage'} is ready, and farm while it is not.`,
  },
  against: {
    lane: aimed(
      'other',
      line`Harass him with spells: ${'tidehunter_kraken_shell'} blocks small attacks, and ${'tidehunter_anchor_smash'} punishes melee trades.`,
    ),
    safety: line`${'tidehunter_gush'} starts his kills: once it hits, move toward your team instead of trading.`,
    fight: [
      line`Spread out, and turn on any immunity as he appears: ${'tidehunter_ravage'} travels outward, so distance buys time.`,
      line`Force a fight as soon as ${'tidehunter_ravage'} is spent; its cooldown is your window.`,
    ],
  },
});
