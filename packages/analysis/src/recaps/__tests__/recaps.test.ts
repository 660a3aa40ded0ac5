import {describe, expect, test} from 'vitest';
import {CARRY, HARD, MID, script} from '../../review/__tests__/script';
import {
  at,
  DEATH_SEC,
  dying,
  FAR,
  HERE,
  killedBy,
  LICH,
  PUCK,
  PUDGE,
  recapOf,
  reviewWith,
  SVEN,
  TIDE,
} from './feed';

const BKB = 'Black King Bar';
const during = (from, to, changes) => left =>
  left <= from && left >= to ? changes : {};
const holding = (items, more = _left => ({})) =>
  dying(left => ({items, ...more(left)}));
const against = heroId =>
  killedBy(0, {heroes: [8, 25, 5, 86, 26, heroId, 13, 29, 14, 31]});
const [AXE, PHANTOM_ASSASSIN, SILENCER, DOOM, SLARK] = [2, 44, 75, 69, 93];

function withoutReplay(game) {
  for (const player of game.players) {
    for (const key of [
      'times',
      'gold_t',
      'xp_t',
      'lh_t',
      'dn_t',
      'kills_log',
      'purchase_log',
    ]) {
      delete player[key];
    }
  }
  delete game.payload.teamfights;
  delete game.payload.objectives;
  return game;
}
const facing = (heroId, items, more = _left => ({})) =>
  recapOf(
    holding(items, left => ({
      minimap: {allies: [], enemies: at(HERE, heroId)},
      ...more(left),
    })),
    withoutReplay(against(heroId)),
  );

describe('a save counts as unused', () => {
  test('when it was ready, and the player was free to press it', () => {
    const recap = recapOf(dying(during(1, 1, {states: ['stunned']})));
    expect(recap).toMatchObject({
      timeSec: DEATH_SEC,
      unused: [BKB],
      where: 'in their jungle',
      text: 'From full health in 6 s, free to act for 4, with Black King Bar ready.',
    });
    expect(recap.seconds.map(({health}) => health)).toEqual([
      100, 100, 100, 100, 100, 83, 67, 50, 33, 17,
    ]);
    expect(recap.seconds[9].state).toBe('stunned');
  });

  test.each([
    [
      'an item under a silence',
      dying(during(6, 1, {states: ['silenced']})),
      [BKB],
    ],
    [
      'a spell',
      dying(() => ({items: {}, spells: {juggernaut_blade_fury: 0}})),
      ['Blade Fury'],
    ],
    [
      'one that came back in time',
      dying(left => ({items: {black_king_bar: Math.max(0, left - 4)}})),
      [BKB],
    ],
  ])('%s', (_, posts, unused) => {
    expect(recapOf(posts).unused).toEqual(unused);
  });

  test.each([
    [
      'on cooldown',
      holding({black_king_bar: 30}),
      'with Black King Bar on cooldown',
    ],
    [
      'short of mana',
      dying(() => ({mana: 2})),
      'without the mana for Black King Bar',
    ],
    [
      'pressed',
      dying(during(2, -5, {items: {black_king_bar: 90}})),
      'after using Black King Bar',
    ],
    [
      'pressed after the last living post',
      dying(during(0, -5, {items: {black_king_bar: 90}})),
      'after using',
    ],
    [
      'stunned throughout',
      dying(during(6, 1, {states: ['stunned']})),
      'the mistake was being there',
    ],
    [
      'hexed but for a second',
      dying(during(4, 1, {states: ['hexed']})),
      'Held from full health',
    ],
    ['muted', dying(during(6, 1, {states: ['muted']})), 'free to act for 5.'],
    [
      'already immune',
      dying(during(6, 1, {states: ['immune']})),
      'free to act for 5.',
    ],
    [
      'a spell under a silence',
      dying(() => ({
        items: {},
        spells: {juggernaut_blade_fury: 0},
        states: ['silenced'],
      })),
      'silenced but free to use items',
    ],
    [
      'a Blink Dagger, which damage disables',
      holding({blink: 0}),
      'free to act for 5.',
    ],
    [
      'dead at once',
      dying(left => ({health: left > 0 ? 100 : 0})),
      'in 1 s, with no time to press anything',
    ],
    [
      'worn down by creeps, then held',
      dying(left => ({
        health: left > 3 ? Math.min(100, 70 + left) : Math.max(0, 20 * left),
        states: left <= 3 ? ['stunned'] : [],
      })),
      'Held from 74% health and dead in 4 s',
    ],
  ])('but not when %s', (_, posts, text) => {
    expect(recapOf(posts)).toMatchObject({
      unused: [],
      text: expect.stringContaining(text),
    });
  });

  test('nor from the backpack', () => {
    const posts = dying().map(post => ({
      ...post,
      items: {slot6: post.items.slot0},
    }));
    expect(recapOf(posts).unused).toEqual([]);
  });

  test.each([
    ['black_king_bar', LICH, PHANTOM_ASSASSIN],
    ['black_king_bar', TIDE, AXE],
    ['ghost', PHANTOM_ASSASSIN, LICH],
    ['force_staff', SVEN, SLARK],
  ])('only against what it stops: %s', (item, helps, fails) => {
    expect(facing(helps, {[item]: 0}).unused).toHaveLength(1);
    expect(facing(fails, {[item]: 0}).unused).toEqual([]);
  });

  test('a dispel only under a silence that it removes', () => {
    const silenced = () => ({states: ['silenced']});
    expect(facing(SILENCER, {manta: 0}, silenced).unused).toEqual([
      'Manta Style',
    ]);
    expect(facing(SILENCER, {manta: 0}).unused).toEqual([]);
    expect(facing(DOOM, {manta: 0}, silenced).unused).toEqual([]);
  });

  test('a taunt, which the feed hides, is allowed for', () => {
    expect(
      facing(AXE, {glimmer_cape: 0}, during(1, 1, {states: ['stunned']})),
    ).toMatchObject({
      unused: [],
      text: expect.stringContaining("does not show Berserker's Call"),
    });
  });
});

