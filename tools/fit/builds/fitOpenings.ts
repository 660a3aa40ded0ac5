import {
  isMadeFrom,
  itemByKey,
  maxBy,
  purchaseLogOf,
  roundTo,
  type Purchase,
} from '@gma/analysis';
import {
  bigItem,
  buildKey,
  LEAST_GAMES,
  middleOf,
  type OpeningTable,
} from '@gma/analysis/fitting';
import type {RealLobby} from '../peers/lobbies';

/** Openings follow the patch, and few games are needed to see one. */
const MOST_GAMES = 60;
const STARTING_GOLD = 600;
/** Later purchases before the horn are made with the gold of a first blood or a rune. */
const SHOPPING_ENDS_SEC = -30;
const LEAST_SHARE = {start: 0.3, upgrade: 0.5, boots: 0.2};

/** The usual starting items and boots of each hero and position. */
export function fitOpenings(newestFirst: RealLobby[]): OpeningTable {
  const groups = new Map<string, Purchase[][]>();
  for (const {match, contexts} of newestFirst) {
    contexts.forEach(({heroId, position, turbo}, player) => {
      const key = buildKey(heroId, position);
      const logs = groups.get(key) ?? [];
      const log = purchaseLogOf(match, player);
      if (!turbo && log.length > 0 && logs.length < MOST_GAMES) {
        groups.set(key, [...logs, log]);
      }
    });
  }
  return Object.fromEntries(
    [...groups]
      .filter(([, logs]) => logs.length >= LEAST_GAMES)
      .map(([key, logs]) => [
        key,
        {start: startOf(logs), boots: bootsOf(logs)},
      ]),
  );
}

/** The commonest purchases that the starting gold covers. A second Iron Branch counts apart from the first. */
function startOf(logs: Purchase[][]): number[] {
  const counts = new Map<string, {key: string; games: number}>();
  for (const log of logs) {
    const keys = log
      .filter(({timeSec}) => timeSec < SHOPPING_ENDS_SEC)
      .map(({item}) => item);
    keys.forEach((key, index) => {
      const copy = `${key} ${keys.slice(0, index).filter(own => own === key).length}`;
      counts.set(copy, {key, games: (counts.get(copy)?.games ?? 0) + 1});
    });
  }
  const common = [...counts.values()]
    .filter(({games}) => games >= LEAST_SHARE.start * logs.length)
    .sort((a, b) => b.games - a.games);
  const start: string[] = [];
  let gold = STARTING_GOLD;
  for (const {key} of common) {
    const cost = itemByKey(key)?.cost ?? 0;
    // The log lists a Magic Wand beside the parts that made it.
    const isPart = common.some(
      other =>
        other.games >= LEAST_SHARE.upgrade * logs.length &&
        isMadeFrom(other.key, key),
    );
    const hasParts = start.some(own => isMadeFrom(key, own));
    if (cost > 0 && cost <= gold && !isPart && !hasParts) {
      start.push(key);
      gold -= cost;
    }
  }
  return start.flatMap(key => itemByKey(key)?.id ?? []);
}

/** Empty where the hero seldom buys any, or goes straight for a pair that is a big item. */
function bootsOf(logs: Purchase[][]): number[] {
  const pairs = logs.flatMap(
    log =>
      log.find(({item}) => isMadeFrom(item, 'boots') && !bigItem(item)) ??
      log.find(({item}) => item === 'boots') ??
      [],
  );
  const timesOf = (key: string): number[] =>
    pairs.filter(({item}) => item === key).map(({timeSec}) => timeSec);
  const key = maxBy(pairs, ({item}) => timesOf(item).length)?.item ?? '';
  const times = timesOf(key);
  const share = times.length / logs.length;
  const id = itemByKey(key)?.id;
  return id !== undefined && share >= LEAST_SHARE.boots
    ? [id, middleOf(times), roundTo(share, 2)]
    : [];
}
