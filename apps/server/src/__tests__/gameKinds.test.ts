import {expect, test} from 'vitest';
import {ScriptedSource} from './support/ScriptedSource';
import {testServer} from './support/testServer';

test('games that do not count are listed, move no figure, and are reviewed free', async () => {
  const source = new ScriptedSource();
  const server = await testServer({source});
  source.addHistory([1], 6);
  const player = await server.player(1);
  await player.post('/goals', {
    metric: 'deaths',
    comparator: 'lte',
    target: 9,
    windowGames: 10,
  });
  const figures = async () => {
    const {score, parts, weeklyFocus} = await player.get('/coach');
    return {
      stats: await player.get('/stats'),
      goals: await player.get('/goals'),
      score,
      parts,
      weeklyFocus,
    };
  };
  const before = await figures();

  const add = (hour, change) =>
    source.add([1], `2026-03-11T0${hour}:00:00Z`, change);
  const odd = [
    add(4, {hasBots: true}),
    add(3, {gameMode: 19}),
    add(2, {winner: null}),
    add(1, {}),
  ];
  odd[3].players.slice(5).forEach(line => (line.xpm = 0));
  await player.refresh();
  await server.settle();
  const {matches} = await player.get('/matches?limit=4');
  expect(matches.map(row => row.kind)).toEqual([
    'bots',
    'event',
    'unscored',
    'walkover',
  ]);
  expect(await player.get(`/matches/${odd[2].id}`)).toMatchObject({
    result: null,
    winner: null,
  });
  expect(await figures()).toEqual(before);

  for (const {id: matchId} of odd) {
    const {id} = await player.post('/reviews', {matchId});
    await server.settle();
    expect((await player.get(`/reviews/${id}`)).status).toBe('ready');
    expect((await player.get(`/coach/games/${matchId}`)).goal).toBeNull();
  }
  expect((await player.get('/me')).reviewsUsedThisMonth).toBe(0);

  const draft = add(5, {gameMode: 18, winner: 'radiant'});
  Object.assign(draft.players[0], {deaths: 40, gpm: 2000});
  await player.refresh();
  await server.settle();
  const {stats, parts, goals} = await figures();
  const {games, wins, kda, gpm, imp} = before.stats;
  expect(stats).toMatchObject({
    games: games + 1,
    wins: wins + 1,
    kda,
    gpm,
    imp,
  });
  expect(parts).toEqual({...before.parts, winRate: stats.winRate});
  expect(goals).toEqual(before.goals);
});
