import type {Outcome} from '@gma/contract';
import {fightAreaOf, fightDecidersOf, type FightDeciders} from '../causes';
import type {MapArea} from '../game/mapAreas';
import {maxBy} from '../numbers';
import {perTeam} from '../study/replay';
import {otherSide} from '../match/sides';
import {
  outcomeFor,
  scoreFor,
  swingFor,
  type KillScore,
  type StudiedFight,
} from '../study/fights';
import {shareIn, type FightShare} from '../study/fightShare';
import {takenBetween, type Objective} from '../study/objectives';
import {untimedDeaths, type ReplayView} from '../study/playerView';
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
  /** False too where a death without a time, or a revival, could have been in it. */
  survived: boolean;
  /** What the winners gained, where the kills alone do not explain the result. */
  decidedBy: {objectives: Objective[]; gold: number} | null;
}

/** A team's best or costliest fight. Its deciders are of the team that gained by it. */
export interface KeyFight extends KillScore, FightDeciders {
  kind: 'best' | 'costliest';
  timeSec: number;
  area: MapArea | null;
}

const NOTABLE_SWING = 0.05;

export function fightFactsOf(
  fight: StudiedFight,
  view: ReplayView,
): FightFacts {
  const {kills, losses} = scoreFor(fight, view.side);
  const [first, second] = fight.deaths;
  const share = shareIn(fight, view);
  const own = fight.parts?.[view.player];
  return {
    startSec: fight.firstDeathSec,
    endSec: fight.endSec,
    outcome: outcomeFor(fight, view.side),
    kills,
    losses,
    wpSwing: pointsGained(priceFor(view.side, fight.chance)),
    share,
    survived: !share.died && (own?.deaths === 0 || untimedDeaths(view) === 0),
    diedFirst:
      first?.player === view.player && first.timeSec !== second?.timeSec,
    decidedBy: decidedBy(fight, view),
  };
}

export function fightsOf(view: ReplayView): FightFacts[] {
  return view.replay.fights.map(fight => fightFactsOf(fight, view));
}

export const keyFightsOf = perTeam(({match, replay, side}) =>
  (['best', 'costliest'] as const).flatMap((kind): KeyFight | [] => {
    const gainer = kind === 'best' ? side : otherSide(side);
    const fight = maxBy(
      replay.fights.filter(
        ({winner, firstDeathSec}) =>
          winner === gainer && firstDeathSec < replay.judgedUntilSec,
      ),
      won => swingFor(won, gainer),
    );
    return fight && swingFor(fight, gainer) >= NOTABLE_SWING
      ? {
          kind,
          timeSec: fight.firstDeathSec,
          area: fightAreaOf(fight, match),
          ...scoreFor(fight, side),
          ...fightDecidersOf(fight, gainer, match),
        }
      : [];
  }),
);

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
