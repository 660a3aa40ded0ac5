import type {ProEntity} from '@gma/contract';
import {HOUR_MS, SECOND_MS} from '../../core/clock';

// Every name says "Sample", so that none passes for a real league, team or person.

const LETTERS = [...'ABCDEF'];
const ROLES = ['Carry', 'Mid', 'Offlaner', 'Roamer', 'Support'];
const GAME_SEC = 2700;

const teamName = (index: number): string => `Sample Team ${LETTERS[index]}`;

export function sampleLeagues(now: Date): ProEntity[] {
  return ['Major', 'Qualifier', 'Open Cup'].map((name, index) => ({
    id: `sample-league-${index}`,
    kind: 'league',
    name: `Sample ${name}`,
    data: {
      isPremium: index === 0,
      recentGames: 30 - 9 * index,
      lastPlayedAt: new Date(
        now.getTime() - (1 + 9 * index) * HOUR_MS,
      ).toISOString(),
    },
  }));
}

export function sampleTeams(): ProEntity[] {
  return LETTERS.map((_, index) => ({
    id: `sample-team-${index}`,
    kind: 'team',
    name: teamName(index),
    data: {
      rating: 1580 - 37 * index,
      wins: 140 - 11 * index,
      losses: 70 + 6 * index,
      logoUrl: null,
    },
  }));
}

export function samplePlayers(): ProEntity[] {
  return LETTERS.flatMap((letter, index) =>
    ROLES.map(role => ({
      id: `sample-player-${letter}-${role}`,
      kind: 'player',
      name: `Sample ${role} ${letter}`,
      data: {team: teamName(index), countryCode: null},
    })),
  );
}

/** They follow the clock, so each refresh shows them further on. */
export function sampleLiveGames(now: Date): ProEntity[] {
  return [0, 1, 2].map(index => {
    const gameTimeSec =
      (Math.floor(now.getTime() / SECOND_MS) + 900 * index) % GAME_SEC;
    const [radiant, dire] = [teamName(2 * index), teamName(2 * index + 1)];
    return {
      id: `sample-game-${index}`,
      kind: 'liveGame',
      name: `${radiant} vs ${dire}`,
      data: {
        radiant,
        dire,
        radiantScore: Math.floor(gameTimeSec / (80 + 25 * index)),
        direScore: Math.floor(gameTimeSec / (120 - 20 * index)),
        gameTimeSec,
      },
    };
  });
}
