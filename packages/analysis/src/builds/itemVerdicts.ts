import {heroKnowledgeOf} from '../heroes';
import {itemByKey} from '../game/items';
import {at, maxBy} from '../numbers';
import {COUNTERS, PURPOSES, TEAM_THREATS} from './answerTables';
import type {
  BuildFinding,
  BuildStudy,
  ItemCase,
  JudgedItem,
  MissingAnswer,
} from './findings';
import {deathsBetween, harmOf} from './harm';
import {hasWholeLog, inventoryOf, timedItemsOf} from './inventory';
import {caseFor, type WeighedCase} from './itemCases';
import {bigItem, finalItemsOf, isMadeFrom, partsOf} from './itemKinds';
import {usualItemOf} from './itemTimings';
import {FAIR_CASE, missingAnswerOf, STRONG_CASE} from './missingAnswer';
import {timingChecks, usualBuildOf, usualTimeOf} from './timingChecks';

/** An item with its verdict, and the finding that explains it, if there is more to say than "usual". */
export interface Verdict extends JudgedItem {
  finding: BuildFinding | null;
  /** Of its case against this line-up. */
  weight: number;
  /** Of this hero and position's games, those with it. Null where the tables cannot say. */
  share: number | null;
}

/** An item bought later than this before the end answered nothing. */
const TIME_TO_USE_SEC = 120;
/** An item in this share of the hero's games needs no case of its own. */
const USUAL_SHARE = 0.35;
/** Without the order of purchases, only an item this rare can be called the wrong one. */
const RARE_SHARE = 0.12;
/** An item that cost this share of the missing one would have paid for most of it. */
const LIKE_PRICE = 0.75;
const LEAST_DEATHS = {whileLate: 2, afterWrongItem: 3};
/** Long enough to have seen an enemy's item before starting on one's own. */
const TIME_TO_NOTICE_SEC = 240;

/** The big items in the order bought; without a whole log, those held at the end. */
export function unjudgedItemsOf(
  study: BuildStudy,
  player: number,
): JudgedItem[] {
  const {match} = study;
  const held = (): string[] =>
    finalItemsOf(match, player)
      .map(({key}) => key)
      .filter(bigItem);
  const bought = hasWholeLog(match, player)
    ? timedItemsOf(study, player)
    : [...new Set(held())].map(item => ({item, boughtSec: null}));
  return bought.map(({item, boughtSec}) => ({
    item,
    timeSec: boughtSec,
    usualSec: null,
    verdict: null,
    instead: null,
  }));
}

export function itemVerdictsOf(
  study: BuildStudy,
  player: number,
): {verdicts: Verdict[]; missing: BuildFinding | null} {
  const {match} = study;
  const items = unjudgedItemsOf(study, player);
  const build = usualBuildOf(study, player);
  const timings = timingChecks(study, player, timedItemsOf(study, player));
  const answer = missingAnswerOf(study, player);
  const verdicts = items.map(({item, timeSec}): Verdict => {
    const found = caseOfOwned(study, player, items, item, timeSec);
    const usual = timeSec === null ? null : usualTimeOf(study, player, item);
    const share = build
      ? (usualItemOf(build, item, match.patch)?.share ?? 0)
      : null;
    const judged = (
      verdict: Verdict['verdict'],
      finding: BuildFinding | null,
    ): Verdict => ({
      item,
      timeSec,
      usualSec: usual?.usualSec ?? null,
      verdict,
      instead: verdict === 'wrong' ? (answer?.item ?? null) : null,
      finding,
      weight: found?.weight ?? 0,
      share,
    });
    const countered = counteredOf(study, player, item, timeSec, answer);
    if (countered) {
      return judged('wrong', countered);
    }
    const isLate = usual && timeSec !== null && timeSec > usual.lateSec;
    if (isLate && found && isDefence(found) && found.weight >= STRONG_CASE) {
      const {usualSec} = usual;
      const deaths = deathsBetween(study, player, usualSec, timeSec) ?? 0;
      if (deaths >= LEAST_DEATHS.whileLate) {
        return judged('late', {
          kind: 'lateAnswer',
          tone: 'bad',
          ...factsOf(found),
          boughtSec: timeSec,
          usualSec,
          deaths,
        });
      }
    }
    const timing = timings.find(check => check.item === item) ?? null;
    if (timing?.kind === 'itemLate') {
      return judged('late', timing);
    }
    if (timeSec !== null && timeSec > match.durationSec - TIME_TO_USE_SEC) {
      return judged(null, null);
    }
    if (found) {
      return judged('right', {
        kind: 'answered',
        tone: 'good',
        ...factsOf(found),
        boughtSec: timeSec,
      });
    }
    const isUsual = timing !== null || (share ?? 0) >= USUAL_SHARE;
    return judged(isUsual ? (isLate ? 'late' : 'right') : null, timing);
  });
  if (!answer) {
    return {verdicts, missing: null};
  }
  const share = usualItemOf(build, answer.item, match.patch)?.share ?? null;
  const wrong = wrongItemOf(study, player, verdicts, answer, share);
  const missing: BuildFinding & MissingAnswer = {
    kind: 'missingAnswer',
    tone: 'bad',
    ...factsOf(answer),
    heroId: at(study.contexts, player).heroId,
    position: at(study.contexts, player).position,
    share,
    deaths: isDefence(answer) ? at(match.players, player).deaths : null,
    forTeam: answer.reason in TEAM_THREATS,
    hasLog: hasWholeLog(match, player),
    inPlaceOf: wrong,
  };
  return {
    missing,
    verdicts: verdicts.map(own =>
      own.item === wrong?.item
        ? {...own, verdict: 'wrong', instead: answer.item, finding: null}
        : own,
    ),
  };
}

