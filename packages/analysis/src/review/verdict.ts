import type {Result} from '@gma/contract';
import {gameKindOf} from '../match/gameKind';
import {
  hasAbandon,
  isWalkover,
  otherSide,
  resultOf,
  teamKillsOf,
} from '../match/sides';
import type {Match} from '../match/types';
import {at} from '../numbers';
import {curveOf, type Curve} from '../study/curve';
import {LANING_ENDS_SEC} from '../study/lanes';
import {hasPlayed, type PlayerView} from '../study/playerView';
import {perTeam} from '../study/replay';
import {outlookAt} from '../study/outlook';

const DECIDED = 0.9;
/** A game in which the winners fell below this was close. */
const CLOSE = 0.38;
const EARLY_SEC = 1320;
/** The winners' kills for each of the losers'. */
const KILL_RATIO = {oneSided: 2, close: 1.25};
/** Fewer kills in all say nothing of how the game went. */
const TELLING_KILLS = 20;

/** The player's IMP, in five bands around their peers'. */
export type Performance =
  'far_above' | 'above' | 'level' | 'below' | 'far_below';

const PERFORMANCES: [fromImp: number, Performance][] = [
  [30, 'far_above'],
  [10, 'above'],
  [-9, 'level'],
  [-29, 'below'],
];

/** How the win chance ran over the whole game. */
export type GameShape =
  | {kind: 'comeback'; lowest: number}
  | {kind: 'thrown'; highest: number}
  | {kind: 'one_sided'; settledSec: number}
  | {kind: 'close'}
  | {kind: 'steady_win'}
  | {kind: 'always_behind'}
  | {kind: 'fell_behind'; lastEvenSec: number};

/** What the score and the length of a game show, where no replay does. */
export interface ScoreShape {
  kind: 'one_sided' | 'close' | 'against_the_score' | 'clear';
  own: number;
  enemy: number;
  durationSec: number;
}

export type Verdict = {result: Result | null} & (
  | {kind: 'walkover'}
  // `isMarked` is false where nobody abandoned, but somebody hardly played.
  | {kind: 'abandoned'; isMarked: boolean}
  | {kind: 'too_little_play'}
  | {
      kind: 'judged';
      /** Null without a whole replay or a result. */
      shape: GameShape | null;
      /** Null with a replay, or without a result. */
      score: ScoreShape | null;
      /** Null in a game that has no peers. */
      performance: Performance | null;
    }
);

/** Our benchmarks are of people playing their heroes' own spells by the usual rules. */
export function hasPeers(match: Match): boolean {
  return !['bots', 'event', 'ability_draft'].includes(gameKindOf(match));
}

export function verdictOf(view: PlayerView): Verdict {
  const {match, facts, player} = view;
  const result = resultOf(match, player);
  if (isWalkover(match)) {
    return {kind: 'walkover', result};
  }
  if (hasAbandon(match)) {
    return {
      kind: 'abandoned',
      result,
      isMarked: match.players.some(line => line.abandoned),
    };
  }
  if (!hasPlayed(view)) {
    return {kind: 'too_little_play', result};
  }
  const imp = at(facts.imps, player);
  return {
    kind: 'judged',
    result,
    shape:
      result !== null &&
      view.replay &&
      view.replay.judgedUntilSec >= match.durationSec
        ? shapeOf(view)
        : null,
    score: view.replay || result === null ? null : scoreShapeOf(view),
    performance: hasPeers(match)
      ? (PERFORMANCES.find(([fromImp]) => imp >= fromImp)?.[1] ?? 'far_below')
      : null,
  };
}

function scoreShapeOf({match, side}: PlayerView): ScoreShape | null {
  const own = teamKillsOf(match, side);
  const enemy = teamKillsOf(match, otherSide(side));
  if (own + enemy < TELLING_KILLS) {
    return null;
  }
  const ratio = match.winner === side ? own / enemy : enemy / own;
  const kind =
    ratio >= KILL_RATIO.oneSided
      ? 'one_sided'
      : ratio > KILL_RATIO.close
        ? 'clear'
        : ratio >= 1
          ? 'close'
          : 'against_the_score';
  return {kind, own, enemy, durationSec: match.durationSec};
}

const shapeOf = perTeam((team): GameShape => {
  const curve = curveOf(team);
  const won = team.match.winner === team.side;
  const winnersChance = ({p}: Curve[number]): number => (won ? p : 1 - p);
  const lowest = curve.reduce(
    (low, point) =>
      point.timeSec < LANING_ENDS_SEC
        ? low
        : Math.min(low, winnersChance(point)),
    1,
  );
  if (outlookAt(lowest) === 'behind') {
    return won
      ? {kind: 'comeback', lowest}
      : {kind: 'thrown', highest: 1 - lowest};
  }
  const lastOpenSec =
    curve.findLast(point => winnersChance(point) < DECIDED)?.timeSec ?? 0;
  const settledSec = (Math.floor(lastOpenSec / 60) + 1) * 60;
  if (
    lowest >= CLOSE &&
    lastOpenSec <= EARLY_SEC &&
    settledSec < (curve.at(-1)?.timeSec ?? 0)
  ) {
    return {kind: 'one_sided', settledSec};
  }
  if (
    curve.some(
      point => point.timeSec >= EARLY_SEC && winnersChance(point) < 0.5,
    ) ||
    lowest < CLOSE
  ) {
    return {kind: 'close'};
  }
  if (won) {
    return {kind: 'steady_win'};
  }
  const lastEvenSec = curve.findLast(({p}) => p >= 0.5)?.timeSec ?? 0;
  return lastEvenSec < LANING_ENDS_SEC
    ? {kind: 'always_behind'}
    : {kind: 'fell_behind', lastEvenSec};
});
