import {at} from '../numbers';
import type {MatchFacts} from '../study/playerView';
import type {Cause, CauseKind} from './cause';
import {causesOf} from './chain';

/** A cause as it is kept with each game, to say what several games shared. In a win it helped the player's team. */
export interface CauseSummary {
  kind: CauseKind;
  /** Its main hero: of the losers for `unused_lead` and `buyback_death`, else of the winners. */
  heroId: number | null;
  timeSec: number | null;
  /** The player is named in it: their lane, their death or buyback, their lead or their rival's. */
  own: boolean;
}

/** The weightiest first. */
export function causeSummariesOf(
  facts: MatchFacts,
  player: number,
): CauseSummary[] {
  return causesOf(facts)
    .toSorted((a, b) => b.weight - a.weight)
    .map(cause => {
      const [main] = cause.players;
      return {
        kind: cause.kind,
        heroId:
          main === undefined ? null : at(facts.match.players, main).heroId,
        timeSec: cause.timeSec,
        own: cause.players.includes(player) || beaten(cause).includes(player),
      };
    });
}

function beaten(cause: Cause): number[] {
  switch (cause.kind) {
    case 'lane':
      return cause.losers;
    case 'pick_off':
      return cause.victims;
    case 'rich_hero':
      return [cause.rival];
    case 'outfarmed':
      return cause.gaps.map(gap => gap.rival);
    default:
      return [];
  }
}
