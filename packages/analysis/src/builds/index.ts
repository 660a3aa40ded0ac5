export {answersTo} from './answerChecks';
export {buildChecksOf} from './buildChecks';
export type * from './findings';
export {
  buildsWithSkillOf,
  heroTablesPatches,
  type BuildWithSkill,
  type PatchRange,
} from './heroInfo';
export {
  heroBuildsOf,
  matchupsOf,
  usualPositionsOf,
  type HeroBuild,
  type Matchup,
} from './heroTables';
export {finalItemsOf, isMadeFrom, itemName, ownsOrUpgraded} from './itemKinds';
export {usualItemOf} from './itemTimings';
export {
  bigPurchasesOf,
  keptPurchasesOf,
  purchaseLogOf,
  shownPurchases,
} from './purchases';
export {maxedFirst, maxedFirstCountsOf, skillNameOf} from './skillOrder';
export {itemDelayOf, timingChecks, usualBuildOf} from './timingChecks';
