import {describe, expect, test} from 'vitest';
import {CARRY, ENEMY, HARD, MID, OFFLANE, script, SOFT} from './script';

const IN_2013 = 1_370_000_000;
const scoreboard = (lines = {}, payload = {}) => {
  const game = script();
  game.players.forEach((line, player) => {
    ['times', 'gold_t', 'xp_t', 'lh_t', 'dn_t', 'kills_log'].forEach(
      key => delete line[key],
    );
    Object.assign(line, {kills: 4, deaths: 4, ...lines[player]});
  });
  Object.assign(game.payload, payload);
  return game;
};

describe('the habit', () => {
  test('is deaths before denies', () => {
    const game = scoreboard({[CARRY]: {denies: 0, deaths: 9}});
    expect(game.review(CARRY).habitKind).toBe('dying_often');
  });

  test("counts the team's kills as the score does", () => {
    const game = scoreboard(
      {[CARRY]: {kills: 1, assists: 1}},
      {radiant_score: 20, dire_score: 20},
    );
    expect(game.study().comparisons[CARRY].killShare.value).toBe(0.1);
  });

  test("is not damage for the player who dealt the team's most", () => {
    const game = scoreboard({[CARRY]: {hero_damage: 6000}});
    expect(game.review(CARRY).habitKind).toBe('low_damage');
    [MID, OFFLANE, SOFT, HARD].forEach(
      ally => (game.players[ally].hero_damage = 5000),
    );
    const {habitKind, leaks} = game.review(CARRY);
    expect([habitKind, ...leaks.map(({kind}) => kind)]).not.toContain(
      'low_damage',
    );
  });

  test('is no small correction in a stomp', () => {
    const game = scoreboard({}, {radiant_win: true});
    ENEMY.forEach(enemy => (game.players[enemy].kills = 1));
    Object.assign(game.players[CARRY], {
      deaths: 0,
      denies: 0,
      tower_damage: 0,
      last_hits: 450,
      hero_damage: 40000,
    });
    const {habitKind, habitPlan, leaks} = game.review(CARRY);
    expect(habitKind).toBe('well_ahead');
    expect(habitPlan.title).toBe('Make a lead count on Juggernaut');
    expect(leaks).toEqual([]);
  });

  test('is the enemy who won the game, after a loss with no fault', () => {
    const game = scoreboard({
      [CARRY]: {
        deaths: 0,
        denies: 30,
        assists: 16,
        last_hits: 450,
        hero_damage: 40000,
      },
      5: {kills: 15},
    });
    expect(game.review(CARRY).habitPlan.title).toBe('Have a plan for Sven');
  });

  test('is what recurred, not one costly moment', () => {
    const game = script().fight(1500, [MID, SOFT, OFFLANE, HARD]);
    [200, 350, 500].forEach(time => game.kill(time, HARD));
    const {habitKind, habitPlan} = game.review(HARD);
    expect(habitKind).toBe('risky_laning');
    expect(habitPlan.drill).toMatch(/Pudge's .* and Tidehunter's /);
  });
});

test('a scoreboard gives the kind of game, and the job against the team', () => {
  const {verdict, fightNotes} = scoreboard({
    5: {kills: 30, ability_upgrades_arr: [5094, 5095, 5096, 5097]},
  }).review(OFFLANE);
  expect(verdict).toContain('A one-sided loss: 20 kills to 46 in 40 minutes.');
  expect(fightNotes).toContain("Axe's job is to start the fights.");
  expect(fightNotes).toContain('Their main threat was Sven.');
});

test('an old patch is held to its lobby, with no roles, and names only lasting spells', () => {
  const review = scoreboard(
    {[CARRY]: {deaths: 14}, 5: {gold_per_min: 800}},
    {start_time: IN_2013},
  ).review(CARRY);
  const text = JSON.stringify(review);
  expect(review.habit).toContain('was par in this lobby');
  expect(review.whatLostTheGame).toContain('Sven out-earned you by 200 GPM.');
  expect(text).toContain("Sven's Storm Hammer");
  expect(text).not.toMatch(/usual for|likely|at carry|Sinister Gaze/);
});

test('a player who never played comes first, though not marked as a leaver', () => {
  const game = scoreboard({
    6: {kills: 0, assists: 0, last_hits: 1, xp_per_min: 20},
  });
  const {verdict, whatLostTheGame} = game.review(MID);
  expect(verdict).toBe('A loss, in which not all ten played.');
  expect(whatLostTheGame).toMatch(/^Their Puck hardly played\./);
  expect(game.review(6).habit).not.toContain('abandoned');
});
