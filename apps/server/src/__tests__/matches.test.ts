import {MatchPage} from '@gma/contract';
import {expect, test} from 'vitest';
import {ScriptedSource} from './support/ScriptedSource';
import {testServer} from './support/testServer';

test('pages of any size hold each game once, newest first, exactly as the contract has them', async () => {
  const source = new ScriptedSource();
  const played = source.addHistory([1], 6);
  // Games that began in the same second are told apart by their IDs.
  played[3].startedAt = played[2].startedAt;
  const newestFirst = played
    .toSorted((a, b) => b.startedAt - a.startedAt || b.id - a.id)
    .map(match => match.id);
  const server = await testServer({source});
  const player = await server.player(1);

  for (const limit of [1, 2, 3, 5, 6, 7, 200]) {
    const pages = [await player.get(`/matches?limit=${limit}`)];
    while (pages.at(-1).nextCursor) {
      const cursor = pages.at(-1).nextCursor;
      pages.push(await player.get(`/matches?limit=${limit}&cursor=${cursor}`));
    }
    expect(pages).toHaveLength(Math.ceil(played.length / limit));
    expect(pages).toEqual(pages.map(page => MatchPage.parse(page)));
    expect(pages.flatMap(page => page.matches.map(row => row.id))).toEqual(
      newestFirst,
    );
  }

  const newcomer = await server.signIn(2);
  expect(await newcomer.get('/matches')).toEqual({
    matches: [],
    nextCursor: null,
    private: false,
  });
});
