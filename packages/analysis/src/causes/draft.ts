import type {Position, Side} from '@gma/contract';
import {heroKnowledgeOf} from '../heroes';
import {gameKindOf} from '../match/gameKind';
import {otherSide, teamOf} from '../match/sides';
import type {Match} from '../match/types';
import {at, roundTo, sumBy} from '../numbers';
import {chanceOfLogit, heroEdgeAt} from '../winProbability';
import type {DraftCause} from './cause';

const STAGE_MINUTES = {early: 15, late: 45};
/** With a smaller chance than this, the line-ups were close. */
const STRONGER = 0.62;
const HEROES_NAMED = 2;
/** The model has seen no game from before this patch. */
const FIRST_PATCH = 7.37;
/** A game decided before the first time was won early, and after the second, late. */
const EARLY_UNTIL_SEC = 28 * 60;
const LATE_FROM_SEC = 36 * 60;
/** An estimate from the line-ups counts for less than a measured fall. */
const POINTS_PER_CHANCE = 60;

/** Each stage at which one line-up was clearly the stronger, by the model's hero terms. Early first. */
export function draftEdgesOf(
  match: Match,
  positions: readonly Position[],
): DraftCause[] {
  if (
    gameKindOf(match) !== 'normal' ||
    (match.patch !== null && Number(match.patch) < FIRST_PATCH) ||
    match.players.some(line => line.heroId === 0)
  ) {
    return [];
  }
  return (['early', 'late'] as const).flatMap((stage): DraftCause | [] => {
    const edgesAt = (minute: number): number[] =>
      match.players.map(({heroId}, player) =>
        heroEdgeAt(heroId, at(positions, player), minute, match.patch),
      );
    const edges = edgesAt(STAGE_MINUTES[stage]);
    const otherwise = edgesAt(
      STAGE_MINUTES[stage === 'early' ? 'late' : 'early'],
    );
    const total = (side: Side): number =>
      sumBy(teamOf(side), player => at(edges, player));
    const side = total('radiant') > total('dire') ? 'radiant' : 'dire';
    const chance = chanceOfLogit(total(side) - total(otherSide(side)));
    // A hero is named only where the model and its entry agree that this is its stage.
    const isKnownFor = (player: number): boolean => {
      const peak = heroKnowledgeOf(at(match.players, player).heroId)?.peak;
      return (
        peak === stage && at(edges, player) > Math.max(0, at(otherwise, player))
      );
    };
    const players = teamOf(side)
      .filter(isKnownFor)
      .sort((a, b) => at(edges, b) - at(edges, a))
      .slice(0, HEROES_NAMED);
    return chance < STRONGER || players.length === 0
      ? []
      : {
          kind: 'draft',
          side,
          timeSec: null,
          players,
          stage,
          stageSec: 60 * STAGE_MINUTES[stage],
          chance: roundTo(chance, 2),
          weight: POINTS_PER_CHANCE * (chance - 0.5),
        };
  });
}

/** The winners' edge, where the game was decided at the stage that suited them. */
export function draftCauseOf(
  match: Match,
  positions: readonly Position[],
  side: Side,
  decidedSec: number,
): DraftCause | null {
  return (
    draftEdgesOf(match, positions).find(
      edge =>
        edge.side === side &&
        (edge.stage === 'early'
          ? decidedSec <= EARLY_UNTIL_SEC
          : decidedSec >= LATE_FROM_SEC),
    ) ?? null
  );
}
