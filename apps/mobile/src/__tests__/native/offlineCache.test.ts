import {readFileSync} from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {queryClient, request} from '@core/api';
import {beginSession, endSession, restoreSession} from '@core/session';
import {writeToken} from '@core/session/tokenStore';
import {
  MOST_CACHE_BYTES,
  readCache,
  writeCache,
} from '@core/storage/cacheFormat';
import {closeOfflineCache} from '@core/storage/offlineCache';
import {z} from 'zod';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {SHA256: 'sha256'},
  digestStringAsync: async (_algorithm, text) => `hash of ${text}`,
}));

const KEY = 'gma.account.cache';
const firstRelease = JSON.parse(
  readFileSync(`${__dirname}/../fixtures/cache-v1.txt`, 'utf8'),
);
const {owner, entries} = firstRelease;
const entryOf = (...prefix) =>
  entries.find(({key}) => prefix.every((part, index) => key[index] === part));
const me = entryOf('me').data;

const written = () => jest.advanceTimersByTimeAsync(2500);
async function restart() {
  await written();
  closeOfflineCache();
  queryClient.clear();
  await restoreSession();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await beginSession('first');
});
afterEach(() => jest.useRealTimers());

// When this fails, add a migration. The fixture stays as it is.
it("opens every entry of the first release's cache", async () => {
  await AsyncStorage.setItem(
    KEY,
    JSON.stringify({...firstRelease, owner: 'hash of first'}),
  );
  await restart();
  expect(queryClient.getQueryCache().getAll()).toHaveLength(entries.length);
  expect(queryClient.getQueryData(entryOf('reviews').key)).toMatchObject({
    status: 'ready',
    habit: entryOf('reviews').data.habit,
  });
  expect(queryClient.getQueryData(['matches', 'list']).pages).toMatchObject([
    {matches: entryOf('matches', 'list').data.matches},
  ]);
  expect(queryClient.getQueryState(['me']).isInvalidated).toBe(true);
});

it('keeps a reply whose refetch has failed, and nothing off the list', async () => {
  queryClient.setQueryData(['me'], me);
  queryClient.setQueryData(['offers'], ['a price']);
  await queryClient.prefetchQuery({
    queryKey: ['me'],
    queryFn: () => Promise.reject(new Error('Out of reach')),
    staleTime: 0,
  });
  queryClient.setQueryData(['billing'], entryOf('billing').data);
  await restart();
  expect(queryClient.getQueryData(['me'])).toMatchObject(me);
  expect(await AsyncStorage.getItem(KEY)).not.toContain('a price');
});

it('writes nothing after sign-out, though a write was waiting', async () => {
  queryClient.setQueryData(['me'], me);
  await jest.advanceTimersByTimeAsync(10);
  queryClient.setQueryData(['me'], {...me, plan: 'pro'});
  await endSession();
  await written();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("shows another session nothing of this one's cache, or of its late replies", async () => {
  queryClient.setQueryData(['me'], me);
  await writeToken('second');
  await restart();
  expect(await AsyncStorage.getItem(KEY)).toContain(me.id);
  expect(queryClient.getQueryData(['me'])).toBeUndefined();

  global.fetch = async () => {
    await beginSession('third');
    return {ok: true, json: async () => me};
  };
  await expect(request(z.unknown(), 'GET', '/me')).rejects.toMatchObject({
    code: 'signed_out',
  });
});

it('leaves out only the entry that breaks the contract, and all of a damaged file', () => {
  const text = writeCache(owner, [
    entryOf('me'),
    {...entryOf('reviews'), data: {status: 'ready'}},
  ]);
  expect(readCache(owner, text).map(entry => entry.key)).toEqual([['me']]);
  expect(readCache(owner, text.slice(0, -9))).toEqual([]);
});

it('stays within its size by dropping the oldest details and rows', () => {
  const list = entryOf('matches', 'list');
  const review = entryOf('reviews');
  const matches = Array(200).fill(list.data.matches[0]);
  const pages = Array(50).fill({matches, nextCursor: 'on', private: false});
  const pageParams = Array(50).fill('on');
  const text = writeCache(owner, [
    ...Array.from({length: 500}, (_, index) => ({
      key: ['reviews', index],
      readAt: index + 1,
      data: {...review.data, error: '勝'.repeat(3000)},
    })),
    {...list, readAt: 0, data: {pages, pageParams}},
  ]);
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MOST_CACHE_BYTES);
  const [kept, ...reviews] = readCache(owner, text);
  expect(kept.data).toMatchObject({
    pages: pages.slice(0, 5),
    pageParams: pageParams.slice(0, 5),
  });
  expect(reviews.length).toBeGreaterThan(20);
  expect(reviews.map(({key}) => key[1])).toEqual(
    reviews.map((_, index) => 499 - index),
  );
});
