import {
  heroBuildsOf,
  itemByKey,
  ownsOrUpgraded,
  sumBy,
  type HeroBuild,
  type Item,
} from '@gma/analysis';
import {byPosition, type Game, type Player} from './game';

export interface Shopping {
  purchases: {timeSec: number; item: Item}[];
  /** What is left at the end, once parts have gone into their upgrades. */
  held: Item[];
}

/** The fitted timings are those of Immortals. */
const SLOWER_THAN_IMMORTALS = 1.08;
const DELAY_PER_DEATH_SEC = 20;
const STARTING_GOLD = 600;

/** The fitted shares count games that ended before the item was due. */
const LONG_GAME_BOOST = 1.4;
export const SHARD = 'aghanims_shard';
const BOOTS = [
  'power_treads',
  'power_treads',
  'phase_boots',
  'arcane_boots',
  'tranquil_boots',
];

const BUILDS = new Map<number, HeroBuild[]>();

/** Buys from the hero's real build, later for poor form and for each death, and never before the gold is there. */
export function shoppingOf(game: Game, player: Player): Shopping {
  const {dice, pace, durationSec} = game;
  const slowness =
    SLOWER_THAN_IMMORTALS /
    Math.sqrt((player.laneForm + player.form) / 2) /
    pace ** 0.75;
  const purchases: Shopping['purchases'] = [];
  let held: Item[] = [];
  for (const {key, usualSec, share} of usualItemsOf(player)) {
    const item = itemByKey(key);
    if (!item || !dice.chance(share * LONG_GAME_BOOST)) {
      continue;
    }
    const kept = held.filter(part => !ownsOrUpgraded([key], part.key));
    if (isFootwear(item) && kept.some(isFootwear)) {
      continue;
    }
    const worth = item.cost + sumBy(kept, ({cost}) => cost);
    const affordableMinute = player.samples.findIndex(
      ({gold}) => gold + STARTING_GOLD >= worth,
    );
    const deaths = player.deaths.filter(death => death.timeSec < usualSec);
    const timeSec = Math.round(
      Math.max(
        usualSec * dice.around(slowness, 0.1) +
          deaths.length * DELAY_PER_DEATH_SEC,
        affordableMinute * 60 + dice.between(0, 30),
        (purchases.at(-1)?.timeSec ?? 0) + dice.between(20, 90),
      ),
    );
    if (affordableMinute === -1 || timeSec > durationSec) {
      break;
    }
    purchases.push({timeSec, item});
    held = [...kept, item];
  }
  return {purchases, held};
}

/** The fitted build has the big items only, so the small ones that nearly everybody buys are added. */
function usualItemsOf(player: Player): HeroBuild['items'] {
  const {hero, position} = player;
  const builds = BUILDS.get(hero.id) ?? heroBuildsOf(hero.id);
  BUILDS.set(hero.id, builds);
  const big = builds.find(build => build.position === position)?.items ?? [];
  const small = [
    {key: 'magic_wand', usualSec: 200, share: 0.6},
    {key: byPosition(BOOTS, player), usualSec: 400, share: 1},
    {key: SHARD, usualSec: 1700, share: 0.4},
  ].filter(({key}) => !big.some(item => item.key === key));
  return [...small, ...big].sort((a, b) => a.usualSec - b.usualSec);
}

function isFootwear(item: Item): boolean {
  return ownsOrUpgraded([item.key], 'boots');
}
