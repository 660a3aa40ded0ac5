import type {Match, Timeline} from '@gma/analysis';
import type {RealMatch} from '../../data/realMatches';

/** A match that the model can learn from, or be judged on. */
export interface Game {
  match: Match;
  timeline: Timeline;
  kind: RealMatch['kind'];
  /** 1 where Radiant won, else 0. */
  outcome: number;
}

/** In the order played, whatever the order of the files. */
export function gamesOf(real: RealMatch[]): Game[] {
  return real
    .flatMap(({match, kind}) =>
      match.timeline && match.winner
        ? [
            {
              match,
              timeline: match.timeline,
              kind,
              outcome: Number(match.winner === 'radiant'),
            },
          ]
        : [],
    )
    .sort((a, b) => a.match.id - b.match.id);
}
