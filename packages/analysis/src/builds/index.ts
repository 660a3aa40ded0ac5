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
export {harmOf} from './harm';
export {hasWholeLog, inventoryOf} from './inventory';
export {answersFor} from './enemyAnswers';
export {caseFor} from './itemCases';
export {finalItemsOf, isMadeFrom, itemName, ownsOrUpgraded} from './itemKinds';
export {usualItemOf} from './itemTimings';
export {
  bigPurchasesOf,
  keptPurchasesOf,
  purchaseLogOf,
  shownPurchases,
} from './purchases';
export {missingAnswerOf, STRONG_CASE} from './missingAnswer';
export {
  firstMaxedSkillOf,
  maxedFirstCountsOf,
  skillCheck,
  skillName,
} from './skillOrder';
export {rareTalentOf} from './talents';
export {
  itemDelayOf,
  timingChecks,
  usualBuildOf,
  usualTimeOf,
} from './timingChecks';
