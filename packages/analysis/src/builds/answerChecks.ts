import type {Position} from '@gma/contract';
import {itemByKey} from '../game/items';
import {otherSide, resultOf, sideOf, teamOf} from '../match/sides';
import type {Match} from '../match/types';
import {at, sumBy} from '../numbers';
import {FITTED_BENCHMARKS} from '../peers/benchmarks';
import {expectationOf} from '../peers/norm';
import type {BuildFinding, BuildStudy} from './findings';
import {finalItemsOf, ownsOrUpgraded} from './itemKinds';
import {storedBuildOf, usualItemOf, type StoredBuild} from './itemTimings';
import {purchaseLogOf} from './purchases';
import {THREATS, type Threat, type ThreatName} from '../heroes/threats';
import {usualBuildOf} from './timingChecks';

const SHORT_GAME_SEC = {normal: 25 * 60, turbo: 18 * 60};
/** An item for one enemy is situational, so few games have it. One for staying alive must be a staple. */
const LEAST_SHARE = {situational: 0.08, survival: 0.3};
const TIME_TO_ANSWER_SEC = 600;
/** An item bought later than this before the end answered nothing. */
const TIME_TO_USE_SEC = 120;
const LEAST_DEATHS = 5;
/** Starting items, boots, wards and gold lost on death. */
const UPKEEP_GOLD = 4000;

/** What one enemy hero threatens, and the answers that this hero and position really buys. */
export function answersTo(
  enemyHeroId: number,
  forHeroId: number,
  position: Position,
): {threat: ThreatName; items: string[]}[] {
  const build = storedBuildOf(FITTED_BENCHMARKS.itemTimings, {
    heroId: forHeroId,
    position,
  });
  return THREATS.filter(
    threat =>
      threat.heroes.has(enemyHeroId) && threat.positions.includes(position),
  )
    .map(threat => ({threat: threat.name, items: suitedTo(build, threat)}))
    .filter(({items}) => items.length > 0);
}

/** For each threat in the enemy line-up: the answer bought, or one that was plainly needed. */
export function answerChecks(
  study: BuildStudy,
  player: number,
): BuildFinding[] {
  const {match, contexts} = study;
  const {position, heroId, turbo} = at(contexts, player);
  if (
    match.durationSec < SHORT_GAME_SEC[turbo ? 'turbo' : 'normal'] ||
    match.startedAt < study.benchmarks.itemTimings.since ||
    at(match.players, player).abandoned
  ) {
    return [];
  }
  const findings: BuildFinding[] = [];
  for (const threat of THREATS) {
    const {enemies, enemyItem} = enemiesPosing(threat, study, player);
    if (enemies.length === 0 || !threat.positions.includes(position)) {
      continue;
    }
    const about = {
      threat: threat.name,
      enemyItem,
      enemyHeroIds: enemies.map(enemy => at(contexts, enemy).heroId),
    };
    const item = threat.answers.find(key => hadInTime(match, player, key));
    if (item !== undefined) {
      findings.push({kind: 'answered', tone: 'good', ...about, item});
      continue;
    }
    if (!didHarm(threat, study, player, enemies)) {
      continue;
    }
    const build = usualBuildOf(study, player);
    const items = suitedTo(build, threat).filter(key =>
      couldAfford(match, player, build, key),
    );
    const [best] = items;
    if (best !== undefined && !isCovered(threat, match, player)) {
      findings.push({
        kind: 'missingAnswer',
        tone: 'bad',
        ...about,
        heroId,
        position,
        items,
        share: usualItemOf(build, best)?.share ?? null,
        deaths: at(match.players, player).deaths,
      });
    }
  }
  return findings;
}

/** Whatever the player held at the end or bought at any time. */
function ownedBy(match: Match, player: number): string[] {
  return finalItemsOf(match, player)
    .map(item => item.key)
    .concat(purchaseLogOf(match, player).map(({item}) => item));
}

