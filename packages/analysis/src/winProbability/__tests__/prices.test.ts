import {describe, expect, it} from 'vitest';
import {chanceOfDeath, chanceOfGold, winProbabilityOf} from '..';
import {changed, deathOf, enriched, gameOf, LENGTH_SEC} from './games';

const LATE = 2410;
const chanceIn = ({match, timeline}) => winProbabilityOf(match, timeline);
const readAt = (timeSec, events) => chanceIn(gameOf(events)).at(timeSec);

/** What Radiant loses by the 30-second rule. */
function cost(timeSec, events) {
  const {before, after} = chanceIn(gameOf(events)).across(
    timeSec - 1,
    timeSec + 30,
  );
  return before - after;
}

describe('a death', () => {
  it('counts from its own second, also before the horn', () => {
    const deaths = [deathOf(-40, 0)];
    expect(readAt(-41, {deaths})).toBeCloseTo(0.5, 10);
    expect(readAt(-40, {deaths})).toBeLessThan(0.48);
  });

  it('costs about as much at the horn as two minutes later', () => {
    const [horn, later] = [5, 125].map(timeSec =>
      cost(timeSec, {deaths: [deathOf(timeSec, 2)]}),
    );
    expect(horn / later).toBeLessThan(1.2);
  });

  it('is still priced when the hero has respawned', () => {
    expect(cost(125, {deaths: [deathOf(125, 2)]})).toBeGreaterThan(0.02);
  });

  it('costs more for a rich core than for a support', () => {
    expect(cost(LATE, {deaths: [deathOf(LATE, 0)]})).toBeGreaterThan(
      1.5 * cost(LATE, {deaths: [deathOf(LATE, 4)]}),
    );
  });

  it('weighs less as the respawn nears', () => {
    const deaths = [deathOf(2400, 0)];
    expect(readAt(2459, {deaths})).toBeGreaterThan(
      readAt(2400, {deaths}) + 0.03,
    );
  });

  it('costs less where it may have been a revival', () => {
    const [real, aegis, reincarnation] = [null, 'aegis', 'reincarnation'].map(
      revival => cost(LATE, {deaths: [deathOf(LATE, 0, revival)]}),
    );
    expect(aegis).toBeLessThan(real);
    expect(reincarnation).toBeLessThan(aegis / 2);
    expect(reincarnation).toBeGreaterThan(0);
  });

  it('costs more while buyback is on cooldown', () => {
    const deaths = [deathOf(LATE, 0)];
    expect(
      cost(LATE, {deaths, buybacks: [{timeSec: LATE - 200, player: 0}]}),
    ).toBeGreaterThan(cost(LATE, {deaths}));
  });
});

it('returns a hero for a buyback, at a price', () => {
  const deaths = [deathOf(LATE, 0)];
  const buybacks = [{timeSec: LATE + 5, player: 0}];
  expect(readAt(LATE + 5, {deaths, buybacks})).toBeGreaterThan(
    readAt(LATE + 5, {deaths}),
  );
  expect(readAt(LATE + 130, {deaths, buybacks})).toBeLessThan(
    readAt(LATE + 130, {deaths}) - 0.02,
  );
});

it.each([
  [
    'an outer tower',
    {buildings: [{timeSec: LATE, owner: 'radiant', kind: 'tower', tier: 1}]},
  ],
  [
    'barracks',
    {
      buildings: [
        {timeSec: LATE, owner: 'radiant', kind: 'meleeBarracks', tier: null},
      ],
    },
  ],
  ['Roshan', {roshanKills: [{timeSec: LATE, side: 'dire'}]}],
  ['the Aegis', {aegises: [{timeSec: LATE, player: 5}]}],
  ['a Tormentor', {tormentorKills: [{timeSec: LATE, side: 'dire'}]}],
])('charges for losing %s', (_, events) => {
  expect(cost(LATE, events)).toBeGreaterThan(0.005);
});

it('does not read the result from a fallen Ancient', () => {
  expect(
    cost(LATE, {
      buildings: [
        {timeSec: LATE, owner: 'radiant', kind: 'ancient', tier: null},
      ],
    }),
  ).toBeCloseTo(0, 10);
});

it('treats unknown heroes and items as neutral', () => {
  const heroIds = [9001, 9002, 9003, 9004, 9005, 0, 0, 0, 0, 0];
  expect(
    readAt(LATE, {
      heroIds,
      purchases: [{timeSec: 60, player: 0, item: 'not_an_item'}],
    }),
  ).toBeCloseTo(0.5, 10);
});

it('has no saw-tooth while a lead grows steadily', () => {
  const chance = chanceIn(
    gameOf({rates: [1.6, 1.3, 1.1, 0.7, 0.6, 1.4, 1.2, 1, 0.7, 0.6]}),
  );
  for (let timeSec = 300; timeSec <= LENGTH_SEC; timeSec++) {
    expect(Math.abs(chance.at(timeSec) - chance.at(timeSec - 1))).toBeLessThan(
      0.015,
    );
  }
});

it('reads a Turbo game as a normal one at a faster pace and with more gold', () => {
  const normal = enriched(gameOf(), 'gold', 0, 0, 3000);
  const richer = totals => totals.map(total => total * 1.35);
  const turbo = changed(gameOf({queue: 'turbo'}), {
    sampleTimes: normal.timeline.sampleTimes.map(timeSec => timeSec / 1.6),
    players: normal.timeline.players.map(player => ({
      ...player,
      gold: richer(player.gold),
      xp: richer(player.xp),
    })),
  });
  expect(chanceIn(normal).at(1200)).toBeGreaterThan(0.55);
  expect(chanceIn(turbo).at(750)).toBeCloseTo(chanceIn(normal).at(1200), 6);
});

describe('in an even game', () => {
  const expectNear = (estimate, price) =>
    expect(Math.abs(estimate / price - 1)).toBeLessThan(0.15);

  it('prices gold lower later and in Turbo, and none at nothing', () => {
    expect(chanceOfGold(0, 600, 'ranked')).toBe(0);
    expect(chanceOfGold(1000, 2400, 'ranked')).toBeGreaterThan(0);
    expect(chanceOfGold(1000, 2400, 'ranked')).toBeLessThan(
      chanceOfGold(1000, 600, 'ranked'),
    );
    expect(chanceOfGold(1000, 600, 'turbo')).toBeLessThan(
      chanceOfGold(1000, 600, 'ranked'),
    );
  });

  it('prices gold as the model does once it is spent', () => {
    const game = enriched(
      gameOf({
        purchases: [{timeSec: 0, player: 0, item: 'recipe_travel_boots'}],
      }),
      'gold',
      0,
      0,
      2000,
    );
    expectNear(
      chanceOfGold(2000, 1200, 'ranked'),
      chanceIn(game).at(1200) - 0.5,
    );
  });

  it('prices a death as the model does', () => {
    expectNear(
      chanceOfDeath(LATE, 'ranked'),
      cost(LATE, {deaths: [deathOf(LATE, 2)]}),
    );
    for (const timeSec of [-60, 0, 300, 1200, 7200]) {
      expect(chanceOfDeath(timeSec, 'turbo')).toBeGreaterThan(0.02);
      expect(chanceOfDeath(timeSec, 'ranked')).toBeLessThan(0.2);
    }
  });
});
