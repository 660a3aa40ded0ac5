import type {Position, Side} from '@gma/contract';
import model from '../fitted/position.json';
import type {Match} from '../match/types';
import {laneFit} from './laneFit';
import {bestLineup} from './lineups';
import {scoreboardFit} from './scoreboardFit';

/** Ten entries. Each team gets 1 to 5 once each: from the lanes where known, else from the scoreboard. */
export function positionsOf(match: Match): Position[] {
  const lineupOf = (side: Side): readonly Position[] =>
    bestLineup(laneFit(match, side) ?? scoreboardFit(match, side, model));
  return [...lineupOf('radiant'), ...lineupOf('dire')];
}
