import {at} from '../numbers';
import type {BuildFinding, BuildStudy, ItemTiming} from './findings';
import {REORDER_GOLD} from './fitItemTimings';
import {deathsBetween} from './harm';
import {perPlayer} from './inventory';
import {isMadeFrom} from './itemKinds';
import {
  paceOf,
  storedBuildOf,
  usualItemOf,
  type StoredBuild,
  type UsualItem,
} from './itemTimings';
import {keptPurchasesOf, type BigPurchase} from './purchases';

/** After the third big item, the time mostly reflects how the game went. */
const KEY_ITEMS = 3;
const LEAST_BUYERS = 8;
const LEAST_SHARE = {first: 0.1, later: 0.25};
const USUAL_SHARE = 0.4;
const LEAST_GAP_SEC = 90;

/** True for a game on a patch older than any that the tables know. */
export function isBeforeTables({match, benchmarks}: BuildStudy): boolean {
  return match.startedAt < benchmarks.itemTimings.since;
}

/** Undefined for a hero, position or patch that the table lacks. */
export const usualBuildOf = perPlayer(
  (study, player): StoredBuild | undefined =>
    isBeforeTables(study)
      ? undefined
      : storedBuildOf(study.benchmarks.itemTimings, at(study.contexts, player)),
);

/** At the pace of the player's rank, with the time from which it is late. Null without a fair benchmark. */
export function usualTimeOf(
  study: BuildStudy,
  player: number,
  item: string,
): (UsualItem & {usualSec: number; lateSec: number}) | null {
  const usual = usualItemOf(
    usualBuildOf(study, player),
    item,
    study.match.patch,
  );
  if (
    !usual ||
    usual.buyers < LEAST_BUYERS ||
    usual.share < LEAST_SHARE.first
  ) {
    return null;
  }
  const pace = paceFor(study, player);
  if (!pace) {
    return null;
  }
  const usualSec = Math.round(usual.baseSec * pace.factor);
  const slackSec = Math.max(LEAST_GAP_SEC, pace.slack * usualSec);
  return {usualSec, lateSec: usualSec + slackSec, ...usual};
}

export const paceFor = perPlayer(({benchmarks, contexts}, player) =>
  paceOf(benchmarks.itemTimings.pace, at(contexts, player)),
);

/** The player's first big items that have a fair benchmark, in the order bought. */
export function timingChecks(
  study: BuildStudy,
  player: number,
  bought: BigPurchase[],
): (BuildFinding & ItemTiming)[] {
  const context = at(study.contexts, player);
  const build = usualBuildOf(study, player);
  const checks: (BuildFinding & ItemTiming)[] = [];
  bought.slice(0, KEY_ITEMS).forEach((own, index) => {
    const usual = usualTimeOf(study, player, own.item);
    if (!usual || (index > 0 && usual.share < LEAST_SHARE.later)) {
      return;
    }
    const {usualSec} = usual;
    const slackSec = usual.lateSec - usualSec;
    const lateSec = own.boughtSec - usualSec;
    const isLate = lateSec > slackSec;
    // Times are skewed to the late side, so three quarters of the slack early is as rare as all of it late.
    const isEarly = -lateSec > Math.max(LEAST_GAP_SEC, 0.75 * slackSec);
    // Bought sooner in the build than usual, any item would look fast.
    if (!isLate && own.spentBefore <= usual.spentBefore - REORDER_GOLD) {
      return;
    }
    const isOutOfTurn = (key: string): boolean => {
      const other = usualItemOf(build, key, study.match.patch);
      return (
        !isMadeFrom(own.item, key) &&
        (!other || other.share < USUAL_SHARE || other.baseSec > usual.baseSec)
      );
    };
    const delayedBy =
      isLate && own.spentBefore >= usual.spentBefore + REORDER_GOLD
        ? bought
            .slice(0, index)
            .map(earlier => earlier.item)
            .filter(isOutOfTurn)
        : [];
    checks.push({
      kind: isLate ? 'itemLate' : isEarly ? 'itemEarly' : 'itemOnTime',
      tone: isEarly ? 'good' : isLate && !delayedBy[0] ? 'bad' : 'neutral',
      heroId: context.heroId,
      position: context.position,
      item: own.item,
      boughtSec: own.boughtSec,
      usualSec,
      againSec: own.againSec,
      delayedBy,
      deathsBefore: deathsBetween(study, player, -Infinity, own.boughtSec),
      peers: context.turbo ? 'turbo' : context.ranked ? context.bracket : null,
    });
  });
  return checks;
}

/** The first big item against its usual time, early or late. Null without a fair benchmark for that item. */
export function itemDelayOf(
  study: BuildStudy,
  player: number,
): {item: string; boughtSec: number; usualSec: number} | null {
  const first = keptPurchasesOf(study.match, player).slice(0, 1);
  const [check] = timingChecks(study, player, first);
  return check
    ? {item: check.item, boughtSec: check.boughtSec, usualSec: check.usualSec}
    : null;
}
