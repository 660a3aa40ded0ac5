import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {heroName, readMatch, reviewOf, SLOTS, studyMatch} from '@gma/analysis';
import {ReviewContent} from '@gma/contract';
import {sampleHistory, samplePayload} from '@gma/sample-matches';
import {sayReview} from '@gma/wording';
import {describe, expect, it} from 'vitest';
import {ROOT, useGma} from './support';

const REGULAR = 1001;
const FRIEND = 1004;
const {folder, run, start} = useGma();
const games = sampleHistory(REGULAR, 1_800_000_000).map(game =>
  samplePayload(game.matchId),
);
const [game] = games;
const regular = game.players.find(player => player.account_id === REGULAR);

const save = (name, json) =>
  writeFileSync(join(folder, name), JSON.stringify(json));
const linesOf = stdout =>
  stdout
    .trimEnd()
    .split('\n')
    .map(line => ReviewContent.parse(JSON.parse(line)));

mkdirSync(join(folder, 'games'));
mkdirSync(join(folder, 'empty'));
games.forEach(each => save(`games/${each.match_id}.json`, each));
save('game.json', game);
save('scoreboard.json', games.at(-1));
save('leaver.json', {
  ...games.at(-1),
  players: games.at(-1).players.with(3, {player_slot: 3, hero_id: 0}),
});
writeFileSync(join(folder, 'bad\u001b[2J.json'), '\u001b[31m');

describe.concurrent('gma review', () => {
  it.each([
    ['--slot', String(regular.player_slot)],
    ['--player', String(REGULAR)],
    ['--player', String(76561197960265728n + BigInt(REGULAR))],
    ['--hero', heroName(regular.hero_id).toUpperCase()],
  ])('finds the player by %s %s', async (...choice) => {
    const {status, stdout, stderr} = await run(
      'review',
      'game.json',
      ...choice,
      '--json',
    );
    expect([status, stderr]).toEqual([0, '']);
    expect(linesOf(stdout)).toMatchObject([
      {matchId: game.match_id, slot: regular.player_slot, depth: 'full'},
    ]);
  });

  it('says, once bundled, exactly what the source says', async () => {
    const study = studyMatch(readMatch(game));
    const {stdout} = await run('review', 'game.json', '--all', '--json');
    expect(stdout).toBe(
      SLOTS.map(
        (_, player) =>
          `${JSON.stringify(sayReview(reviewOf(study, player, [])))}\n`,
      ).join(''),
    );
  });

  it('reviews every slot that has a hero with --all', async () => {
    const {stdout} = await run('review', 'leaver.json', '--all', '--json');
    expect(linesOf(stdout).map(review => review.slot)).toEqual(
      SLOTS.toSpliced(3, 1),
    );
  });

  it("passes over a folder's matches without the player", async () => {
    const shared = games.filter(({players}) =>
      players.some(player => player.account_id === FRIEND),
    );
    const {status, stdout} = await run(
      'review',
      'games',
      '--player',
      String(FRIEND),
      '--json',
    );
    expect(status).toBe(0);
    expect(linesOf(stdout).map(review => review.matchId)).toEqual(
      shared.map(each => each.match_id).sort(),
    );
  });

  it('goes on after a bad file, names it in printable text, and fails', async () => {
    const {status, stdout, stderr} = await run(
      'review',
      'bad\u001b[2J.json',
      'game.json',
      '--slot',
      '0',
      '--json',
    );
    expect([status, linesOf(stdout).length]).toEqual([1, 1]);
    expect(stderr).toMatch(/bad.*not valid JSON/);
    expect(stderr).not.toContain('\u001b');
  });

  it.each([
    ['game.json', 'one of --slot'],
    ['game.json --all --slot 0', 'one of --slot'],
    ['game.json --slot 5', '128 to 132'],
    ['game.json --player 7', 'game.json: the match has no player 7'],
    ['game.json --player 7', heroName(regular.hero_id)],
    ['game.json --player me', '"me"'],
    ['games --player 7', 'no match in games has player 7'],
    ['leaver.json --slot 3', 'no hero in slot 3'],
    ['empty --all', 'empty: the folder has no .json'],
    ['missing.json --all', 'missing.json: there is no such file'],
  ])('refuses "%s"', async (args, cause) => {
    const {status, stdout, stderr} = await run('review', ...args.split(' '));
    expect([status, stdout]).toEqual([1, '']);
    expect(stderr).toContain(cause);
  });

  it.each([
    ['game.json', true],
    ['scoreboard.json', false],
  ])('writes %s as plain, wrapped text into a pipe', async (file, hasChart) => {
    const [text, json] = await Promise.all([
      run('review', file, '--player', String(REGULAR)),
      run('review', file, '--player', String(REGULAR), '--json'),
    ]);
    const [review] = linesOf(json.stdout);
    const squeezed = words => words.replace(/\s+/g, '');
    for (const part of [
      review.verdict,
      review.habitPlan.drill,
      review.whatLostTheGame,
      ...review.positives,
      ...review.mistakes.map(mistake => mistake.happened),
    ]) {
      expect(squeezed(text.stdout)).toContain(squeezed(part));
    }
    expect(text.stdout.includes('50% │')).toBe(hasChart);
    expect(text.stdout).not.toContain('\u001b');
    expect(text.stdout.split('\n').filter(line => line.length > 80)).toEqual(
      [],
    );
  });

  it('ends quietly when its reader leaves', async () => {
    const {child, ended} = start('review', 'games', '--all', '--json');
    await once(child.stdout, 'data');
    child.stdout.destroy();
    expect(await ended).toMatchObject({status: 0, stderr: ''});
  });

  it('prints only the review through npm, with paths from where it was typed', () => {
    const args = [
      '--prefix',
      ROOT,
      'run',
      '-s',
      'gma',
      '--',
      'review',
      'game.json',
      '--slot',
      '0',
      '--json',
    ];
    expect(
      linesOf(execFileSync('npm', args, {cwd: folder, encoding: 'utf8'})),
    ).toHaveLength(1);
  });
});
