import type {Side} from '@gma/contract';
import {teamOf} from '../match/sides';
import type {Match, MatchPlayer} from '../match/types';
import {at, sumBy} from '../numbers';
import {emptyFit, type TeamFit} from './lineups';

/** Each row holds five weights, one for each position. */
type Rows = Record<string, number[] | undefined>;

export interface PositionModel {
  figures: Rows;
  heroes: Rows;
  items: Rows;
}

/** Logs, so that a figure less the team's mean is the same in any mode, patch or rank. */
const FIGURES: ((line: MatchPlayer) => number)[] = [
  line => 4 * Math.log(50 + line.gpm),
  line => 4 * Math.log(50 + line.xpm),
  line => 2 * Math.log(10 + line.lastHits),
  line => Math.log(2 + line.denies),
  line => Math.log(2 + line.kills),
  line => Math.log(2 + line.deaths),
  line => 2 * Math.log(3 + line.assists),
  line => Math.log(1000 + (line.heroDamage ?? 0)),
  line => 0.5 * Math.log(300 + (line.towerDamage ?? 0)),
  line => 0.5 * Math.log(500 + (line.healing ?? 0)),
  line => 3 * Math.log(1000 + (line.netWorth ?? 0)),
];

/** Calls `visit` with every piece of evidence about each member of a team. */
export function visitEvidence(
  match: Match,
  side: Side,
  visit: (
    member: number,
    table: keyof PositionModel,
    key: number,
    amount: number,
  ) => void,
): void {
  const lines = teamOf(side).map(player => at(match.players, player));
  FIGURES.forEach((figure, index) => {
    const values = lines.map(figure);
    const mean = sumBy(values, value => value) / values.length;
    values.forEach((value, member) =>
      visit(member, 'figures', index, value - mean),
    );
  });
  lines.forEach((line, member) => {
    visit(member, 'heroes', line.heroId, 1);
    for (const item of line.items) {
      visit(member, 'items', item, 1);
    }
  });
}

export function scoreboardFit(
  match: Match,
  side: Side,
  model: PositionModel,
): TeamFit {
  const fit = emptyFit();
  visitEvidence(match, side, (member, table, key, amount) => {
    model[table][key]?.forEach((weight, column) => {
      const index = member * 5 + column;
      fit[index] = (fit[index] ?? 0) + weight * amount;
    });
  });
  return fit;
}