function factsOf({item, reason, dangers, harm}: ItemCase): ItemCase {
  return {item, reason, dangers, harm};
}

function isDefence({reason}: ItemCase): boolean {
  return PURPOSES[reason] !== 'attack';
}

/** An upgrade does what its part does, unless that part is in the list itself. */
function caseOfOwned(
  study: BuildStudy,
  player: number,
  items: JudgedItem[],
  item: string,
  timeSec: number | null,
): WeighedCase | undefined {
  const parts = partsOf(item).filter(
    part => bigItem(part) && !items.some(own => own.item === part),
  );
  const best = maxBy(
    [item, ...parts]
      .map(key => caseFor(study, player, key, timeSec))
      .filter(found => !!found),
    ({weight}) => weight,
  );
  // Most heroes who buy a Blink Dagger would do so against anybody.
  const least = best?.reason === 'close_gap' ? STRONG_CASE : FAIR_CASE;
  return best && best.weight >= least ? {...best, item} : undefined;
}

/** Only a Butterfly is bought mainly for what its counter takes away, and only their main attacker's counter matters. */
function counteredOf(
  study: BuildStudy,
  player: number,
  item: string,
  boughtSec: number | null,
  answer: ItemCase | null,
): BuildFinding | null {
  const key = COUNTERS[item];
  if (item !== 'butterfly' || key === undefined || boughtSec === null) {
    return null;
  }
  const {enemy, heroId} = at(harmOf(study, player).enemies, 0);
  const counterSec = inventoryOf(study, enemy).get(key) ?? Infinity;
  return counterSec <= boughtSec - TIME_TO_NOTICE_SEC
    ? {
        kind: 'itemCountered',
        tone: 'bad',
        item,
        boughtSec,
        counter: {enemy, heroId, key, isItem: true},
        counterSec,
        instead: answer?.item ?? null,
      }
    : null;
}

/** The item to give up for the missing one: as dear, with no case of its own, and less usual on the hero. */
function wrongItemOf(
  study: BuildStudy,
  player: number,
  verdicts: Verdict[],
  answer: ItemCase,
  answerShare: number | null,
): MissingAnswer['inPlaceOf'] {
  const cost = bigItem(answer.item)?.cost;
  if (cost === undefined || answerShare === null) {
    return null;
  }
  const {heroId} = at(study.contexts, player);
  const keyItems = heroKnowledgeOf(heroId)?.keyItems ?? [];
  const endSec = study.match.durationSec;
  const candidates = verdicts
    .filter(
      ({item, timeSec, weight, share}, index) =>
        weight === 0 &&
        share !== null &&
        share < answerShare &&
        share < (timeSec === null ? RARE_SHARE : USUAL_SHARE) &&
        // A first item is for farming or for the lane, and the game was yet to show its needs.
        (timeSec === null || index > 0) &&
        !keyItems.some(key => key === item || isMadeFrom(item, key)) &&
        priceOf(item, verdicts) >= LIKE_PRICE * cost,
    )
    .map(({item, timeSec}) => ({
      item,
      timeSec,
      deathsAfter:
        timeSec === null ? null : deathsBetween(study, player, timeSec, endSec),
    }));
  return (
    candidates.find(
      ({timeSec, deathsAfter}) =>
        timeSec === null || (deathsAfter ?? 0) >= LEAST_DEATHS.afterWrongItem,
    ) ?? null
  );
}

/** Less the big parts that were already in use. */
function priceOf(item: string, items: JudgedItem[]): number {
  return items.reduce(
    (price, own) =>
      isMadeFrom(item, own.item)
        ? price - (itemByKey(own.item)?.cost ?? 0)
        : price,
    itemByKey(item)?.cost ?? 0,
  );
}
