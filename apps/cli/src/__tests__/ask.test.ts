import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {heroName} from '@gma/analysis';
import {sampleHistory, samplePayload} from '@gma/sample-matches';
import {expect, test} from 'vitest';
import {useGma} from './support';

const gma = useGma();
const [{matchId}] = sampleHistory(1001, Date.UTC(2026, 2, 11) / 1000);
const payload = samplePayload(matchId);
writeFileSync(join(gma.folder, 'match.json'), JSON.stringify(payload));

const linesOf = stdout =>
  stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));

test('each question gets one line, in order, as one conversation', async () => {
  const questions = [
    'how many denies did I get',
    'what is the weather',
    'and their carry?',
  ];
  const {status, stdout} = await gma.run(
    'ask',
    'match.json',
    '--slot',
    '128',
    ...questions,
    '--json',
  );
  const {denies} = payload.players.find(line => line.player_slot === 128);
  expect(status).toBe(0);
  expect(linesOf(stdout)).toEqual([
    {
      question: questions[0],
      answer: expect.stringContaining(`You had ${denies} den`),
      answered: true,
    },
    {question: questions[1], answer: expect.any(String), answered: false},
    {
      question: questions[2],
      answer: expect.stringMatching(/ had \d+ den/),
      answered: true,
    },
  ]);
});

test('the player can be named as for a review', async () => {
  const {player_slot, hero_id} = payload.players.find(
    line => line.account_id === 1001,
  );
  const [bySlot, ...others] = await Promise.all(
    [
      ['--slot', String(player_slot)],
      ['--player', '1001'],
      ['--hero', heroName(hero_id)],
    ].map(choice => gma.run('ask', 'match.json', ...choice, 'my gpm')),
  );
  expect(bySlot).toMatchObject({status: 0, stderr: ''});
  expect(others).toEqual([bySlot, bySlot]);
});

test('a bad question, slot or file is named on standard error', async () => {
  const long = await gma.run(
    'ask',
    'match.json',
    '--slot',
    '0',
    '--json',
    'x'.repeat(501),
    'my gpm',
  );
  expect(long).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(
      'question 1: a question can have at most 500',
    ),
  });
  expect(linesOf(long.stdout).map(line => line.answered)).toEqual([
    false,
    true,
  ]);
  expect(
    await gma.run('ask', 'match.json', '--slot', '5', 'my gpm'),
  ).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('no slot "5"'),
  });
  expect(
    await gma.run('ask', 'none.json', '--slot', '0', 'my gpm'),
  ).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('none.json'),
  });
});
