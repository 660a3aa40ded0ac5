import {at, roundTo, sumBy} from '@gma/analysis';
import type {Position, Side} from '@gma/contract';
import {
  bestLineup,
  emptyFit,
  fitIndex,
  laneFit,
  LINEUPS,
  lineupScore,
  scoreboardFit,
  visitEvidence,
  type PositionModel,
  type TeamFit,
} from '@gma/analysis/fitting';
import type {RealMatch} from '../../data/realMatches';

export interface LabelledTeam extends RealMatch {
  side: Side;
  /** The answer from lanes and early farm. */
  lineup: readonly Position[];
}

const EPOCHS = 12;
const LEARNING_RATE = {figures: 0.02, heroes: 0.08, items: 0.03};
const DECAY = 0.002;
/** Our users play like the amateurs, who are few in the data. */
const AMATEUR_WEIGHT = 3;

export function labelledTeams(real: RealMatch[]): LabelledTeam[] {
  return real.flatMap(entry =>
    (['radiant', 'dire'] as const).flatMap(side => {
      const fit = laneFit(entry.match, side);
      return fit ? [{...entry, side, lineup: bestLineup(fit)}] : [];
    }),
  );
}

/** A softmax over each team's 120 line-ups, by stochastic gradient descent. */
export function trainPositionModel(teams: LabelledTeam[]): PositionModel {
  const model: PositionModel = {figures: {}, heroes: {}, items: {}};
  // The last digits of an ID mix patches and leagues, and do so the same way on every run.
  const mixed = teams.toSorted(
    (a, b) => (a.match.id % 9973) - (b.match.id % 9973),
  );
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    for (const {match, side, lineup, kind} of mixed) {
      const pace = (kind === 'pro' ? 1 : AMATEUR_WEIGHT) / (1 + epoch);
      const error = errorOf(scoreboardFit(match, side, model), lineup);
      visitEvidence(match, side, (member, table, key, amount) => {
        const row = (model[table][key] ??= [0, 0, 0, 0, 0]);
        row.forEach((weight, column) => {
          const gradient =
            at(error, member * 5 + column) * amount + DECAY * weight;
          row[column] = weight - pace * LEARNING_RATE[table] * gradient;
        });
      });
    }
  }
  for (const rows of [model.figures, model.heroes, model.items]) {
    for (const [key, row] of Object.entries(rows)) {
      rows[key] = row?.map(weight => roundTo(weight, 2));
    }
  }
  return model;
}

/** Each player's chance of each position, less 1 where it is the true one. */
function errorOf(fit: TeamFit, truth: readonly Position[]): TeamFit {
  const top = lineupScore(fit, bestLineup(fit));
  const odds = LINEUPS.map(lineup => Math.exp(lineupScore(fit, lineup) - top));
  const total = sumBy(odds, value => value);
  const error = emptyFit();
  const add = (lineup: readonly Position[], amount: number): void =>
    lineup.forEach((position, member) => {
      const index = fitIndex(member, position);
      error[index] = (error[index] ?? 0) + amount;
    });
  LINEUPS.forEach((lineup, index) => add(lineup, at(odds, index) / total));
  add(truth, -1);
  return error;
}
