import {HERO_UNIT_PREFIX} from '../game/heroes';
import {ATTACKS} from './damage';
import type {PlayerPayload} from './payload';
import {
  eachCount,
  eachEntry,
  eachPlace,
  GRID_SIZE,
  readCounts,
} from './readCounts';
import type {ByTarget, LanePlace, NonHeroKiller, PlayerTimeline} from './types';
import type {FindPlayer} from './unitNames';

type Totals = Pick<
  PlayerTimeline,
  | 'spellsCast'
  | 'itemUses'
  | 'spellTargets'
  | 'damageDealt'
  | 'nonHeroKillers'
  | 'lanePlaces'
>;

/** The side of one square of `lanePlaces`, in grid units: about a hero's sight at night. */
export const LANE_SQUARE = 8;
const SQUARES_ACROSS = GRID_SIZE / LANE_SQUARE;
/** Less than this is only walking through. */
const LEAST_LANE_PERCENT = 2;
/** The first that a unit's name contains. */
const KILLER_NAMES: [string, NonHeroKiller][] = [
  ['tower', 'tower'],
  ['neutral', 'neutral'],
  ['creep', 'creep'],
  ['siege', 'creep'],
  ['roshan', 'roshan'],
  ['miniboss', 'tormentor'],
  ['fountain', 'fountain'],
];

/** What the replay adds up for one player without saying when. */
export function readTotals(
  player: PlayerPayload,
  own: number,
  findPlayer: FindPlayer,
): Totals {
  return {
    spellsCast: readCounts(player.ability_uses),
    itemUses: readCounts(player.item_uses),
    spellTargets: readByTarget(player.ability_targets, findPlayer, null),
    damageDealt: readByTarget(player.damage_targets, findPlayer, own),
    nonHeroKillers: readNonHeroKillers(player),
    lanePlaces: readLanePlaces(player),
  };
}

function readByTarget(
  map: unknown,
  findPlayer: FindPlayer,
  leftOut: number | null,
): ByTarget {
  const read: ByTarget = {};
  eachEntry(map, (source, targets) => {
    let amounts: number[] | undefined;
    eachCount(targets, (unit, amount) => {
      const target = findPlayer(unit);
      if (target !== null && target !== leftOut) {
        amounts ??= [0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
        amounts[target] = amount;
      }
    });
    if (amounts) {
      read[source === 'null' ? ATTACKS : source] = amounts;
    }
  });
  return read;
}

function readNonHeroKillers(player: PlayerPayload): Totals['nonHeroKillers'] {
  const killers: Totals['nonHeroKillers'] = {};
  eachCount(player.killed_by, (unit, count) => {
    if (!unit.startsWith(HERO_UNIT_PREFIX)) {
      const kind =
        KILLER_NAMES.find(([name]) => unit.includes(name))?.[1] ?? 'other';
      killers[kind] = (killers[kind] ?? 0) + count;
    }
  });
  return killers;
}

function readLanePlaces(player: PlayerPayload): LanePlace[] {
  const counts = new Array<number>(SQUARES_ACROSS ** 2).fill(0);
  let total = 0;
  eachPlace(player.lane_pos, (x, y, count) => {
    const square =
      Math.floor(x / LANE_SQUARE) * SQUARES_ACROSS +
      Math.floor(y / LANE_SQUARE);
    counts[square] = (counts[square] ?? 0) + count;
    total += count;
  });
  const places: LanePlace[] = [];
  for (let square = 0; square < counts.length; square++) {
    const count = counts[square];
    const percent = count ? Math.round((100 * count) / total) : 0;
    if (percent >= LEAST_LANE_PERCENT) {
      places.push({
        x: (Math.floor(square / SQUARES_ACROSS) + 0.5) * LANE_SQUARE,
        y: ((square % SQUARES_ACROSS) + 0.5) * LANE_SQUARE,
        percent,
      });
    }
  }
  return places.sort((a, b) => b.percent - a.percent);
}
