import {at, HEROES, roundTo} from '@gma/analysis';
import {
  earlyGameWeight,
  knotPosition,
  lateGameWeight,
  LEAD_NAMES,
  patchAt,
  midGameWeight,
  surplusGold,
  signOf,
  GameState,
  SHOP_ITEMS,
  type Bounties,
  type Coefficients,
  type HeroTerms,
} from '@gma/analysis/fitting';
import {KNOTS, namedCurves, RowBuilder, smoothPenalty} from './curves';
import type {Game} from './games';
import type {Problem, Row} from './regression';

// The penalties were chosen by cross-validation.
const CURVE_RIDGE = 2.5;
const CURVE_STIFFNESS = 100;
const HERO_RIDGES: HeroTerms = {
  strength: 750,
  scaling: 750,
  peak: 160,
  gold: 210,
  rich: 100,
  xp: 260,
};
const PATCH_PEAK_RIDGE = 420;
/** The patches with enough games for terms of their own. */
const FITTED_PATCHES = ['7.37', '7.38', '7.39', '7.40', '7.41'];
const LASTING_ITEM_RIDGE = 3000;
const EARLY_ITEM_RIDGE = 850;
const SUPPLY_RIDGE = 4200;
/** Cheaper items are parts, and say nothing late in a game. */
const LASTING_ITEM_COST = 1400;
/** Gold and XP weigh at least this, and no hero's own term may take more away: so more is never worse. */
const LEAST_WEALTH_WEIGHT = 0.15;
const DECIMALS = 4;

const ridges = new Array<number>(LEAD_NAMES.length * KNOTS).fill(CURVE_RIDGE);
const newColumn = (ridge: number): number => ridges.push(ridge) - 1;

const HERO_COLUMNS = new Map(
  HEROES.map(({id}) => [
    id,
    {
      strength: newColumn(HERO_RIDGES.strength),
      scaling: newColumn(HERO_RIDGES.scaling),
      peak: newColumn(HERO_RIDGES.peak),
      gold: newColumn(HERO_RIDGES.gold),
      rich: newColumn(HERO_RIDGES.rich),
      xp: newColumn(HERO_RIDGES.xp),
    },
  ]),
);

const PATCH_COLUMNS = new Map(
  FITTED_PATCHES.map(patch => [
    patch,
    new Map(HEROES.map(({id}) => [id, newColumn(PATCH_PEAK_RIDGE)])),
  ]),
);

const ITEM_COLUMNS = SHOP_ITEMS.filter(
  ({key, cost, isConsumable}) =>
    (cost > 0 || isConsumable) && !key.startsWith('recipe_'),
).map(shopItem => ({
  shopItem,
  early: newColumn(shopItem.isConsumable ? SUPPLY_RIDGE : EARLY_ITEM_RIDGE),
  lasting:
    shopItem.cost >= LASTING_ITEM_COST ? newColumn(LASTING_ITEM_RIDGE) : null,
}));

export function problemOf(rows: Row[]): Problem {
  return {
    rows,
    penalty: smoothPenalty(ridges, LEAD_NAMES.length, CURVE_STIFFNESS),
    floors: LEAD_NAMES.flatMap(name =>
      new Array<number>(KNOTS).fill(
        name === 'gold' || name === 'xp' ? LEAST_WEALTH_WEIGHT : 0,
      ),
    ),
  };
}

/** One row for each of the given seconds, which must rise. */
export function rowsOf(
  {match, timeline, outcome}: Game,
  times: number[],
  bounties: Bounties,
): Row[] {
  const state = new GameState(timeline, match.queue, bounties);
  const bought = new Float64Array(SHOP_ITEMS.length);
  const patchColumns = PATCH_COLUMNS.get(
    patchAt(new Date(match.startedAt * 1000)).name,
  );
  let counted = -1;
  return times.map(timeSec => {
    state.moveTo(timeSec, timeSec);
    const {minute, sample, leads, gold, xp, purchases} = state;
    while (counted < sample) {
      const {items, signs} = at(purchases, ++counted);
      items.forEach(({index}, entry) => {
        bought[index] = at(bought, index) + at(signs, entry);
      });
    }
    const row = new RowBuilder();
    leads.forEach((lead, curve) =>
      row.addToCurve(curve, knotPosition(minute), lead),
    );
    match.players.forEach(({heroId}, player) => {
      const columns = HERO_COLUMNS.get(heroId);
      const sign = signOf(player);
      const patchColumn = patchColumns?.get(heroId);
      if (patchColumn !== undefined) {
        row.add(patchColumn, sign * midGameWeight(minute));
      }
      if (columns) {
        row.add(columns.strength, sign);
        row.add(columns.scaling, sign * lateGameWeight(minute));
        row.add(columns.peak, sign * midGameWeight(minute));
        row.add(columns.gold, sign * (at(gold, player) - 1));
        row.add(columns.rich, sign * surplusGold(at(gold, player)));
        row.add(columns.xp, sign * (at(xp, player) - 1));
      }
    });
    for (const {shopItem, early, lasting} of ITEM_COLUMNS) {
      const count = bought[shopItem.index] ?? 0;
      row.add(early, count * earlyGameWeight(minute));
      if (lasting !== null) {
        row.add(lasting, count);
      }
    }
    return row.build(outcome);
  });
}

function bounded(weight: number): number {
  return Math.max(-LEAST_WEALTH_WEIGHT, weight);
}

export function coefficientsOf(
  weights: number[],
  bounties: Bounties,
): Coefficients {
  const read = (column: number | null): number =>
    column === null ? 0 : roundTo(at(weights, column), DECIMALS);
  return {
    bounties,
    weights: namedCurves(LEAD_NAMES, weights, DECIMALS),
    heroes: Object.fromEntries(
      [...HERO_COLUMNS].map(
        ([id, {strength, scaling, peak, gold, rich, xp}]) => [
          id,
          {
            strength: read(strength),
            scaling: read(scaling),
            peak: read(peak),
            gold: bounded(read(gold)),
            rich: roundTo(
              bounded(read(gold) + read(rich)) - bounded(read(gold)),
              DECIMALS,
            ),
            xp: bounded(read(xp)),
          },
        ],
      ),
    ),
    patchPeaks: Object.fromEntries(
      [...PATCH_COLUMNS].map(([patch, columns]) => [
        patch,
        Object.fromEntries(
          [...columns].map(([id, column]) => [id, read(column)]),
        ),
      ]),
    ),
    items: Object.fromEntries(
      ITEM_COLUMNS.filter(({early}) => read(early) !== 0).map(
        ({shopItem, early, lasting}) => [
          shopItem.key,
          {lasting: read(lasting), early: read(early)},
        ],
      ),
    ),
  };
}
