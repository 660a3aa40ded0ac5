import {aimed, fails, line, type HeroLines} from '../line';

export const bane = (): HeroLines => ({
  playing: {
    lane: line`Trade hits freely and top up with ${'bane_brain_sap'}; put one laner in ${'bane_nightmare'} while you both hit the other.`,
    fight: [
      line`Put ${'bane_nightmare'} on the hero who could interrupt you, then channel ${'bane_fiends_grip'} on their core.`,
      line`Save ${'bane_fiends_grip'} for the carry who has turned on his immunity: few other spells can hold him.`,
    ],
    safety: line`Stay behind your cores and cast ${'bane_fiends_grip'} from trees or fog; seen first, you are their first target.`,
    lead: line`Smoke with a core whenever ${'bane_fiends_grip'} is ready: it turns any lone hero into a kill.`,
  },
  against: {
    lane: line`Avoid long trades, which ${'bane_brain_sap'} wins for him, and do not wander from your lane partner.`,
    safety: line`${'bane_fiends_grip'} is a sure kill on a lone hero, so farm near a teammate who can interrupt it.`,
    fight: [
      aimed(
        'disable',
        line`${'bane_fiends_grip'} goes through ${fails('black_king_bar')}: find him before you commit, and keep a stun to break the channel.`,
      ),
      aimed(
        'other',
        line`Attacking a teammate in ${'bane_nightmare'} passes the sleep to you: do it only if he matters more right now.`,
      ),
    ],
  },
});
