import {describe, expect, test} from 'vitest';
import {summaryOf} from '../..';
import {starOf} from '../../causes/scoreboard';
import {CARRY, ENEMY, HARD, MID, OFFLANE, script, SOFT} from './script';

const PUDGE_AS_SUPPORT = [8, 25, 2, 14, 26, 18, 13, 29, 86, 31];
const mistakeAt = (game, player, timeSec) =>
  game.review(player).mistakes.find(mistake => mistake.timeSec === timeSec);

describe('a pick-off', () => {
  test.each([
    ['in a siege', script().building(1790, 'goodguys_tower3_mid')],
    ['just after a fight', script().fight(1768, [HARD, SOFT, MID])],
    ['just before a fight', script().fight(1820, [HARD, SOFT, MID])],
  ])('is not a death %s', (_, game) => {
    const {reading} = game
      .kill(1800, CARRY)
      .study()
      .habits[CARRY].find(({habit}) => habit.kind === 'caught_alone');
    expect(reading.value).toBe(0);
  });

  test('is blamed on a rescue only if the teammate fell first', () => {
    const game = script().kill(1500, CARRY).kill(1510, MID);
    expect(mistakeAt(game, MID, 1510).advice).toContain('teammate is caught');
    expect(mistakeAt(game, CARRY, 1500).advice).not.toContain('is caught');
  });
});

describe('advice', () => {
  test('tells no melee hero to cast from range', () => {
    const advice = game =>
      mistakeAt(game.fight(1500, [MID, SOFT, HARD]), SOFT, 1506).advice;
    expect(advice(script())).toContain('longest range');
    expect(advice(script({heroes: PUDGE_AS_SUPPORT}))).not.toContain('range');
  });

  test('tells nobody who was defending the base to fight under a tower', () => {
    const game = script()
      .gold(5, 11, 5000)
      .fight(1800, [MID, OFFLANE, HARD])
      .building(1830, 'goodguys_melee_rax_mid');
    expect(mistakeAt(game, OFFLANE, 1806).advice).toContain('base at stake');
  });
});

describe('what lost the game', () => {
  test('names who led before a comeback', () => {
    const game = script()
      .gold(5, 12, 6000)
      .gold(CARRY, 18, 12_000)
      .fight(2100, [5, 6, 7]);
    game.payload.radiant_win = true;
    const {verdict, whatLostTheGame} = game.review(CARRY);
    expect(verdict).toContain('A comeback');
    expect(whatLostTheGame).toMatch(/The scare: .*Sven/);
  });
});

test("a player's two kills are both called theirs", () => {
  const game = script().kill(900, 5, CARRY).kill(910, 9, CARRY);
  expect(game.review(CARRY).strengths[0].text).toBe(
    'You killed Sven and Lich and lost nobody.',
  );
});

test('the fight notes repeat no sentence of the fight list', () => {
  const game = script().fight(1200, [5, 6, 7]).fight(1800, [HARD, SOFT, MID]);
  const {fights, fightNotes} = game.review(CARRY);
  expect(fightNotes).toMatch(/won 1 and lost 1\..*Best: 3-0 at 20:00/);
  fights.forEach(({part}) => expect(fightNotes).not.toContain(part));
});

test('a buyback that ends in a second death is wasted once', () => {
  const game = script()
    .kill(1800, CARRY)
    .kill(1830, CARRY)
    .building(1840, 'goodguys_tower3_mid');
  game.players[CARRY].buyback_log.push({time: 1810});
  const {habits} = summaryOf(game.study(), CARRY);
  expect(habits.hasty_buybacks.moments).toEqual([1830]);
});

test('a Turbo scoreboard promises no win chance', () => {
  const game = script();
  game.payload.game_mode = 23;
  game.players.forEach(player => delete player.gold_t);
  expect(game.review(CARRY).caveats).toContain(
    'Turbo: your figures are compared only with Turbo.',
  );
});

test('a walkover has no story, praise, habit or IMP, for either team', () => {
  const game = script().gold(CARRY, 10, 5000);
  ENEMY.forEach(player => (game.players[player].xp_per_min = 0));
  for (const player of [CARRY, ENEMY[0]]) {
    const review = game.review(player);
    expect(review).toMatchObject({
      imp: 0,
      turningPoint: null,
      habitKind: 'too_little_play',
      whatLostTheGame: expect.stringContaining('play did not decide'),
    });
    for (const {title} of review.strengths) {
      expect(title).toContain('too little play to judge');
    }
  }
});

