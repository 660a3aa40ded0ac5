import {expect, test} from 'vitest';
import {CARRY, ENEMY, HARD, MID, OFFLANE, script, SOFT} from './script';

// Faults that players report of other tools. Those about builds are tested with the build checks.

const deathTimes = review =>
  review.mistakes
    .filter(mistake => mistake.kind.startsWith('death'))
    .map(mistake => mistake.timeSec);

test('an Aegis revival in the kill log is no mistake', () => {
  const game = script()
    .kill(900, CARRY)
    .objective(1700, 'CHAT_MESSAGE_AEGIS', {player_slot: 0})
    .log(1800, CARRY, 8);
  expect(deathTimes(game.review(CARRY))).toEqual([900]);
});

test("Wraith King's reincarnation is no mistake", () => {
  const game = script({heroes: [42, 25, 2, 86, 26, 18, 13, 29, 14, 31]})
    .log(1800, CARRY, 8)
    .kill(1815, CARRY);
  expect(deathTimes(game.review(CARRY))).toEqual([1815]);
});

test('a clone in the kill log never makes more deaths than the scoreboard has', () => {
  expect(
    deathTimes(script().log(900, CARRY, 8).kill(1500, CARRY).review(CARRY)),
  ).toHaveLength(1);
});

test('a death that the logs lack is said to have no recorded time', () => {
  const game = script().kill(900, CARRY).kill(1500, CARRY);
  game.players[CARRY].deaths = 3;
  expect(game.review(CARRY).caveats).toEqual([
    '1 of your 3 deaths has no recorded time.',
  ]);
});

test('a game without a winner is not a loss', () => {
  const game = script().fight(1500, [HARD, SOFT, MID]);
  game.payload.radiant_win = null;
  const review = game.review(CARRY);
  expect(review.result).toBeNull();
  expect(review.whatLostTheGame).toContain('no result');
  expect(review.verdict).not.toMatch(/loss|win/);
});

test("Turbo's doubled gold earns no praise", () => {
  const game = script();
  game.payload.game_mode = 23;
  for (const player of game.players) {
    player.gold_per_min = Math.round(player.gold_per_min * 2.33);
    player.xp_per_min *= 2;
    player.gold_t = player.gold_t.map(gold => gold * 2);
    player.xp_t = player.xp_t.map(xp => xp * 2);
  }
  const review = game.review(CARRY);
  expect(game.players[CARRY].gold_per_min).toBeCloseTo(1400, -1);
  expect(review.strengths.map(strength => strength.kind)).not.toContain('gpm');
  expect(Math.abs(review.imp - script().review(CARRY).imp)).toBeLessThan(15);
});

test('fewer deaths are better, in the praise, the colours and the IMP', () => {
  const game = script();
  [100, 200, 300, 400, 500, 800, 1000, 1200, 1400, 1600, 1800, 2000].forEach(
    time => game.kill(time, MID, 6),
  );
  game.players.forEach(
    (player, index) =>
      (player.deaths = index === CARRY ? 0 : Math.max(player.deaths, 6)),
  );
  const [clean, feeding] = [game.review(CARRY), game.review(MID)];
  expect(clean.positives.join()).toContain('You never died');
  expect(feeding.positives.join()).not.toContain('died');
  expect(
    feeding.lane.figures.find(figure => figure.label === 'Deaths'),
  ).toMatchObject({value: 5, tone: 'bad'});
  expect(clean.imp).toBeGreaterThan(feeding.imp);
});

test('a lane 300 gold apart is a draw for both sides, and 1,500 apart is not', () => {
  const close = script().gold(MID, 5, 300);
  expect([
    close.review(MID).lane.outcome,
    close.review(6).lane.outcome,
  ]).toEqual(['even', 'even']);
  expect(close.review(MID).laneNotes).toContain(
    'You drew mid against Puck: 300 gold',
  );
  const wide = script().gold(MID, 5, 1500);
  expect([wide.review(MID).lane.outcome, wide.review(6).lane.outcome]).toEqual([
    'won',
    'lost',
  ]);
});

test('a fight lost 0-4 is lost even when the gold favours the dead side, and 2-2 is even', () => {
  const wipe = script().fight(1500, [CARRY, MID, SOFT, HARD], {
    [OFFLANE]: {gold_delta: 3000},
  });
  expect(wipe.review(OFFLANE).fights).toMatchObject([
    {outcome: 'lost', kills: 0, losses: 4},
  ]);
  expect(wipe.review(5).fights).toMatchObject([
    {outcome: 'won', kills: 4, losses: 0},
  ]);
  expect(
    script().fight(1500, [CARRY, 5, HARD, 9]).review(MID).fights,
  ).toMatchObject([{outcome: 'even'}]);
});

test('the gold graph is called gold earned, never net worth', () => {
  const game = script();
  for (let minute = 4; minute <= 40; minute++) {
    ENEMY.forEach(enemy => game.gold(enemy, minute, 100));
  }
  const review = game.review(CARRY);
  expect(review.whatLostTheGame).toMatch(/more gold earned than/);
  expect(JSON.stringify(review)).not.toMatch(/net worth/i);
});

test('a hero that the tables lack is reviewed like any other', () => {
  const review = script({heroes: [999, 25, 2, 86, 26, 18, 13, 29, 14, 31]})
    .kill(1500, CARRY)
    .review(CARRY);
  expect(review).toMatchObject({
    heroName: 'Hero 999',
    depth: 'full',
    mistakes: [{kind: 'death_picked_off', timeSec: 1500}],
  });
});

test('a match without a replay gets a labelled review with no times', () => {
  const game = script().kill(1500, CARRY);
  game.players.forEach(player => delete player.gold_t);
  const review = game.review(CARRY);
  expect(review).toMatchObject({
    depth: 'scoreboard',
    mistakes: [],
    winProbability: [],
    fights: [],
    lane: null,
  });
  expect(review.caveats[0]).toContain('Scoreboard review');
  expect(review.whatLostTheGame + review.positives.join()).not.toMatch(
    /\d:\d\d/,
  );
});
