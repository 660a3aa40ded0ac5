import {BKB, itemByKey} from '../game/items';
import {isSupport} from '../game/roles';
import {
  heroKnowledgeOf,
  immunitySpellOf,
  itemAnswersTo,
  THREATS,
} from '../heroes';
import {gameKindOf} from '../match/gameKind';
import {resultOf, sideOf, teamOf} from '../match/sides';
import {at} from '../numbers';
import {expectationOf} from '../peers/norm';
import {
  LONG_LIVED,
  PURPOSES,
  SERVES_AS_WELL,
  TEAM_THREATS,
} from './answerTables';
import type {BuildStudy, ItemCase} from './findings';
import {hasWholeLog, inventoryOf, perPlayer} from './inventory';
import {answersFor} from './enemyAnswers';
import {isBeforeTables} from './timingChecks';
import {caseFor, type WeighedCase} from './itemCases';
import {bigItem} from './itemKinds';
import {storedBuildOf, usualItemOf, type UsualItem} from './itemTimings';

/** The least weight of a case that is worth acting on. */
export const STRONG_CASE = 0.3;
/** And of one that is worth naming. */
export const FAIR_CASE = 0.18;

const SHORT_GAME_SEC = {normal: 25 * 60, turbo: 18 * 60};
/** An item for one enemy is situational, so few games have it. Black King Bar is for any line-up, so it must be common. */
const LEAST_SHARE = {situational: 0.1, immunity: 0.25};
/** Most of the hero's players buy it whatever they face, so half the case will do. */
const STAPLE_SHARE = 0.5;
const TIME_TO_ANSWER_SEC = 600;
const LEAST_DEATHS = 5;
/** In a loss, this many call for a defence even on a hero that usually dies as often. */
const MANY_DEATHS = 8;
/** Starting items, boots, wards and gold lost on death. */
const UPKEEP_GOLD = 4000;

interface LackedAnswer {
  found: ItemCase;
  isStrong: boolean;
}

/** Also for a game older than the tables, unlike `usualBuildOf`. */
const tableBuildOf = perPlayer(({benchmarks, contexts}, player) =>
  storedBuildOf(benchmarks.itemTimings, at(contexts, player)),
);

/** False for Ability Draft, bots, walkovers and event modes, and for a player who did not play the game out. */
export function getsBuildAdvice({match}: BuildStudy, player: number): boolean {
  const {heroId, abandoned} = at(match.players, player);
  return (
    heroId !== 0 &&
    !abandoned &&
    ['normal', 'turbo', 'unscored'].includes(gameKindOf(match))
  );
}

/** The item that this game plainly called for, that the hero's players buy, and that the player could afford but never had. */
export const missingAnswerOf = perPlayer((study, player): ItemCase | null => {
  const {match, contexts} = study;
  const diedOften = diedTooOften(study, player);
  const lost = resultOf(match, player) === 'loss';
  const {turbo} = at(contexts, player);
  if (
    !(diedOften || lost) ||
    match.durationSec < SHORT_GAME_SEC[turbo ? 'turbo' : 'normal']
  ) {
    return null;
  }
  return (
    lackedAnswersOf(study, player).find(
      ({found, isStrong}) =>
        isStrong &&
        couldAfford(study, player, found.item) &&
        (PURPOSES[found.reason] === 'attack'
          ? lost && didWell(study, found)
          : diedOften),
    )?.found ?? null
  );
});

/** The items with a fair case that suit the hero, and that nothing owned stood in for. The best first. */
export const lackedAnswersOf = perPlayer((study, player): LackedAnswer[] => {
  const {match} = study;
  const owned = inventoryOf(study, player);
  // An inventory that the source left out proves nothing.
  if (owned.size === 0 || !getsBuildAdvice(study, player)) {
    return [];
  }
  const build = tableBuildOf(study, player);
  const bySec = match.durationSec - TIME_TO_ANSWER_SEC;
  return [...answersFor(study, player).keys()]
    .filter(item => !owned.has(item))
    .flatMap(item => {
      const usual = usualItemOf(build, item, match.patch);
      const found =
        suitsHero(study, player, item, usual) &&
        caseFor(study, player, item, bySec);
      if (!found) {
        return [];
      }
      const share = usual?.share ?? 0;
      const weight = found.reason === 'detection' ? STRONG_CASE : found.weight;
      const least =
        STRONG_CASE / (item === BKB && share >= STAPLE_SHARE ? 2 : 1);
      // Of two items with a like case, the hero's players know which suits it.
      return weight >= Math.min(least, FAIR_CASE) &&
        !isCovered(study, player, found)
        ? {found, isStrong: weight >= least, rank: weight + share / 2}
        : [];
    })
    .sort((a, b) => b.rank - a.rank)
    .map(({found: {item, reason, dangers, harm}, isStrong}) => ({
      found: {item, reason, dangers, harm},
      isStrong,
    }));
});

