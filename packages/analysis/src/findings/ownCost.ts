import {totalAt} from '../match/samples';
import {teamOf} from '../match/sides';
import {at, clamp, roundTo, sumBy} from '../numbers';
import type {ReplayView} from '../study/playerView';
import {chanceFor, pointsLost, teamPriceOf} from '../study/price';
import {isDeadAt} from '../study/replay';
import {PRICE_WINDOW_SEC} from '../winProbability';
import type {FindingOf} from './detector';

/** Assumed: the model cannot price a spell that was not cast, or a hero who was elsewhere. */
const ASSUMED_SHARES: Record<string, number> = {
  missed_fight: 0.4,
  quiet_fight: 0.3,
  unused_spell: 0.25,
  unused_save: 0.2,
  unused_item: 0.2,
  idle_aegis: 0.5,
};

/**
 * The points of a finding's drop that are the player's own. For a death or a buyback it is how much higher
 * the model puts the team without it. What the whole team left undone is shared among its living heroes by gold.
 */
export function ownCostOf(
  {kind, timeSec}: FindingOf<string, unknown>,
  view: ReplayView,
): number {
  const price = teamPriceOf(view, timeSec);
  const drop = Math.max(0, pointsLost(price));
  const own =
    kind.startsWith('death') || kind === 'idle_buyback'
      ? 100 * (chanceIfSpared(view, timeSec) - price.wpAfter)
      : drop * (ASSUMED_SHARES[kind] ?? shareOfLivingGold(view, timeSec));
  return roundTo(clamp(own, 0, drop), 2);
}

function chanceIfSpared(
  {replay, side, player}: ReplayView,
  timeSec: number,
): number {
  return chanceFor(
    side,
    replay.chance.sparing(player, timeSec - 1, timeSec + PRICE_WINDOW_SEC),
  );
}

function shareOfLivingGold(
  {replay, side, player}: ReplayView,
  timeSec: number,
): number {
  const {players, sampleTimes} = replay.timeline;
  const goldOf = (ally: number): number =>
    isDeadAt(replay, ally, timeSec)
      ? 0
      : totalAt(at(players, ally).gold, sampleTimes, timeSec);
  return goldOf(player) / Math.max(1, sumBy(teamOf(side), goldOf));
}
