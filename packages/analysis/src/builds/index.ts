export {answersTo} from './answersTo';
export {buildFactsOf} from './buildChecks';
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
export {missingAnswerOf} from './missingAnswer';
export {
  firstMaxedSkillOf,
  maxedFirstCountsOf,
  skillCheck,
  skillName,
} from './skillOrder';
export {rareTalentOf} from './talents';
export {itemDelayOf, timingChecks, usualBuildOf} from './timingChecks';
