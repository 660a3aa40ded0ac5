import {resultOf} from '../match/sides';
import {at} from '../numbers';
import {PURPOSES} from './answerTables';
import type {BuildFacts, BuildFinding, BuildStudy} from './findings';
import {inventoryOf, timedItemsOf} from './inventory';
import {isMadeFrom} from './itemKinds';
import {usualItemOf} from './itemTimings';
import {itemVerdictsOf, unjudgedItemsOf, type Verdict} from './itemVerdicts';
import {getsBuildAdvice, lackedAnswersOf} from './missingAnswer';
import type {BigPurchase} from './purchases';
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
const DEATHS = {leastToDefend: 4, tooManyToAttack: 8};
/** Past this many big items, a rare one is a luxury of a long game. */
const PLANNED_ITEMS = 4;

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
  const bought = timedItemsOf(study, player);
  // Later items are late or early for the same reason as the first.
  const timed = first('itemEarly', 'itemOnTime', 'itemLate');
  // After two items out of turn it is another build, not a late one.
  const timing =
    timed?.kind === 'itemLate' && timed.delayedBy.length > 1 ? null : timed;
  const isOnTime = timing?.kind === 'itemOnTime';
  const lateAnswer = first('lateAnswer');
  const skills = skillCheck(study, player);
  const usual = usualItemsOf(study, player, verdicts);
  const findings = [
    missing,
    first('itemCountered'),
    lateAnswer,
    !isOnTime && timing,
    best,
    !missing && !lateAnswer && nextAnswerOf(study, player),
    !missing && usual?.tone === 'bad' && usual,
    skills?.tone === 'bad' && skills,
    rareTalentOf(study, player),
    timesOf(bought.filter(own => own.againSec.length > 0)),
  ].filter(finding => !!finding);
  const fillers = [
    otherAnswers.find(other => !answersSameEnemy(other, best)),
    isOnTime && timing,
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
    findings: shown.length === 0 && plain ? [plain] : withoutRepeats(shown),
  };
}

/** Only for a loser: a defence if they died often, else what would have dealt with the enemy. */
function nextAnswerOf(study: BuildStudy, player: number): BuildFinding | null {
  if (resultOf(study.match, player) !== 'loss') {
    return null;
  }
  const {deaths} = at(study.match.players, player);
  const next = lackedAnswersOf(study, player).find(({found: {reason}}) =>
    PURPOSES[reason] === 'attack'
      ? reason !== 'detection' && deaths < DEATHS.tooManyToAttack
      : deaths >= DEATHS.leastToDefend,
  );
  return next ? {kind: 'nextAnswer', tone: 'neutral', ...next.found} : null;
}

/** A figure that an earlier finding gave is left out of the later ones. */
function withoutRepeats(findings: BuildFinding[]): BuildFinding[] {
  const given = new Set<string>();
  return findings.map(finding => {
    if (
      !('harm' in finding) ||
      !finding.harm ||
      finding.kind === 'lateAnswer'
    ) {
      return finding;
    }
    const figure = JSON.stringify(finding.harm);
    const isRepeat = given.has(figure);
    given.add(figure);
    return isRepeat ? {...finding, harm: null} : finding;
  });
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
      ({item, timeSec, share, weight}, index) =>
        (timeSec === null ? verdicts.length - 1 : index) < PLANNED_ITEMS &&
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
