import {at, roundTo} from '@gma/analysis';
import {bestLineup, scoreboardFit} from '@gma/analysis/fitting';
import type {RealMatch} from '../../data/realMatches';
import {
  labelledTeams,
  trainPositionModel,
} from '../../fit/position/trainPositionModel';
import {crossValidated} from '../peers/folds';

const LEAST_AMATEUR_AGREEMENT = 75;

export function evaluatePosition(real: RealMatch[]): boolean {
  const answers = crossValidated(labelledTeams(real), (seen, unseen) => {
    const model = trainPositionModel(seen);
    return unseen.flatMap(({match, side, lineup, kind}) =>
      bestLineup(scoreboardFit(match, side, model)).map((guess, member) => ({
        kind,
        guess,
        full: at(lineup, member),
      })),
    );
  });
  const rows = (['pro', 'amateur', 'pub'] as const).map(kind => {
    const group = answers.filter(answer => answer.kind === kind);
    const percent = (test: (answer: (typeof group)[0]) => boolean): number =>
      roundTo((100 * group.filter(test).length) / group.length, 1);
    return {
      kind,
      players: group.length,
      samePosition: percent(({guess, full}) => guess === full),
      sameCoreOrSupport: percent(({guess, full}) => guess > 3 === full > 3),
    };
  });
  console.log('Position from the scoreboard against the lanes, unseen (%)');
  console.table(rows);
  return at(rows, 1).samePosition >= LEAST_AMATEUR_AGREEMENT;
}
