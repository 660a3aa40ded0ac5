import type {MapArea} from '../game/mapAreas';
import {LANING_ENDS_SEC} from '../game/mechanics';
import {heroKnowledgeOf} from '../heroes';
import {holds} from '../match/dataKinds';
import {gameKindOf} from '../match/gameKind';
import {otherSide, teamOf} from '../match/sides';
import {at, maxBy} from '../numbers';
import type {ReplayView} from '../study/playerView';
import {visionOf, type VisionGap} from '../study/wards';

/** What stood out in a support's wards. */
export interface WardFacts {
  gap: VisionGap | null;
  /** `destroyed` counts the team's observers there, and `own` the player's among them. */
  spot: {area: MapArea; destroyed: number; own: number} | null;
  /** An invisible enemy who did well, against a player who bought no Dust or Gem. */
  unseen: {player: number; kills: number; sentries: number} | null;
}

/** A shorter gap is told only if heroes died in it. */
const LONG_GAP_SEC = 300;
const COSTLY_GAP_DEATHS = 2;
const MIN_OWN_DEWARDED = 2;
const MIN_UNSEEN_KILLS = 5;
const CARRIED_DETECTION = ['dust', 'gem'];

/** Null for a core, whose job they are not. */
export function wardsOf(view: ReplayView): WardFacts | null {
  if (!view.support) {
    return null;
  }
  const {gaps, dewardedSpots} = visionOf(view);
  const spots = dewardedSpots.map(({area, wards}) => ({
    area,
    destroyed: wards.length,
    own: wards.filter(ward => ward.player === view.player).length,
  }));
  return {
    gap:
      maxBy(
        gaps.filter(
          ({fromSec, toSec, deaths}) =>
            toSec > LANING_ENDS_SEC &&
            (deaths >= COSTLY_GAP_DEATHS || toSec - fromSec >= LONG_GAP_SEC),
        ),
        ({fromSec, toSec, deaths}) => toSec - fromSec + 60 * deaths,
      ) ?? null,
    spot: spots.find(({own}) => own >= MIN_OWN_DEWARDED) ?? null,
    unseen: unseenEnemyOf(view),
  };
}

function unseenEnemyOf(view: ReplayView): WardFacts['unseen'] {
  const {match, replay, side, own} = view;
  if (
    !holds(replay.timeline, 'purchases') ||
    !holds(replay.timeline, 'wardTimes') ||
    replay.judgedUntilSec < match.durationSec ||
    gameKindOf(match) === 'ability_draft' ||
    own.purchases.some(({item}) => CARRIED_DETECTION.includes(item))
  ) {
    return null;
  }
  const killsOf = (player: number): number => at(match.players, player).kills;
  const player = maxBy(
    teamOf(otherSide(side)).filter(
      enemy =>
        killsOf(enemy) >= MIN_UNSEEN_KILLS &&
        heroKnowledgeOf(at(match.players, enemy).heroId)?.traits
          .invisibility === 'major',
    ),
    killsOf,
  );
  return player === undefined
    ? null
    : {player, kills: killsOf(player), sentries: own.sentryTimes.length};
}
