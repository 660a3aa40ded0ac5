import {sayReview} from '@gma/wording';
import {describe, expect, test} from 'vitest';
import {itemByKey, readMatch, reviewOf, studyMatch} from '../..';
import {CARRY, ENEMY, HARD, MID, OFFLANE, script, SOFT} from './script';

const [JUGGERNAUT, PUDGE] = [8, 14];
const withoutReplay = game => {
  game.players.forEach(player =>
    Object.assign(player, {
      times: null,
      gold_t: null,
      xp_t: null,
      lh_t: null,
      dn_t: null,
      kills_log: null,
    }),
  );
  return game;
};
const firstToDie = player =>
  [900, 1300, 1700].reduce(
    (game, time) =>
      game
        .fight(time, [player, MID, SOFT])
        .fight(time + 200, ENEMY.slice(0, 3)),
    script(),
  );

describe("the habit fits the hero's job", () => {
  test('an initiator is never told to enter second', () => {
    expect(firstToDie(OFFLANE).review(OFFLANE).habitKind).toBe(
      'going_in_alone',
    );
    expect(firstToDie(HARD).review(HARD).habitKind).toBe('first_in');
  });

  test('a Blink Dagger makes an initiator of a hero with a disable', () => {
    const game = firstToDie(HARD).own(
      HARD,
      700,
      'blink',
      itemByKey('blink').id,
    );
    expect(game.review(HARD).habitKind).toBe('going_in_alone');
  });

  test('a mid who won far ahead is not told to move with the team', () => {
    const game = withoutReplay(script());
    game.payload.radiant_win = true;
    game.players[CARRY].kills = 30;
    Object.assign(game.players[MID], {kills: 9, assists: 0, gold_per_min: 900});
    const {habits} = game.study();
    const kinds = player => habits[player].map(({habit}) => habit.kind);
    expect(kinds(MID)).not.toContain('low_involvement');
    expect(kinds(HARD)).toContain('low_involvement');
  });
});

test('lane deaths come before pick-offs in a game already lost', () => {
  const game = script();
  [200, 350, 500].forEach(time => game.kill(time, CARRY));
  ENEMY.forEach(enemy => game.gold(enemy, 12, 5000));
  [1200, 1500, 1800, 2100].forEach(time => game.kill(time, CARRY));
  const {habitKind, habitPlan} = game.review(CARRY);
  expect(habitKind).toBe('risky_laning');
  expect(habitPlan.evidence).toContain('Pudge (3 times)');
});

test("the drill names the killer's spell, and leaves the target apart", () => {
  const game = script();
  [900, 1200, 1500, 1800].forEach(time => game.kill(time, CARRY));
  const {evidence, drill, target} = game.review(CARRY).habitPlan;
  expect(evidence).toMatch(/about one game in [a-z]+\./);
  expect(drill).toMatch(/Pudge's (Meat Hook|Dismember)/);
  expect(drill).not.toMatch(/\d/);
  expect(target).toBe('Pick-offs: at most 2.');

  game.payload.game_mode = 18;
  expect(game.review(CARRY).habit).not.toMatch(
    /Meat Hook|Dismember|Blade Fury|Juggernaut/,
  );
});

describe('praise', () => {
  test('says so when nothing stood out, and a scoreboard prices no leak', () => {
    const game = withoutReplay(script());
    game.players[MID].kills = 20;
    Object.assign(game.players[CARRY], {
      deaths: 12,
      assists: 1,
      last_hits: 150,
      xp_per_min: 400,
      hero_damage: 5000,
      tower_damage: 0,
    });
    const {strengths, positives, leaks} = game.review(CARRY);
    expect(strengths).toEqual([]);
    expect(positives).toEqual(['Nothing stood out for praise this time.']);
    expect(leaks.map(leak => leak.estimatedPoints)).toEqual([null]);
  });

  test('is not for a leaver, or a game against bots', () => {
    const [left, bots] = [withoutReplay(script()), script()];
    left.players[CARRY].leaver_status = 3;
    bots.payload.lobby_type = 4;
    expect(
      withoutReplay(script()).review(CARRY).strengths[0].figure,
    ).toMatchObject({value: 8, better: 'higher'});
    expect(left.review(CARRY).strengths).toEqual([]);
    expect(bots.review(CARRY)).toMatchObject({
      strengths: [],
      habitKind: 'uncounted_game',
    });
  });
});

test("gives the player's record only with enough games", () => {
  const study = studyMatch(readMatch(withoutReplay(script()).payload));
  const noteAfter = games =>
    sayReview(
      reviewOf(
        study,
        CARRY,
        [],
        Array.from({length: games}, (_, index) => ({
          heroId: JUGGERNAUT,
          won: index < 2,
          deaths: 7,
          enemyHeroIds: [PUDGE],
        })),
      ),
    ).recordNote;
  expect(noteAfter(4)).toBeNull();
  expect(noteAfter(9)).toBe(
    'In your 9 games before this one, you won 2 of 9 on Juggernaut (dying about 7 times a game) and 2 of 9 against Pudge.',
  );
});
