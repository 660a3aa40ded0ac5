import {patchAt} from '../game';
import {maxBy} from '../numbers';
import {FITTED_BENCHMARKS, FITTED_UNTIL} from '../peers/benchmarks';
import {heroBuildsOf, type HeroBuild} from './heroTables';
import {maxedFirstCountsOf} from './skillOrder';

export interface PatchRange {
  first: string;
  last: string;
}

export interface BuildWithSkill extends HeroBuild {
  /** The skill most often maxed first. */
  firstSkill: string | null;
}

/** The patches of the games behind `heroBuildsOf` and `matchupsOf`. */
export function heroTablesPatches(): PatchRange {
  const since = new Date(FITTED_BENCHMARKS.itemTimings.since * 1000);
  return {first: patchAt(since).name, last: patchAt(FITTED_UNTIL).name};
}

/** The most played position first. */
export function buildsWithSkillOf(heroId: number): BuildWithSkill[] {
  return heroBuildsOf(heroId).map(build => {
    const maxed = maxedFirstCountsOf(heroId, build.position);
    return {
      ...build,
      firstSkill: maxBy(Object.keys(maxed), name => maxed[name] ?? 0) ?? null,
    };
  });
}
