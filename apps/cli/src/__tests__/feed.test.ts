import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {
  dying,
  killedBy,
} from '../../../../packages/analysis/src/recaps/__tests__/feed';
import {useGma} from './support';

const gma = useGma();

function review(lines: string[], ...args: string[]) {
  writeFileSync(
    join(gma.folder, 'match.json'),
    JSON.stringify(killedBy(4).payload),
  );
  writeFileSync(join(gma.folder, 'feed.jsonl'), lines.join('\r\n'));
  return gma.run('review', 'match.json', '--feed', 'feed.jsonl', ...args);
}
const LINES = dying().map(post => JSON.stringify(post));

test('--feed gives recaps to its own hero alone, also from a logger that wraps posts and was cut off', async () => {
  const logged = LINES.map(
    (line, index) => `${index ? '' : '\uFEFF'}{"t":1,"body":${line}}`,
  );
  const {status, stdout} = await review(
    [...logged, '', '{"t":1,"bo'],
    '--all',
    '--json',
  );
  const [own, ...others] = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(status).toBe(0);
  expect(own.recaps).toMatchObject([
    {timeSec: 1500, unused: ['Black King Bar']},
  ]);
  expect(others.flatMap(other => other.recaps)).toEqual([]);
});

test('the text has each recap', async () => {
  expect((await review(LINES, '--slot', '0')).stdout).toContain(
    '25:00, in their jungle',
  );
});

test.each([
  [LINES, '1', 'another match or hero (Juggernaut in match 1)'],
  [['{', ...LINES], '0', 'line 1 is not JSON'],
  [['{}'], '0', "no post of the game's feed"],
])(
  'a feed that cannot be used is reported: %#',
  async (lines, slot, message) => {
    const {status, stderr} = await review(lines, '--slot', slot);
    expect(status).toBe(1);
    expect(stderr).toContain(message);
  },
);
