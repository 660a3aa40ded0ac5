import {chance, clock} from '../format';
import {hasAbandon, resultOf} from '../match/sides';
import {at} from '../numbers';
import {curveOf, type Curve} from '../study/curve';
import {LANING_ENDS_SEC} from '../study/lanes';
import {hasPlayed, type PlayerView} from '../study/playerView';
import {perTeam} from '../study/replay';

const FAR_AHEAD = 0.78;
const DECIDED = 0.9;
const BEHIND = 0.38;
const EARLY_SEC = 1320;

const PERFORMANCES: [fromImp: number, words: string][] = [
  [30, 'far above'],
  [10, 'above'],
  [-9, 'level with'],
  [-29, 'below'],
  [-Infinity, 'well below'],
];

/** The shape of the game and how the player did, in one line. */
export function verdictOf(view: PlayerView): string {
  const {match, facts, player} = view;
  const result = resultOf(match, player);
  const name = result ?? 'game with no result';
  if (hasAbandon(match)) {
    return `A ${name}, marked by an abandon.`;
  }
  if (!hasPlayed(view)) {
    return `A ${name}, with too little play to judge.`;
  }
  const imp = at(facts.imps, player);
  const performance = PERFORMANCES.find(([fromImp]) => imp >= fromImp)?.[1];
  return `${result !== null && view.replay ? shapeOf(view) : `A ${name}`}. Your numbers were ${performance} your peers'.`;
}

const shapeOf = perTeam(team => {
  const curve = curveOf(team);
  const won = team.match.winner === team.side;
  const winners = ({p}: Curve[number]): number => (won ? p : 1 - p);
  const lowest = curve.reduce(
    (low, point) =>
      point.timeSec < LANING_ENDS_SEC ? low : Math.min(low, winners(point)),
    1,
  );
  if (lowest <= 1 - FAR_AHEAD) {
    return won
      ? `A comeback from ${chance(lowest)}`
      : `A loss after being ${chance(1 - lowest)} to win`;
  }
  const lastOpenSec =
    curve.findLast(point => winners(point) < DECIDED)?.timeSec ?? 0;
  const settledSec = (Math.floor(lastOpenSec / 60) + 1) * 60;
  if (
    lowest >= BEHIND &&
    lastOpenSec <= EARLY_SEC &&
    settledSec < (curve.at(-1)?.timeSec ?? 0)
  ) {
    return `A one-sided ${won ? 'win' : 'loss'}, settled by ${clock(settledSec)}`;
  }
  if (
    curve.some(point => point.timeSec >= EARLY_SEC && winners(point) < 0.5) ||
    lowest < BEHIND
  ) {
    return won ? 'A hard-fought win' : 'A loss that could have gone either way';
  }
  if (won) {
    return 'A steady win';
  }
  const lastEvenSec = curve.findLast(({p}) => p >= 0.5)?.timeSec ?? 0;
  return lastEvenSec < LANING_ENDS_SEC
    ? 'A loss played from behind'
    : `A loss that was still even at ${clock(lastEvenSec)}`;
});
