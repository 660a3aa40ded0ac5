import {Matrix} from 'ml-matrix';
import {at, sumBy} from '@gma/analysis';
import {chanceOfLogit, signOf} from '@gma/analysis/fitting';
import {RowBuilder} from '../../fit/winProbability/curves';
import type {Game} from '../../fit/winProbability/games';
import {
  fitLogistic,
  scoreOf,
  type Row,
} from '../../fit/winProbability/regression';

/** Too few games last longer to fit each later minute alone. */
const LAST_MINUTE = 60;

/** A logistic on the gold and XP leads, fitted for each minute. It gives Radiant's chance at a sample. */
export function fitBaseline(
  games: Game[],
): (game: Game, sample: number) => number {
  const rowsByMinute = Array.from({length: LAST_MINUTE + 1}, (): Row[] => []);
  for (const game of games) {
    game.timeline.sampleTimes.forEach((_, sample) => {
      at(rowsByMinute, minuteOf(game, sample)).push(rowOf(game, sample));
    });
  }
  const weights = rowsByMinute.map(rows =>
    fitLogistic({rows, penalty: Matrix.eye(3), floors: []}),
  );
  return (game, sample) =>
    chanceOfLogit(
      scoreOf(rowOf(game, sample), at(weights, minuteOf(game, sample))),
    );
}

function minuteOf({timeline}: Game, sample: number): number {
  return Math.min(
    LAST_MINUTE,
    Math.max(0, Math.round(at(timeline.sampleTimes, sample) / 60)),
  );
}

function rowOf({timeline: {players}, outcome}: Game, sample: number): Row {
  const row = new RowBuilder();
  row.add(0, 1);
  (['gold', 'xp'] as const).forEach((total, column) => {
    const signed = players.map(
      (totals, player) => signOf(player) * at(totals[total], sample),
    );
    row.add(column + 1, sumBy(signed, value => value) / 1000);
  });
  return row.build(outcome);
}