/** Without a log, the final inventory has to serve. */
function hadInTime(match: Match, player: number, key: string): boolean {
  const bought = purchaseLogOf(match, player).find(({item}) => item === key);
  return bought
    ? bought.timeSec <= match.durationSec - TIME_TO_USE_SEC
    : finalItemsOf(match, player).some(item => item.key === key);
}

function isAboutSurvival({name}: Threat): boolean {
  return name === 'disables' || name === 'magic';
}

function enemiesPosing(
  threat: Threat,
  {match, contexts}: BuildStudy,
  player: number,
): {enemies: number[]; enemyItem: string | null} {
  const weightOf = (enemy: number): number => {
    const {heroId, position} = at(contexts, enemy);
    return threat.needsFarm && position > 3
      ? 0
      : (threat.heroes.get(heroId) ?? 0);
  };
  const enemies = teamOf(otherSide(sideOf(player)));
  if (sumBy(enemies, weightOf) >= 1) {
    return {enemies: enemies.filter(weightOf), enemyItem: null};
  }
  const enemyItem = threat.fromItem ?? null;
  return {
    enemies:
      enemyItem === null
        ? []
        : enemies.filter(enemy => heldForLong(match, enemy, enemyItem)),
    enemyItem,
  };
}

function heldForLong(match: Match, player: number, key: string): boolean {
  return (
    at(match.players, player).items.includes(itemByKey(key)?.id ?? -1) &&
    purchaseLogOf(match, player).some(
      ({item, timeSec}) =>
        item === key && timeSec <= match.durationSec - TIME_TO_ANSWER_SEC,
    )
  );
}

/** Nobody needs an answer to an enemy who was no trouble. */
function didHarm(
  threat: Threat,
  {match, contexts, benchmarks}: BuildStudy,
  player: number,
  enemies: number[],
): boolean {
  const lines = enemies.map(enemy => at(match.players, enemy));
  if (isAboutSurvival(threat)) {
    const {deaths} = at(match.players, player);
    const {mean} = expectationOf(benchmarks.norms.deaths, at(contexts, player));
    return deaths >= LEAST_DEATHS && deaths > mean;
  }
  return (
    resultOf(match, player) === 'loss' &&
    sumBy(lines, line => line.kills + line.assists - 2 * line.deaths) > 0
  );
}

function suitedTo(build: StoredBuild | undefined, threat: Threat): string[] {
  if (threat.name === 'invisibility') {
    return ['dust'];
  }
  const shareOf = (key: string): number => usualItemOf(build, key)?.share ?? 0;
  const least =
    LEAST_SHARE[isAboutSurvival(threat) ? 'survival' : 'situational'];
  return threat.answers
    .filter(key => shareOf(key) >= least)
    .sort((a, b) => shareOf(b) - shareOf(a));
}

/** Whether the gold earned reached the item's usual place in the build. */
function couldAfford(
  match: Match,
  player: number,
  build: StoredBuild | undefined,
  key: string,
): boolean {
  const earned = (at(match.players, player).gpm * match.durationSec) / 60;
  const before = usualItemOf(build, key)?.spentBefore ?? 0;
  return earned >= UPKEEP_GOLD + before + (itemByKey(key)?.cost ?? 0);
}

function isCovered(threat: Threat, match: Match, player: number): boolean {
  const keys = [...threat.answers, ...threat.alsoAnswers];
  return (threat.forTeam ? teamOf(sideOf(player)) : [player]).some(ally => {
    const owned = ownedBy(match, ally);
    return (
      // An inventory that the source left out proves nothing.
      owned.length === 0 ||
      threat.counters.has(at(match.players, ally).heroId) ||
      // Dust is gone by the end, so only a log can show that none was bought.
      (threat.name === 'invisibility' &&
        purchaseLogOf(match, ally).length === 0) ||
      keys.some(key => ownsOrUpgraded(owned, key))
    );
  });
}
