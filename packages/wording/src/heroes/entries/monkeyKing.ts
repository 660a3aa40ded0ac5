import {aimed, line, type HeroLines} from '../line';

export const monkeyKing = (): HeroLines => ({
  playing: {
    lane: line`Build ${'monkey_king_jingu_mastery'} on a hero who cannot leave, then spend it with ${'monkey_king_boundless_strike'} to heal.`,
    fight: [
      line`Cast ${'monkey_king_wukongs_command'} where they must stay, and do not step outside it yourself.`,
      line`Keep ${'monkey_king_boundless_strike'} to hold them inside the ring or to stop a channel.`,
    ],
    safety: line`Use ${'monkey_king_tree_dance'} before they hit you, and keep away from heroes who cut trees.`,
    lead: line`Scout their jungle from ${'monkey_king_tree_dance'}, and take Roshan with ${'monkey_king_wukongs_command'} ready to guard the pit.`,
  },
  against: {
    lane: line`Back off before ${'monkey_king_jingu_mastery'} completes, and come back when the counter has gone.`,
    safety: line`He watches from the trees in ${'monkey_king_tree_dance'}, so farm away from the tree line when he is missing.`,
    fight: [
      line`Leave ${'monkey_king_wukongs_command'} at once, or push him out of it; do not fight inside the ring.`,
      aimed(
        'other',
        line`Cut his tree while he is in ${'monkey_king_tree_dance'}: the fall stuns him for a long time.`,
      ),
    ],
  },
});
