import {
  itemByKey,
  itemName,
  type BuildFacts,
  type BuildFinding,
  type ItemsBought,
  type ItemTiming,
  type UsualItems,
} from '@gma/analysis';
import type {ReviewBuild} from '@gma/contract';
import {clock, counted, listed, sentences, times} from '../format';
import {bracketName} from '../names';
import {sayHeroRole} from './role';
import {saySkills, sayTalent} from './skills';
import {
  sayCountered,
  sayLateAnswer,
  sayMissing,
  sayNextAnswer,
  sayRightAnswer,
} from './verdicts';

const SAME_TIME_SEC = 90;
/** Fewer deaths than this do not explain a late item. */
const TELLING_DEATHS = 3;

/** `isAnswerTold`: the habit has made the case for the missing item. */
export function sayBuildChecks(
  {items, findings}: BuildFacts,
  isAnswerTold = false,
): ReviewBuild {
  const buildChecks = (findings ?? []).map(finding => ({
    kind: finding.kind,
    tone: finding.tone,
    text:
      finding.kind === 'missingAnswer'
        ? sayMissing(finding, isAnswerTold)
        : sayBuild(finding),
  }));
  return {
    items: items.map(({item, timeSec, usualSec, verdict, instead}) => ({
      key: item,
      name: itemName(item),
      imageUrl: itemByKey(item)?.imageUrl ?? null,
      timeSec,
      usualSec,
      verdict,
      instead: instead && itemName(instead),
    })),
    buildChecks,
    buildNotes:
      findings === null
        ? 'Builds are judged only in ordinary games that you played to the end.'
        : buildChecks.map(check => check.text).join(' ') ||
          'This match shows too little of your items and skills to judge the build.',
  };
}

export function sayBuild(finding: BuildFinding): string {
  switch (finding.kind) {
    case 'missingAnswer':
      return sayMissing(finding);
    case 'nextAnswer':
      return sayNextAnswer(finding);
    case 'lateAnswer':
      return sayLateAnswer(finding);
    case 'answered':
      return sayRightAnswer(finding);
    case 'itemCountered':
      return sayCountered(finding);
    case 'itemEarly':
    case 'itemOnTime':
    case 'itemLate':
      return sayTiming(finding);
    case 'itemsBought':
      return sayTimes(finding);
    case 'finalItems':
      return sayUsualItems(finding);
    case 'skillOrder':
      return saySkills(finding);
    case 'rareTalent':
      return sayTalent(finding);
  }
}

function names(items: string[]): string {
  return listed(items.map(itemName));
}

function sayTiming(timing: ItemTiming): string {
  const {kind, item, boughtSec, usualSec, againSec, delayedBy, peers} = timing;
  const among =
    peers === null
      ? ''
      : peers === 'turbo'
        ? ' in Turbo'
        : ` at ${bracketName(peers)} rank`;
  const usual = `the usual ${clock(usualSec)} for ${sayHeroRole(timing)}${among}`;
  const gapSec = Math.abs(boughtSec - usualSec);
  const gap = counted(gapSec / 60, 'minute');
  const verdict = {
    itemEarly: `${gap} ahead of ${usual}`,
    itemOnTime: `${gapSec <= SAME_TIME_SEC ? 'in line with' : 'near enough'} ${usual}`,
    itemLate: `${gap} behind ${usual}`,
  }[kind];
  const deaths = timing.deathsBefore ?? 0;
  return sentences(
    `${itemName(item)} at ${clock(boughtSec)} was ${verdict}.`,
    delayedBy.length > 0
      ? `You bought ${names(delayedBy)} before it, which most players do not.`
      : kind === 'itemLate' &&
          deaths >= TELLING_DEATHS &&
          `You had died ${times(deaths)} by then.`,
    againSec.length > 0 &&
      `You bought it again at ${listed(againSec.map(clock))}.`,
  );
}

function sayTimes({purchases}: ItemsBought): string {
  const parts = purchases.map(({item, timesSec}) => {
    const [first, ...later] = timesSec.map(clock);
    const again = later[0] ? ` (again at ${listed(later)})` : '';
    return `${itemName(item)} at ${first}${again}`;
  });
  return `You bought ${listed(parts)}.`;
}

function sayUsualItems(usual: UsualItems): string {
  const {items, staplesOwned, staplesLacking, rare} = usual;
  const role = sayHeroRole(usual);
  if (staplesLacking[0] && rare[0]) {
    return `You built ${names(rare)}, which hardly any ${role} does, and left out ${names(staplesLacking)}, which most buy.`;
  }
  if (staplesLacking[0]) {
    return `You ended without ${names(staplesLacking)}, which most ${role} games include.`;
  }
  if (staplesOwned[0]) {
    return `You had the usual core for ${role} in a game of this length: ${names(staplesOwned)}.`;
  }
  return items[0]
    ? `You ended with ${names(items)}.`
    : 'You ended the game without a big item.';
}
