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
export {itemName, ownsOrUpgraded} from './itemKinds';
export {shownPurchases} from './purchases';

export {maxedFirstCountsOf} from './skillOrder';
export {itemDelayOf} from './timingChecks';
export {finalItemsOf, isMadeFrom} from './itemKinds';
export {usualItemOf} from './itemTimings';
export {bigPurchasesOf, keptPurchasesOf, purchaseLogOf} from './purchases';
export {maxedFirst, skillNameOf} from './skillOrder';

export {timingChecks, usualBuildOf} from './timingChecks';
