import {expect, test} from 'vitest';
import {pastGamesOf} from '../features/reviews/pastGames';
import {testServer} from './support/testServer';

test("a review's record is read from the games before it, with their enemies", async () => {
  const server = await testServer();
  const [{accountId}] = await server.ctx.source.players();
  const player = await server.player(accountId);
  const [newest, ...older] = await player.allMatches();
  const past = await pastGamesOf(
    server.ctx.db,
    {userId: player.user.id, matchId: newest.id},
    new Date(newest.startedAt),
  );
  expect(past.length).toBeGreaterThan(20);
  expect(past.length).toBeLessThanOrEqual(older.length);
  expect(past[0]).toMatchObject({
    heroId: older[0].hero,
    won: older[0].result === 'win',
    deaths: older[0].deaths,
  });
  expect(past[0].enemyHeroIds).toHaveLength(5);
  expect(past[0].enemyHeroIds).not.toContain(older[0].hero);
});
