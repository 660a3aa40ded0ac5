import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {heroBuildsOf, ownsOrUpgraded, usualPositionsOf} from '../../builds';
import {HEROES, ITEMS} from '../../game';
import {HABITS} from '../../habits';
import {followGame, isAnotherGame, liveAdviceOf} from '..';
import {nextItemsOf} from '../nextItems';
import {timersOf} from '../timers';
import {MOST_TIPS, TIP_GAP_SEC} from '../tips';

const [AXE, JUGGERNAUT, LION, PA] = [2, 8, 26, 44];
const NOBODY = {allies: [], enemies: [], bans: []};
const NEWCOMER = {games: [], rates: new Map()};
const heroId = fc.constantFrom(...HEROES.map(hero => hero.id));
const position = fc.constantFrom(1, 2, 3, 4, 5);
const SEED = {seed: 8};

const digest = (more = {}) => ({
  ...NOBODY,
  phase: 'in_game',
  matchId: 1,
  simulated: false,
  clockSec: 0,
  paused: false,
  result: null,
  heroId: JUGGERNAUT,
  alive: true,
  healthPercent: 100,
  deaths: 0,
  lastHits: 0,
  gold: 0,
  buybackCost: 0,
  items: ['tpscroll'],
  events: [],
  ...more,
});
const follow = (digests, focus = null) =>
  digests.reduce((game, next) => followGame(game, digest(next), focus), null);
const draftFor = (choices, player = NEWCOMER, seen = {}) =>
  liveAdviceOf(
    follow([{phase: 'draft', heroId: null, ...seen}]),
    {...NOBODY, position: null, turbo: false, ...choices},
    player,
  ).draft;

describe('draft', () => {
  test('suggests five free heroes of the position', () => {
    const heroes = fc.uniqueArray(heroId, {maxLength: 14});
    fc.assert(
      fc.property(position, heroes, (chosen, taken) => {
        const {suggestions} = draftFor({
          position: chosen,
          enemies: taken.slice(0, 5),
          allies: taken.slice(5, 9),
          bans: taken.slice(9),
        });
        expect(suggestions).toHaveLength(5);
        for (const {heroId: id} of suggestions) {
          expect(taken).not.toContain(id);
          expect(usualPositionsOf(id)[chosen]).toBeGreaterThanOrEqual(0.2);
        }
      }),
      SEED,
    );
  });

  test("weighs the player's record and the bracket's rates", () => {
    const games = won => Array(12).fill({heroId: AXE, position: 3, won});
    const good = draftFor({}, {...NEWCOMER, games: games(true)});
    expect(good.position).toBe(3);
    expect(good.suggestions[0]).toMatchObject({
      heroId: AXE,
      reasons: [{kind: 'ownRecord', wins: 12, games: 12}],
    });
    const bad = draftFor({}, {...NEWCOMER, games: games(false)});
    expect(bad.suggestions.map(each => each.heroId)).not.toContain(AXE);
    const rates = new Map([[PA, {winRate: 0.56}]]);
    expect(draftFor({position: 1}, {games: [], rates}).suggestions[0]).toEqual({
      heroId: PA,
      reasons: [{kind: 'bracketWinRate', winRate: 0.56}],
    });
  });

  test('names threats from taps and the feed, and believes the feed on sides', () => {
    const {threats} = draftFor({enemies: [PA, LION]}, NEWCOMER, {
      allies: [LION],
    });
    expect(threats.map(each => each.heroId)).toEqual([PA]);
    expect(threats[0].brings).toContain('evasion');
  });
});

describe('next items', () => {
  test('never one that is owned or upgraded', () => {
    const anyItem = fc.constantFrom(...ITEMS.map(item => item.key));
    const cases = heroId.chain(id =>
      fc.tuple(
        fc.constant(id),
        fc.subarray(heroBuildsOf(id)[0]?.items.map(item => item.key) ?? []),
        fc.array(anyItem, {maxLength: 9}),
      ),
    );
    fc.assert(
      fc.property(cases, position, ([id, built, others], chosen) => {
        const items = [...built, ...others];
        const game = {clockSec: 900, items, everHeld: items};
        for (const {key, goldLeft} of nextItemsOf(game, id, chosen, [PA])) {
          expect(ownsOrUpgraded(items, key)).toBe(false);
          expect(goldLeft).toBeGreaterThanOrEqual(0);
        }
      }),
      {...SEED, numRuns: 400},
    );
  });

  test('drops an option that the player has passed over', () => {
    const game = follow([{clockSec: 1000, items: ['bfury', 'manta']}]);
    expect(nextItemsOf(game, JUGGERNAUT, 1, []).map(({key}) => key)).toEqual([
      'butterfly',
      'ultimate_scepter',
      'blink',
    ]);
  });

  test('counts the parts held, and remembers an item that has left the slots', () => {
    const first = game => nextItemsOf(game, JUGGERNAUT, 1, [])[0];
    const cost = key => ITEMS.find(item => item.key === key).cost;
    expect(first(follow([{items: ['broadsword']}]))).toMatchObject({
      key: 'bfury',
      goldLeft: cost('bfury') - cost('broadsword'),
    });
    expect(first(follow([{items: ['bfury']}, {items: []}])).key).toBe('manta');
  });
});