test('a loss is played from behind only if it was behind when laning ended', () => {
  const verdictWithGapFrom = minute => {
    const game = script();
    for (let now = 1; now < 40; now++) {
      game.gold(now < minute ? CARRY : ENEMY[0], now, now < minute ? 120 : 500);
    }
    return game.review(CARRY).verdict;
  };
  expect(verdictWithGapFrom(2)).toContain('played from behind');
  expect(verdictWithGapFrom(16)).toMatch(/still even at 1\d:\d\d/);
});

describe('a player who was dead', () => {
  test('did not survive a fight in which their poison still ticked', () => {
    const game = script()
      .kill(1497, SOFT)
      .fight(1500 + 20, [MID, HARD, OFFLANE], {[SOFT]: {damage: 200}}, 2);
    game.payload.teamfights[0].start = 1505;
    const {mistakes, fights} = game.review(SOFT);
    expect(mistakes.map(({kind}) => kind)).not.toContain('quiet_fight');
    expect(fights.at(-1).part).not.toContain('no death');
  });

  test('is not told to push after a fight that they died in', () => {
    const unused = game =>
      game
        .study()
        .habits[HARD].find(({habit}) => habit.kind === 'not_converting')
        ?.reading.value ?? 0;
    const won = () => script().fight(1500, [5, 6, 7, 8]);
    expect(unused(won())).toBe(1);
    expect(unused(won().kill(1538, HARD, 9))).toBe(0);
  });
});

describe('a scoreboard', () => {
  const scoreboard = heroes => {
    const game = script({heroes});
    game.players.forEach(line => {
      ['times', 'gold_t', 'xp_t', 'lh_t', 'dn_t', 'kills_log'].forEach(
        key => delete line[key],
      );
      Object.assign(line, {kills: 4, deaths: 4});
    });
    return game;
  };

  test('names no roles in a team that was a player short', () => {
    const game = scoreboard();
    expect(game.review(OFFLANE).whatLostTheGame).toContain(
      'their likely offlaner',
    );
    Object.assign(game.players[6], {xp_per_min: 20, last_hits: 1});
    expect(game.review(OFFLANE).whatLostTheGame).not.toMatch(/offlaner|GPM at/);
  });

  test('says that nobody carried with as many deaths as kills', () => {
    expect(scoreboard().review(CARRY).whatLostTheGame).not.toContain('carried');
  });

  test("holds no support hero to a core's farm", () => {
    const CHEN_THIRD = [8, 25, 66, 86, 26, 18, 13, 29, 14, 31];
    const kinds = heroes =>
      scoreboard(heroes)
        .study()
        .habits[OFFLANE].map(({habit}) => habit.kind);
    expect(kinds()).toContain('slow_farm');
    expect(kinds(CHEN_THIRD)).not.toContain('slow_farm');
  });
});

test('the hero who took the game over late leads the story, not the one who was rich early', () => {
  const game = script().gold(6, 11, 9000);
  for (let kill = 0; kill < 12; kill++) {
    game.kill(1900 + 40 * kill, kill % 5, 5);
  }
  const {mainCause, whatLostTheGame} = game.review(CARRY);
  expect(mainCause).toContain('Sven');
  expect(whatLostTheGame).not.toContain('Puck');
});

test("a loss ends with what was in the player's own hands", () => {
  const game = script().gold(5, 11, 3000).kill(1500, CARRY).kill(2000, CARRY);
  expect(game.review(CARRY).ownPart).toMatch(
    /staying alive against Pudge at 25:00 and 33:20 \(\d+ points/,
  );
  expect(game.review(MID).ownPart).toContain('No single moment of yours');
});

test('the fight notes advise against their main threat, unless a mistake does', () => {
  const game = script();
  game.players[5].ability_upgrades_arr = [5094, 5095, 5096, 5097];
  expect(game.review(CARRY).fightNotes).toContain('main threat was Sven');
  expect(game.kill(1500, CARRY, 5).review(CARRY).fightNotes).not.toContain(
    'Sven',
  );
});

test('no enemy with a poor game is called their main threat', () => {
  const game = script();
  ENEMY.forEach(enemy => game.kill(600 + 120 * enemy, enemy));
  expect(game.review(CARRY).fightNotes).not.toContain('main threat');
});

test('the story of a game with few kills names the hero who took most of them', () => {
  const game = script().fight(1500, [MID, SOFT, HARD]);
  for (let kill = 0; kill < 7; kill++) {
    game.kill(1700 + 90 * kill, SOFT, ENEMY[0]);
  }
  expect(starOf(game.study().match, 'dire').players).toEqual([ENEMY[0]]);
  expect(game.review(CARRY).whatLostTheGame).toContain('Sven had');
});
