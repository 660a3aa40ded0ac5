import {at} from '../numbers';
import type {BuildFacts, BuildFinding, BuildStudy} from './findings';
import {hasWholeLog, inventoryOf} from './inventory';
import {isMadeFrom} from './itemKinds';
import {usualItemOf} from './itemTimings';
import {itemVerdictsOf, unjudgedItemsOf, type Verdict} from './itemVerdicts';
import {getsBuildAdvice} from './missingAnswer';
import {keptPurchasesOf, type BigPurchase} from './purchases';
import {skillCheck} from './skillOrder';
import {rareTalentOf} from './talents';
import {paceFor, usualBuildOf} from './timingChecks';

/** One fewer beside a missing item, whose case is twice as long. */
const MOST_FINDINGS = 3;
const STAPLE_SHARE = 0.6;
const RARE_SHARE = 0.03;
/** With fewer games, an item that none of them had may still be common. */
const LEAST_GAMES_FOR_RARE = 60;
const MOST_TIMES_LISTED = 3;

/** A verdict for each big item, and the two or three findings that matter most. */
export function buildFactsOf(study: BuildStudy, player: number): BuildFacts {
  if (!getsBuildAdvice(study, player)) {
    return {items: unjudgedItemsOf(study, player), findings: null};
  }
  const {verdicts, missing} = itemVerdictsOf(study, player);
  const first = (...kinds: BuildFinding['kind'][]): BuildFinding | null =>
    verdicts.find(({finding}) => finding && kinds.includes(finding.kind))
      ?.finding ?? null;
  const [best, ...otherAnswers] = verdicts
    .filter(({finding}) => finding?.kind === 'answered')
    .sort((a, b) => b.weight - a.weight)
    .map(({finding}) => finding);
  const bought = hasWholeLog(study.match, player)
    ? keptPurchasesOf(study.match, player)
    : [];
  // Later items are late or early for the same reason as the first.
  const timing = first('itemEarly', 'itemOnTime', 'itemLate');
  const isOnTime = timing?.kind === 'itemOnTime';
  const skills = skillCheck(study, player);
  const usual = usualItemsOf(study, player, verdicts);
  const findings = [
    missing,
    first('itemCountered'),
    first('lateAnswer'),
    !isOnTime && timing,
    best,
    !missing && usual?.tone === 'bad' && usual,
    skills?.tone === 'bad' && skills,
    rareTalentOf(study, player),
    timesOf(bought.filter(own => own.againSec.length > 0)),
  ].filter(finding => !!finding);
  const fillers = [
    otherAnswers.find(other => !answersSameEnemy(other, best)),
    isOnTime && timing,
    !missing && usual?.tone === 'good' && !timing && usual,
  ].filter(finding => !!finding);
  const shown = [
    ...findings,
    ...fillers.slice(0, Math.max(0, MOST_FINDINGS - 1 - findings.length)),
  ].slice(0, missing ? MOST_FINDINGS - 1 : MOST_FINDINGS);
  const plain = timesOf(bought.slice(0, MOST_TIMES_LISTED)) ?? usual;
  return {
    items: verdicts.map(({item, timeSec, usualSec, verdict, instead}) => ({
      item,
      timeSec,
      usualSec,
      verdict,
      instead,
    })),
    findings: shown.length === 0 && plain ? [plain] : shown,
  };
}

function answersSameEnemy(
  ...findings: (BuildFinding | null | undefined)[]
): boolean {
  const [a, b] = findings.map(finding =>
    finding?.kind === 'answered' ? finding.dangers[0]?.enemy : null,
  );
  return a === b;
}

function timesOf(bought: BigPurchase[]): BuildFinding | null {
  return bought.length === 0
    ? null
    : {
        kind: 'itemsBought',
        tone: 'neutral',
        purchases: bought.map(({item, boughtSec, againSec}) => ({
          item,
          timesSec: [boughtSec, ...againSec],
        })),
      };
}

/** Bad only where the gold went into a rare item while a staple was left out: less gold alone is no choice. */
function usualItemsOf(
  study: BuildStudy,
  player: number,
  verdicts: Verdict[],
): BuildFinding | null {
  const {match, contexts} = study;
  const context = at(contexts, player);
  const owned = inventoryOf(study, player);
  if (owned.size === 0) {
    return null;
  }
  const build = usualBuildOf(study, player);
  const pace = paceFor(study, player)?.factor ?? 1;
  const common = Object.keys(build?.items ?? {}).filter(key => {
    const usual = usualItemOf(build, key, match.patch);
    return (
      usual &&
      usual.share >= STAPLE_SHARE &&
      usual.baseSec * pace <= match.durationSec
    );
  });
  const staples = common.filter(
    key => !common.some(other => isMadeFrom(other, key)),
  );
  const staplesOwned = staples.filter(key => owned.has(key));
  const staplesLacking = staples.filter(key => !owned.has(key));
  const rare = verdicts
    .filter(
      ({item, share, weight}) =>
        (build?.games ?? 0) >= LEAST_GAMES_FOR_RARE &&
        weight === 0 &&
        (share ?? 1) < RARE_SHARE &&
        !common.some(key => isMadeFrom(item, key) || isMadeFrom(key, item)),
    )
    .map(({item}) => item);
  const isComplete = staplesOwned.length > 0 && staplesLacking.length === 0;
  const isOdd = staplesLacking.length > 0 && rare.length > 0;
  return {
    kind: 'finalItems',
    tone: isOdd ? 'bad' : isComplete ? 'good' : 'neutral',
    heroId: context.heroId,
    position: context.position,
    items: verdicts.map(({item}) => item),
    staplesOwned,
    staplesLacking,
    rare,
  };
}
