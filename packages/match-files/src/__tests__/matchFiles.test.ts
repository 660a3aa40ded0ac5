import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {sampleMatch, samplePayload} from '@gma/sample-matches';
import {afterAll, describe, expect, it} from 'vitest';
import {listMatchFiles, MatchFileError, readMatchFile} from '..';

const ID = 99_000_416_000;
const payload = samplePayload(ID);
const json = JSON.stringify(payload);
const pretty = JSON.stringify(payload, null, 2);
const tooLarge = json + ' '.repeat(20 * 1024 * 1024);
const folder = mkdtempSync(join(tmpdir(), 'gma-files-'));
afterAll(() => rmSync(folder, {recursive: true}));

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

describe('readMatchFile', () => {
  it.each([
    ['pretty.json', pretty],
    ['windows.json', pretty.replaceAll('\n', '\r\n')],
    ['bom.json', `\uFEFF${json}`],
    ['powershell.json', Buffer.from(`\uFEFF${json}`, 'utf16le')],
    ['padded.json', json + ' '.repeat(1_000_000)],
    ['steam.json', `{"result":${json}}`],
    ['packed.json.gz', gzipSync(json)],
    ['unpacked.json.gz', json],
    ['packed.json', gzipSync(json)],
    ['BOM.JSON.GZ', gzipSync(`\uFEFF${json}`)],
  ])('reads %s as it does a clean file', (name, content) => {
    expect(readMatchFile(saved(name, content))).toEqual(sampleMatch(ID));
  });

  it.each([
    ['empty.json', 'the file is empty', ''],
    ['cut.json', 'cut short', json.slice(0, 5000)],
    ['cut.json.gz', 'cut short', gzipSync(json).subarray(0, 900)],
    ['page.json', 'not valid JSON', '<html>Rate limited</html>'],
    ['other.json', 'not a Dota 2 match', '{"name":"package"}'],
    ['damaged.json.gz', 'damaged', gzipSync(json).fill(0, 900, 910)],
    ['objects.json', '300,000 values', `[${'{},'.repeat(400_000)}{}]`],
    ['nested.json', '300,000 values', '['.repeat(700_000)],
    ['large.json', '20 MB', tooLarge],
    ['large.json.gz', '20 MB', gzipSync(tooLarge)],
  ])('names %s and says: %s', (name, cause, content) => {
    const path = saved(name, content);
    expect(() => readMatchFile(path)).toThrow(MatchFileError);
    expect(() => readMatchFile(path)).toThrow(
      new RegExp(`${name}: .*${cause}`),
    );
  });

  it('names a missing file, and a folder', () => {
    expect(() => readMatchFile(join(folder, 'no.json'))).toThrow(
      'no.json: there is no such file',
    );
    expect(() => readMatchFile(folder)).toThrow('not a file');
  });
});

it('lists match files by name, without hidden or other files', () => {
  mkdirSync(join(folder, 'list'));
  for (const name of [
    'b.json.gz',
    'a.json',
    'C.JSON',
    '._a.json',
    'notes.txt',
  ]) {
    saved(join('list', name), '');
  }
  expect(
    listMatchFiles(join(folder, 'list')).map(path => basename(path)),
  ).toEqual(['C.JSON', 'a.json', 'b.json.gz']);
});
