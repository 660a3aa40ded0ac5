import {at, maxBy} from '../numbers';
import {answerChecks} from './answerChecks';
import type {BuildFinding, BuildStudy, ItemTiming} from './findings';
import {bigItem, finalItemsOf, isMadeFrom, ownsOrUpgraded} from './itemKinds';
import {paceOf, usualItemOf} from './itemTimings';
import {keptPurchasesOf, purchaseLogOf, type BigPurchase} from './purchases';
import {skillCheck} from './skillOrder';
import {timingChecks, usualBuildOf} from './timingChecks';

const MOST_FINDINGS = 4;
const STAPLE_SHARE = 0.6;

/** Up to four findings: items in the order bought, the answer to the enemy line-up, then skills. */
export function buildChecksOf(
  study: BuildStudy,
  player: number,
): BuildFinding[] {
  if (at(study.match.players, player).heroId === 0) {
    return [];
  }
  const answers = answerChecks(study, player);
  // Threats are listed from general to specific, and the most specific is the most useful.
  const answer =
    answers.findLast(({tone}) => tone === 'bad') ?? answers.at(-1) ?? null;
  const rest = [answer, skillCheck(study, player)].filter(
    finding => finding !== null,
  );
  const bought = keptPurchasesOf(study.match, player);
  const items =
    bought.length > 0
      ? purchaseFindings(study, player, bought)
      : finalItemFindings(study, player);
  return [...items, ...rest].slice(0, MOST_FINDINGS);
}

/** At most two. */
function purchaseFindings(
  study: BuildStudy,
  player: number,
  bought: BigPurchase[],
): BuildFinding[] {
  const [first, ...later] = timingChecks(study, player, bought);
  if (!first) {
    return [
      timesOf(bought.filter((own, index) => index < 3 || own.againSec[0])),
    ];
  }
  const repeated = bought.filter(
    own => own.againSec.length > 0 && own.item !== first.item,
  );
  // A second item that is as late or as early as the first, or late for the same detour, adds nothing.
  const second = maxBy(
    first.delayedBy[0] ? later.filter(check => !check.delayedBy[0]) : later,
    check => Math.abs(delayOf(check) - delayOf(first)),
  );
  if (repeated.some(own => own.item !== second?.item)) {
    return [first, timesOf(repeated)];
  }
  return second ? [first, {...second, isSecond: true}] : [first];
}

function delayOf({boughtSec, usualSec}: ItemTiming): number {
  return boughtSec - usualSec;
}

function timesOf(bought: BigPurchase[]): BuildFinding {
  return {
    kind: 'itemsBought',
    tone: 'neutral',
    purchases: bought.map(({item, boughtSec, againSec}) => ({
      item,
      timesSec: [boughtSec, ...againSec],
    })),
  };
}

function finalItemFindings(study: BuildStudy, player: number): BuildFinding[] {
  const {match, contexts, benchmarks} = study;
  const context = at(contexts, player);
  const {heroId, position} = context;
  const held = finalItemsOf(match, player).map(item => item.key);
  if (held.length === 0 && purchaseLogOf(match, player).length === 0) {
    return [];
  }
  const build = usualBuildOf(study, player);
  const pace = paceOf(benchmarks.itemTimings.pace, context)?.factor ?? 1;
  const common = Object.keys(build?.items ?? {}).filter(key => {
    const usual = usualItemOf(build, key);
    return (
      usual &&
      usual.share >= STAPLE_SHARE &&
      usual.baseSec * pace <= match.durationSec
    );
  });
  const staples = common.filter(
    key => !common.some(other => isMadeFrom(other, key)),
  );
  const staplesOwned = staples.filter(key => ownsOrUpgraded(held, key));
  const staplesLacking = staples.filter(key => !staplesOwned.includes(key));
  return [
    {
      kind: 'finalItems',
      tone: staplesOwned[0] && !staplesLacking[0] ? 'good' : 'neutral',
      heroId,
      position,
      items: [...new Set(held.filter(bigItem))],
      staplesOwned,
      staplesLacking,
    },
  ];
}
