import type {Outcome} from '@gma/contract';
import {otherSide} from '../match/sides';
import {
  outcomeFor,
  scoreFor,
  type KillScore,
  type StudiedFight,
} from '../study/fights';
import {shareIn, type FightShare} from '../study/fightShare';
import {takenBetween, type Objective} from '../study/objectives';
import type {ReplayView} from '../study/playerView';
import {pointsGained, priceFor} from '../study/price';

/** One teamfight, from one player's side. */
export interface FightFacts extends KillScore {
  /** Its first death. */
  startSec: number;
  endSec: number;
  outcome: Outcome;
  /** Percentage points of win chance, positive for a gain. */
  wpSwing: number;
  share: FightShare;
  diedFirst: boolean;
  /** What the winners gained, where the kills alone do not explain the result. */
  decidedBy: {objectives: Objective[]; gold: number} | null;
}

export function fightFactsOf(
  fight: StudiedFight,
  view: ReplayView,
): FightFacts {
  const {kills, losses} = scoreFor(fight, view.side);
  const [first, second] = fight.deaths;
  return {
    startSec: fight.firstDeathSec,
    endSec: fight.endSec,
    outcome: outcomeFor(fight, view.side),
    kills,
    losses,
    wpSwing: pointsGained(priceFor(view.side, fight.chance)),
    share: shareIn(fight, view),
    diedFirst:
      first?.player === view.player && first.timeSec !== second?.timeSec,
    decidedBy: decidedBy(fight, view),
  };
}

export function fightsOf(view: ReplayView): FightFacts[] {
  return view.replay.fights.map(fight => fightFactsOf(fight, view));
}

function decidedBy(
  {winner, losses, radiantGold, startSec, endSec}: StudiedFight,
  {replay}: ReplayView,
): FightFacts['decidedBy'] {
  return winner === null || losses[otherSide(winner)] - losses[winner] > 1
    ? null
    : {
        objectives: takenBetween(replay.objectives, winner, startSec, endSec),
        gold: Math.abs(radiantGold),
      };
}
