import {
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {dying} from '../../../../packages/analysis/src/recaps/__tests__/feed';
import {BackendError} from '../backend';
import {RecordingStore} from '../RecordingStore';

const MENU = {};

function folder() {
  const path = mkdtempSync(join(tmpdir(), 'gma-recordings-'));
  onTestFinished(() => rmSync(path, {recursive: true, maxRetries: 3}));
  return join(path, 'recordings.json');
}
const savedDeaths = path =>
  JSON.parse(readFileSync(path, 'utf8')).recordings.flatMap(
    ({deaths}) => deaths,
  );
const saved = (path, deaths) =>
  vi.waitFor(() => expect(savedDeaths(path)).toHaveLength(deaths), {
    timeout: 10_000,
  });

function sending(store, refuse = () => {}) {
  const sent = [];
  const stop = new AbortController();
  const done = store.sendUntil(stop.signal, async part => {
    refuse();
    sent.push(part);
  });
  onTestFinished(() => (stop.abort(), done));
  return sent;
}

test('a recording outlasts a restart and an outage, waits for the game, and no part is sent twice', async () => {
  const path = folder();
  const first = new RecordingStore(path, () => {});
  dying().forEach(post => first.add(post));
  await saved(path, 1);
  expect(statSync(path).mode & 0o777).toBe(0o600);

  const second = new RecordingStore(path, () => {});
  const later = dying(left => ({deaths: left > 0 ? 1 : 2}), 1700);
  later.forEach(post => second.add(post));
  const refuse = vi.fn().mockImplementationOnce(() => {
    throw new BackendError(0, 'Away.');
  });
  const sent = sending(second, refuse);
  await saved(path, 2);
  expect(refuse).not.toHaveBeenCalled();

  second.add(MENU);
  await vi.waitFor(() => expect(refuse).toHaveBeenCalledOnce());
  dying(left => ({deaths: left > 0 ? 2 : 3}), 1900).forEach(post =>
    second.add(post),
  );
  second.add(MENU);
  await vi.waitFor(() => expect(sent).toHaveLength(1));
  await saved(path, 0);

  dying(left => ({deaths: left > 0 ? 3 : 4}), 2100).forEach(post =>
    second.add(post),
  );
  second.add(MENU);
  await vi.waitFor(() => expect(sent).toHaveLength(2));
  expect(sent.map(({deaths}) => deaths.length)).toEqual([3, 1]);
  await saved(path, 0);
});

test('the end of a pairing deletes what was not sent', async () => {
  const path = folder();
  const store = new RecordingStore(path, () => {});
  dying().forEach(post => store.add(post));
  await store.discard();
  expect(savedDeaths(path)).toEqual([]);
});

test('a damaged file is reported, and recording goes on', async () => {
  const path = folder();
  writeFileSync(path, '{"recor');
  const say = vi.fn();
  const store = new RecordingStore(path, say);
  expect(say).toHaveBeenCalledWith(expect.stringContaining('is damaged'));
  dying().forEach(post => store.add(post));
  await saved(path, 1);
});