describe('the minimap', () => {
  const map = (enemiesAt, ally = FAR) =>
    dying(left => ({
      minimap: {allies: at(ally, 25), enemies: enemiesAt(left)},
    }));
  const ganked = left => [
    ...at(FAR, SVEN, PUCK),
    ...(left >= 29 ? at(FAR, TIDE, PUDGE, LICH) : []),
    ...(left <= 6 ? at(HERE, TIDE, PUDGE, LICH) : []),
  ];

  test('tells who was missing, and how far help was', () => {
    expect(recapOf(map(ganked)).text).toMatch(
      /Three enemies had been out of sight for 20 s, and your nearest ally was 10,000 units away\.$/,
    );
  });

  test('is silent when all were in sight and an ally was near', () => {
    const all = () => at(HERE, SVEN, PUCK, TIDE, PUDGE, LICH);
    expect(recapOf(map(all, HERE)).text).not.toMatch(/sight|ally/);
  });

  test('does not call the dead missing', () => {
    const fallen = left => [
      ...at(HERE, SVEN, PUCK, LICH),
      ...(left >= 29 ? at({...FAR, isDead: true}, TIDE, PUDGE) : []),
    ];
    expect(recapOf(map(fallen)).text).not.toContain('sight');
    const game = killedBy(4).kill(1470, 7).kill(1470, 8);
    expect(recapOf(map(ganked), game).text).not.toContain('sight');
  });

  test('counts no absence during a gap', () => {
    const posts = map(ganked).filter(
      ({map: {clock_time}}) => clock_time < 1470 || clock_time > 1486,
    );
    expect(recapOf(posts).text).not.toContain('sight');
  });
});

test('the scroll is judged while alive, since a death brings a free one', () => {
  expect(recapOf(dying(left => ({hasScroll: left <= 0}))).text).toContain(
    'no teleport scroll',
  );
  expect(recapOf(dying()).text).not.toContain('scroll');
});

test('buyback is judged only late in the game', () => {
  const game = script().kill(2000, CARRY);
  expect(recapOf(dying(undefined, 2000), game).text).toContain(
    '700 gold short of buyback',
  );
  expect(
    recapOf(
      dying(() => ({gold: 1200}), 2000),
      game,
    ).text,
  ).not.toContain('buyback');
  expect(recapOf(dying()).text).not.toContain('buyback');
});

