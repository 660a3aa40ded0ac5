import fitted from '../fitted/builds.json';
import {itemById, patchAt} from '../game';
import {FITTED_BENCHMARKS, FITTED_UNTIL} from '../peers/benchmarks';
import {heroBuildsOf, type HeroBuild} from './heroTables';
import {buildKey} from './itemTimings';
import {commonestOf, maxedFirstCountsOf} from './skillOrder';

export interface PatchRange {
  first: string;
  last: string;
}

export interface BuildWithSkill extends HeroBuild {
  /** Item keys, repeated where several are bought. */
  startingItems: string[];
  /** The key of the skill most often maxed first. */
  firstSkill: string | null;
}

/** By `buildKey`. `start` holds item IDs; `boots` is the commonest pair's ID, usual second and share of games. */
export type OpeningTable = Record<
  string,
  {start: number[]; boots: number[]} | undefined
>;

const OPENINGS: OpeningTable = fitted.openings;
const LEAST_BIG_ITEMS = 4;

/** The patches of the games behind `heroBuildsOf` and `matchupsOf`. */
export function heroTablesPatches(): PatchRange {
  const since = new Date(FITTED_BENCHMARKS.itemTimings.since * 1000);
  return {first: patchAt(since).name, last: patchAt(FITTED_UNTIL).name};
}

/** The most played position first. */
export function buildsWithSkillOf(heroId: number): BuildWithSkill[] {
  return heroBuildsOf(heroId, LEAST_BIG_ITEMS).map(build => {
    const {start = [], boots = []} =
      OPENINGS[buildKey(heroId, build.position)] ?? {};
    const [id, usualSec = 0, share = 0] = boots;
    const key = itemById(id ?? -1)?.key;
    return {
      ...build,
      startingItems: start.flatMap(own => itemById(own)?.key ?? []),
      items: build.items
        .concat(key === undefined ? [] : {key, usualSec, share})
        .sort((a, b) => a.usualSec - b.usualSec),
      firstSkill:
        commonestOf(maxedFirstCountsOf(heroId, build.position)) ?? null,
    };
  });
}
