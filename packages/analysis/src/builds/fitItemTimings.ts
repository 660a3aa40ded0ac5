import {at, roundTo} from '../numbers';
import type {Lobby} from '../peers/benchmarks';
import type {PeerContext} from '../peers/context';
import {fitNorm} from '../peers/fitNorm';
import {blended} from '../peers/shrinkage';
import {
  buildKey,
  paceContext,
  paceOf,
  storedBuildOf,
  usualItemOf,
  type ItemTimings,
  type StoredBuild,
} from './itemTimings';
import {bigPurchasesOf, purchaseLogOf, type BigPurchase} from './purchases';

interface Buyer {
  context: PeerContext;
  patch: string | null;
  bought: BigPurchase[];
}

/** Builds change with the patch, so each hero and position remembers only this many games. */
const MOST_GAMES = 200;
const LEAST_SHARE = 0.03;
const LEAST_SHIFT = {share: 0.15, errors: 2.5};
/** Only a build's newest patches keep their own shares, so that the table stays small. */
const SHIFT_PATCHES = 3;
/** Later items are seen only in games long enough for them, which hides a slow pace. */
const PACE_ITEMS = 2;
/** Further than this from its usual place in the build, an item's time says more about order than farm. */
export const REORDER_GOLD = 1500;

export function fitItemTimings(
  lobbies: readonly Lobby[],
  prior?: ItemTimings,
): ItemTimings {
  const since =
    prior?.since ??
    lobbies.reduce(
      (oldest, {match}) => Math.min(oldest, match.startedAt),
      Infinity,
    );
  const buyers = lobbies
    .filter(({match}) => match.startedAt >= since)
    .sort((a, b) => b.match.startedAt - a.match.startedAt)
    .flatMap(({match, contexts}) =>
      contexts.flatMap((context, player) =>
        purchaseLogOf(match, player).length > 0
          ? {context, patch: match.patch, bought: bigPurchasesOf(match, player)}
          : [],
      ),
    );
  const known = prior ?? {builds: buildsOf(buyers, () => 1, {})};
  const pace = fitNorm(
    buyers.flatMap(({context, bought}) =>
      bought.slice(0, PACE_ITEMS).flatMap(({item, boughtSec, spentBefore}) => {
        const usual = usualItemOf(storedBuildOf(known, context), item);
        return usual && Math.abs(spentBefore - usual.spentBefore) < REORDER_GOLD
          ? {context: paceContext(context), value: boughtSec / usual.baseSec}
          : [];
      }),
    ),
    'amount',
    prior?.pace,
  );
  const builds = buildsOf(
    buyers,
    context => paceOf(pace, context)?.factor ?? 1,
    prior?.builds ?? {},
  );
  return {since, pace, builds};
}

function buildsOf(
  newestFirst: Buyer[],
  factorOf: (context: PeerContext) => number,
  stored: ItemTimings['builds'],
): ItemTimings['builds'] {
  const groups = new Map<string, Buyer[]>();
  for (const buyer of newestFirst) {
    const key = buildKey(buyer.context.heroId, buyer.context.position);
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    if (!buyer.context.turbo) {
      group.push(buyer);
    }
  }
  const builds = {...stored};
  for (const [key, group] of groups) {
    if (group.length > 0) {
      const build = buildOf(group.slice(0, MOST_GAMES), factorOf, stored[key]);
      const shifts = stored[key] ? stored[key].shifts : shiftsOf(group, build);
      builds[key] = shifts ? {...build, shifts} : build;
    }
  }
  return builds;
}

function buildOf(
  group: Buyer[],
  factorOf: (context: PeerContext) => number,
  stored: StoredBuild | undefined,
): StoredBuild {
  const storedGames = stored?.games ?? 0;
  const games = Math.min(MOST_GAMES, storedGames + group.length);
  const kept = storedGames && (games - group.length) / storedGames;
  const purchases = group.flatMap(({context, bought}) =>
    bought.map(own => ({...own, baseSec: own.boughtSec / factorOf(context)})),
  );
  const items: StoredBuild['items'] = {};
  for (const key of new Set([
    ...Object.keys(stored?.items ?? {}),
    ...purchases.map(own => own.item),
  ])) {
    const fresh = purchases.filter(own => own.item === key);
    const before = usualItemOf(stored, key);
    const remembered = (before?.buyers ?? 0) * kept;
    const merged = (field: 'baseSec' | 'spentBefore'): number =>
      Math.round(
        blended(
          middleOf(fresh.map(own => own[field])),
          fresh.length,
          before?.[field] ?? 0,
          remembered,
        ),
      );
    const buyers = remembered + fresh.length;
    // A new item starts below the bar, so one that was just bought stays while its table is being refreshed.
    if (buyers >= LEAST_SHARE * games || (stored && fresh.length > 0)) {
      items[key] = [
        roundTo(buyers, 1),
        merged('baseSec'),
        merged('spentBefore'),
      ];
    }
  }
  return {games, items};
}

/** Undefined where every patch agrees with the build. */
function shiftsOf(group: Buyer[], build: StoredBuild): StoredBuild['shifts'] {
  const shifts: NonNullable<StoredBuild['shifts']> = {};
  const patches = [...new Set(group.flatMap(({patch}) => patch ?? []))];
  for (const patch of patches.slice(0, SHIFT_PATCHES)) {
    const games = group.filter(buyer => buyer.patch === patch);
    const bought = games.flatMap(buyer => buyer.bought.map(({item}) => item));
    for (const key of new Set([...Object.keys(build.items), ...bought])) {
      const usual = usualItemOf(build, key);
      const buyers = bought.filter(item => item === key).length;
      if (hasShifted(buyers, games.length, usual?.buyers ?? 0, build.games)) {
        (shifts[patch] ??= {})[key] = roundTo(buyers / games.length, 2);
      }
    }
  }
  return Object.keys(shifts).length > 0 ? shifts : undefined;
}

/** Whether two shares differ by enough to matter, and by more than chance would make them. */
export function hasShifted(
  count: number,
  games: number,
  otherCount: number,
  otherGames: number,
): boolean {
  const gap = Math.abs(count / games - otherCount / otherGames);
  const share = (count + otherCount) / (games + otherGames);
  const error = Math.sqrt(share * (1 - share) * (1 / games + 1 / otherGames));
  return gap >= LEAST_SHIFT.share && gap >= LEAST_SHIFT.errors * error;
}

export function middleOf(values: number[]): number {
  return values.length === 0
    ? 0
    : at(Float64Array.from(values).sort(), values.length >> 1);
}
