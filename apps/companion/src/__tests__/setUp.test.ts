import {once} from 'node:events';
import {mkdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {tempFolder} from '../../../server/src/__tests__/support/tempFolder';
import {Backend, backendAddress} from '../backend';
import {writeFeedConfig} from '../feedConfig';
import {findGameFolder, gameFolderIn} from '../gameFolder';
import {SettingsFile} from '../settings';

const GAME = 'steamapps/common/dota 2 beta/game/dota';

test('finds the game in a second library, past what a move left behind', () => {
  const [steam, library] = [tempFolder(), join(tempFolder(), 'Jeux vidéo')];
  expect(() => findGameFolder([steam])).toThrow(/--game-dir/);
  mkdirSync(join(steam, GAME), {recursive: true});
  mkdirSync(join(library, GAME), {recursive: true});
  writeFileSync(join(library, GAME, 'gameinfo.gi'), '');
  const entry = (index: number, path: string) =>
    `\t"${index}"\r\n\t{\r\n\t\t"path"\t\t"${path}"\r\n\t\t"label"\t\t""\r\n\t}\r\n`;
  writeFileSync(
    join(steam, 'steamapps/libraryfolders.vdf'),
    `\uFEFF"libraryfolders"\r\n{\r\n${entry(0, steam)}${entry(1, library)}}\r\n`,
  );
  expect(findGameFolder([join(steam, 'absent'), steam])).toBe(
    join(library, GAME),
  );
  for (const typed of ['', 'steamapps/common/dota 2 beta/', GAME]) {
    expect(gameFolderIn(join(library, typed))).toBe(join(library, GAME));
  }
  expect(() => gameFolderIn(tempFolder())).toThrow(/Dota 2 is not there/);
});

test("writes the feed's config, and only when it differs", () => {
  const folder = tempFolder();
  const write = () => writeFeedConfig(folder, 'http://127.0.0.1:1/gsi', 'abc');
  const {path, hasChanged} = write();
  expect(hasChanged).toBe(true);
  expect(readFileSync(path, 'utf8')).toMatch(
    /"uri"\s+"http:\/\/127.0.0.1:1\/gsi".*"auth"\s+{\s+"token"\s+"abc"/s,
  );
  expect(write().hasChanged).toBe(false);
});

test('remembers the pairing in a file of its user alone', () => {
  const folder = join(tempFolder(), 'new');
  const settings = new SettingsFile(folder);
  settings.change({pairing: {server: 'https://a.example', token: 't'}});
  expect(new SettingsFile(folder).current).toEqual(settings.current);
  const path = join(folder, 'companion.json');
  expect(statSync(path).mode & 0o777).toBe(0o600);
  writeFileSync(path, '{');
  expect(() => new SettingsFile(folder)).toThrow(/is damaged/);
});

test('reads an address as typed, and allows plain http only to loopback', () => {
  expect(backendAddress(' Coach.Example/ ')).toBe('https://coach.example');
  expect(backendAddress('localhost:3000')).toBe('http://localhost:3000');
  expect(backendAddress('http://[::1]:3000/')).toBe('http://[::1]:3000');
  expect(() => backendAddress('http://coach.example')).toThrow(/Use https/);
  expect(() => backendAddress('ftp://coach.example')).toThrow(/expected/);
});

test('a page that is not the coach is an outage, not a delivery', async () => {
  const page = createServer((_, response) => response.end('<html>'));
  onTestFinished(() => void page.close());
  await once(page.listen(0, '127.0.0.1'), 'listening');
  const backend = new Backend(`http://127.0.0.1:${page.address().port}`);
  await expect(backend.pair('123456')).rejects.toThrow(/cannot be reached/);
  await expect(backend.send('t', {game: null})).rejects.toMatchObject({
    status: 0,
  });
});