describe('the recording', () => {
  test('claims nothing across a gap', () => {
    const late = reviewWith(dying(left => (left < 12 && left > 4 ? null : {})));
    expect(late.recaps).toMatchObject([
      {unused: [], text: 'The recording has a gap just before this death.'},
    ]);
    const over = reviewWith(dying(left => (left < 3 && left > -3 ? null : {})));
    expect(over).toMatchObject({
      recaps: [],
      recapNote: 'The recording missed 1 of your 1 death.',
    });
  });

  test('takes a revival for no death, and starts again after it', () => {
    expect(reviewWith(dying(() => ({deaths: 0}))).recaps).toEqual([]);
    const revived = dying(left =>
      left <= 14 && left >= 10 ? {health: 0} : {},
    );
    expect(reviewWith(revived).recaps).toMatchObject([{timeSec: DEATH_SEC}]);
  });

  test('counts no time in a pause', () => {
    const posts = dying(during(4, 1, {states: ['stunned']}));
    const index = posts.findIndex(({map}) => map.clock_time === DEATH_SEC - 5);
    const paused = {...posts[index], map: {...posts[index].map, paused: true}};
    expect(
      recapOf(posts.toSpliced(index + 1, 0, ...Array(90).fill(paused))),
    ).toEqual(recapOf(posts));
  });

  test('sees a death that an instant buyback hides, and one counted late', () => {
    const boughtBack = dying(during(0, -5, {health: 100, ...FAR}));
    expect(recapOf(boughtBack)).toMatchObject({
      timeSec: DEATH_SEC,
      place: HERE,
    });
    expect(recapOf(dying(during(0, -1, {deaths: 0}))).unused).toEqual([BKB]);
  });

  test.each([{matchId: 2}, {heroId: 25}])('of %o is not used', other => {
    expect(reviewWith(dying(() => other))).toEqual(killedBy(4).review(CARRY));
  });

  test('times the deaths of a game without a replay, and invents no win chance', () => {
    const review = reviewWith(dying(), withoutReplay(killedBy(4)));
    expect(review).toMatchObject({
      depth: 'scoreboard',
      winProbability: [],
      mistakes: [],
      recaps: [{timeSec: DEATH_SEC, unused: [BKB]}],
      map: {deaths: [HERE]},
    });
    expect(review.caveats.join()).not.toContain('no times');
  });

  test('names a place only when it repeats', () => {
    const game = killedBy(4).kill(1700, CARRY);
    const twice = place => [
      ...dying(),
      ...dying(left => ({...place, deaths: left > 0 ? 1 : 2}), 1700),
    ];
    expect(reviewWith(twice(HERE), game).recapNote).toBe(
      'You died twice in their jungle, at 25:00 and 28:20.',
    );
    expect(reviewWith(twice({x: 176, y: 124}), game).recapNote).toBeNull();
  });
});

describe('the mistake for the same death', () => {
  const game = () =>
    script()
      .own(CARRY, 1200, 'black_king_bar', 116)
      .fight(DEATH_SEC - 6, [HARD, CARRY, MID]);
  const mistakeWith = posts =>
    reviewWith(posts, game()).mistakes.find(
      ({timeSec}) => timeSec === DEATH_SEC,
    );

  test('blames an unused BKB where the recap does, at the same second', () => {
    const early = dying(undefined, DEATH_SEC - 2);
    expect(mistakeWith(early).kind).toBe('death_without_bkb');
    expect(recapOf(early, game())).toMatchObject({
      timeSec: DEATH_SEC,
      unused: [BKB],
    });
  });

  test.each([
    ['on cooldown', holding({black_king_bar: 30})],
    ['stunned', dying(during(6, 1, {states: ['stunned']}))],
  ])('does not where it was %s', (_, posts) => {
    const {kind, text} = mistakeWith(posts);
    expect(kind).not.toBe('death_without_bkb');
    expect(text).not.toMatch(/unused|did not use/);
  });
});
