import {
  resultOf,
  studyMatch,
  summaryOf,
  type CoachGame,
  type Match,
  type MatchStudy,
} from '@gma/analysis';
import type {RealMatch} from '../../data/realMatches';

export interface History {
  accountId: number;
  /** Newest first. */
  games: CoachGame[];
  /** Most of their games are public or in the amateur league. */
  isAmateur: boolean;
}

/** Each real player's games, as an import would store them. */
export function historiesOf(
  real: RealMatch[],
  studyOf: (match: Match) => MatchStudy = studyMatch,
): History[] {
  const players = new Map<number, {games: CoachGame[]; amateur: number}>();
  for (const {match, kind} of new Map(
    real.map(entry => [entry.match.id, entry]),
  ).values()) {
    const study = studyOf(match);
    match.players.forEach((line, player) => {
      const result = resultOf(match, player);
      if (line.accountId === null || !result) {
        return;
      }
      const record = players.get(line.accountId) ?? {games: [], amateur: 0};
      players.set(line.accountId, record);
      record.amateur += Number(kind !== 'pro');
      const {kills, deaths, assists, gpm} = line;
      record.games.push({
        ...summaryOf(study, player),
        matchId: match.id,
        startedAt: 1000 * match.startedAt,
        durationSec: match.durationSec,
        queue: match.queue,
        hero: line.heroId,
        result,
        kills,
        deaths,
        assists,
        gpm,
      });
    });
  }
  return [...players].map(([accountId, {games, amateur}]) => ({
    accountId,
    games: games.sort((a, b) => b.startedAt - a.startedAt),
    isAmateur: amateur > games.length / 2,
  }));
}