function diedTooOften(
  {match, contexts, benchmarks}: BuildStudy,
  player: number,
): boolean {
  const {kills, deaths} = at(match.players, player);
  const lost = resultOf(match, player) === 'loss';
  return (
    (lost && deaths >= MANY_DEATHS) ||
    (deaths >= (lost ? LEAST_DEATHS : Math.max(MANY_DEATHS, kills)) &&
      deaths >
        expectationOf(benchmarks.norms.deaths, at(contexts, player)).mean)
  );
}

function didWell({match}: BuildStudy, {dangers}: ItemCase): boolean {
  const {kills, assists, deaths} = at(match.players, at(dangers, 0).enemy);
  return kills + assists > 3 * deaths;
}

function suitsHero(
  study: BuildStudy,
  player: number,
  item: string,
  usual: UsualItem | undefined,
): boolean {
  const {heroId, position} = at(study.contexts, player);
  if (item === 'dust') {
    return true;
  }
  // A carry or a mid buys it only as part of a Hurricane Pike, which has its own case.
  if (item === 'force_staff' && position <= 2) {
    return false;
  }
  // A core who is dying needs more than a support's item.
  if (item === 'glimmer_cape' && !isSupport(position)) {
    return false;
  }
  if (isBeforeTables(study) && !LONG_LIVED.includes(item)) {
    return false;
  }
  if (bigItem(item) && tableBuildOf(study, player)) {
    const hero = heroKnowledgeOf(heroId);
    const least =
      item !== BKB
        ? LEAST_SHARE.situational
        : isSupport(position) || (hero && immunitySpellOf(hero))
          ? STAPLE_SHARE
          : LEAST_SHARE.immunity;
    return (usual?.share ?? 0) >= least;
  }
  // Sentries guard one spot, and a Gem is too easily lost to ask of anybody.
  return (
    !['ward_sentry', 'gem'].includes(item) &&
    (answersFor(study, player).get(item) ?? []).some(({danger}) =>
      itemAnswersTo(danger.heroId, heroId, position)?.some(
        answer => answer.item === item,
      ),
    )
  );
}

/** Whether the gold earned reached the item's usual place in the build. */
function couldAfford(study: BuildStudy, player: number, item: string): boolean {
  const usual = usualItemOf(tableBuildOf(study, player), item);
  const {match} = study;
  const earned = (at(match.players, player).gpm * match.durationSec) / 60;
  const cost = itemByKey(item)?.cost ?? 0;
  return earned >= UPKEEP_GOLD + (usual?.spentBefore ?? 0) + cost;
}

/** Whether another item, or for a team matter a teammate, already did the job. */
function isCovered(
  study: BuildStudy,
  player: number,
  {item, reason, dangers}: WeighedCase,
): boolean {
  const {match} = study;
  const threat = THREATS.find(({name}) => name === TEAM_THREATS[reason]);
  if (threat) {
    const keys = [item, ...threat.answers, ...threat.alsoAnswers];
    return teamOf(sideOf(player)).some(ally => {
      const owned = inventoryOf(study, ally);
      return (
        owned.size === 0 ||
        threat.counters.has(at(match.players, ally).heroId) ||
        // Dust is gone by the end, so only a log can show that none was bought.
        (reason === 'detection' && !hasWholeLog(match, ally)) ||
        keys.some(key => owned.has(key))
      );
    });
  }
  const owned = inventoryOf(study, player);
  const {enemy} = at(dangers, 0);
  return (
    (SERVES_AS_WELL[reason] ?? []).some(key => owned.has(key)) ||
    // No other item stands in for debuff immunity.
    (item !== BKB &&
      [...answersFor(study, player)].some(
        ([other, answers]) =>
          owned.has(other) &&
          answers.some(
            answer =>
              answer.danger.enemy === enemy &&
              PURPOSES[answer.reason] === PURPOSES[reason],
          ),
      ))
  );
}
