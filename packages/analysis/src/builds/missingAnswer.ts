import {itemByKey} from '../game/items';
import {isSupport} from '../game/roles';
import {
  heroKnowledgeOf,
  immunitySpellOf,
  itemAnswersTo,
  THREATS,
} from '../heroes';
import {gameKindOf} from '../match/gameKind';
import {resultOf, sideOf, teamOf} from '../match/sides';
import {at, maxBy} from '../numbers';
import {expectationOf} from '../peers/norm';
import {BKB, PURPOSES, SERVES_AS_WELL, TEAM_THREATS} from './answerTables';
import type {BuildStudy, ItemCase} from './findings';
import {hasWholeLog, inventoryOf, perPlayer} from './inventory';
import {answersFor, caseFor, type WeighedCase} from './itemCases';
import {bigItem} from './itemKinds';
import {storedBuildOf, usualItemOf, type UsualItem} from './itemTimings';

/** The least weight of a case that is worth acting on. */
export const STRONG_CASE = 0.3;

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
  const context = at(contexts, player);
  const owned = inventoryOf(study, player);
  const diedOften = diedTooOften(study, player);
  const lost = resultOf(match, player) === 'loss';
  if (
    !(diedOften || lost) ||
    // An inventory that the source left out proves nothing.
    owned.size === 0 ||
    match.durationSec < SHORT_GAME_SEC[context.turbo ? 'turbo' : 'normal'] ||
    !getsBuildAdvice(study, player)
  ) {
    return null;
  }
  const build = storedBuildOf(study.benchmarks.itemTimings, context);
  const bySec = match.durationSec - TIME_TO_ANSWER_SEC;
  const needed = [...answersFor(study, player).keys()].flatMap(item => {
    const usual = usualItemOf(build, item, match.patch);
    const found =
      !owned.has(item) &&
      suitsHero(study, player, item, usual) &&
      couldAfford(study, player, item, usual) &&
      caseFor(study, player, item, bySec);
    if (!found) {
      return [];
    }
    const share = usual?.share ?? 0;
    const isNeeded =
      PURPOSES[found.reason] === 'attack'
        ? lost && didWell(study, found)
        : diedOften;
    const weight = found.reason === 'detection' ? STRONG_CASE : found.weight;
    return isNeeded &&
      weight >= STRONG_CASE / (item === BKB && share >= STAPLE_SHARE ? 2 : 1) &&
      !isCovered(study, player, found)
      ? // Of two items with a like case, the hero's players know which suits it.
        {found, rank: weight + share / 2}
      : [];
  });
  return maxBy(needed, ({rank}) => rank)?.found ?? null;
});

function diedTooOften(
  {match, contexts, benchmarks}: BuildStudy,
  player: number,
): boolean {
  const {deaths} = at(match.players, player);
  const lost = resultOf(match, player) === 'loss';
  return (
    (lost && deaths >= MANY_DEATHS) ||
    (deaths >= (lost ? LEAST_DEATHS : MANY_DEATHS) &&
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
  const context = at(study.contexts, player);
  const {heroId, position} = context;
  if (item === 'dust') {
    return true;
  }
  if (bigItem(item) && storedBuildOf(study.benchmarks.itemTimings, context)) {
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
function couldAfford(
  {match}: BuildStudy,
  player: number,
  item: string,
  usual: UsualItem | undefined,
): boolean {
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