describe('timers', () => {
  const timers = (clockSec, events = [], turbo = false) =>
    Object.fromEntries(
      timersOf({clockSec, events}, turbo).map(({kind, atSec, latestSec}) => [
        kind,
        latestSec ? [atSec, latestSec] : atSec,
      ]),
    );
  const event = (kind, clockSec) => ({kind, clockSec, stamp: clockSec});

  test('follow the schedule', () => {
    expect(timers(-60)).toEqual({
      bounty: 0,
      water: 120,
      lotus: 180,
      power: 360,
      wisdom: 420,
      tormentor: 900,
    });
    expect(timers(1000)).toEqual({
      bounty: 1200,
      lotus: 1080,
      power: 1080,
      wisdom: 1260,
    });
  });

  test('follow kills, and Turbo', () => {
    const events = [
      event('roshanKilled', 1200),
      event('aegisTaken', 1205),
      event('tormentorKilled', 1000),
    ];
    expect(timers(1300, events)).toMatchObject({
      roshan: [1620, 1860],
      aegis: 1505,
      tormentor: 1600,
    });
    expect(timers(1300, events, true).aegis).toBe(1445);
    expect(timers(1900, events)).not.toHaveProperty('roshan');
  });

  test('bring Roshan back sooner in Turbo, and call that approximate', () => {
    const game = {clockSec: 610, events: [event('roshanKilled', 600)]};
    const roshan = turbo =>
      timersOf(game, turbo).find(({kind}) => kind === 'roshan');
    expect(roshan(true)).toMatchObject({
      atSec: 840,
      latestSec: 930,
      approximate: true,
    });
    expect(roshan(false).approximate).toBeUndefined();
  });

  test('count an event once, though a pause shifts its repeats', () => {
    const kill = {kind: 'roshanKilled', stamp: 1300, clockSec: 1200};
    const game = follow([
      {events: [kill]},
      {paused: true, events: [{...kill, clockSec: 1180}]},
      {},
    ]);
    expect(game.events).toEqual([kill]);
  });
});

describe('tips', () => {
  const roughGame = Array.from({length: 720}, (_, step) => ({
    clockSec: step * 5 - 90,
    deaths: Math.floor(step / 50),
    alive: step < 50 || step % 50 > 5,
    healthPercent: 100 - (step % 70),
    gold: (step % 100) * 30,
    buybackCost: 1200,
    items: step > 300 ? ['black_king_bar'] : [],
  }));

  test.each(HABITS.map(habit => habit.kind))(
    'are few, apart and on the focus: %s',
    kind => {
      const {tips} = follow(roughGame, kind);
      expect(tips.length).toBeLessThanOrEqual(MOST_TIPS);
      expect(tips.filter(tip => tip.onFocus).length).toBeGreaterThan(1);
      expect(new Set(tips.map(tip => tip.id)).size).toBe(tips.length);
      tips.slice(1).forEach((tip, index) => {
        const gapSec = tip.clockSec - tips[index].clockSec;
        expect(gapSec).toBeGreaterThanOrEqual(TIP_GAP_SEC);
      });
    },
  );
});

test('tells one game from the next, also without match IDs', () => {
  const game = follow([{matchId: null, clockSec: 900}]);
  const next = more => isAnotherGame(game, digest({matchId: null, ...more}));
  expect(next({clockSec: 901})).toBe(false);
  expect(next({phase: 'ended', clockSec: 901})).toBe(false);
  expect(next({phase: 'draft'})).toBe(true);
  expect(next({clockSec: 0})).toBe(true);
  expect(next({matchId: 5, clockSec: 901})).toBe(true);
});
