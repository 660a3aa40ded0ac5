import {
  heroName,
  itemName,
  type BuildFinding,
  type LineUpThreat,
  type FinalItems,
  type ItemsBought,
  type ItemTiming,
  type MissingAnswer,
  type SkillOrder,
} from '@gma/analysis';
import type {Position, ReviewBuild, Tone} from '@gma/contract';
import {clock, counted, listed, percent} from '../format';
import {THREAT_WORDS} from './threats';
import {bracketName} from '../names';

const ROLES: Record<Position, string> = {
  1: 'carry',
  2: 'mid',
  3: 'offlane',
  4: 'position 4',
  5: 'position 5',
};

const SAME_TIME_SEC = 90;

export function sayBuildChecks(findings: readonly BuildFinding[]): ReviewBuild {
  const buildChecks = findings.map(finding => ({
    kind: finding.kind,
    tone: finding.tone,
    text: sayBuild(finding),
  }));
  return {
    items: [],
    buildChecks,
    buildNotes:
      buildChecks.map(check => check.text).join(' ') ||
      'This match shows too little of your items and skills to judge the build.',
  };
}

export function sayBuild(finding: BuildFinding): string {
  switch (finding.kind) {
    case 'itemEarly':
    case 'itemOnTime':
    case 'itemLate':
      return sayTiming(finding);
    case 'itemsBought':
      return sayTimes(finding);
    case 'missingAnswer':
      return sayMissing(finding);
    case 'answered':
      return `You had ${itemName(finding.item)} to answer ${threatOf(finding)}.`;
    case 'skillOrder':
      return saySkills(finding);
    case 'finalItems':
      return sayFinalItems(finding);
  }
}

function roleOf(who: {heroId: number; position: Position}): string {
  return `${ROLES[who.position]} ${heroName(who.heroId)}`;
}

function threatOf({threat, enemyHeroIds, enemyItem}: LineUpThreat): string {
  const holder = enemyItem === null ? '' : `${itemName(enemyItem)} on `;
  return `the ${THREAT_WORDS[threat]} of ${holder}${listed(enemyHeroIds.map(heroName))}`;
}

function names(items: string[], joiner?: 'and' | 'or'): string {
  return listed(items.map(itemName), joiner);
}

function sayTiming(timing: ItemTiming): string {
  const {kind, item, boughtSec, usualSec, againSec, delayedBy, peers} = timing;
  const among =
    peers === null
      ? ''
      : peers === 'turbo'
        ? ' in Turbo'
        : ` at ${bracketName(peers)} rank`;
  const whose = timing.isSecond ? '' : ` for ${roleOf(timing)}${among}`;
  const usual = `the usual ${clock(usualSec)}${whose}`;
  const gapSec = Math.abs(boughtSec - usualSec);
  const gap = counted(gapSec / 60, 'minute');
  const verdict = {
    itemEarly: `about ${gap} ahead of ${usual}`,
    itemOnTime:
      gapSec <= SAME_TIME_SEC
        ? `in line with ${usual}`
        : `a little ${boughtSec > usualSec ? 'behind' : 'ahead of'} ${usual}, within the normal range`,
    itemLate: `about ${gap} behind ${usual}`,
  }[kind];
  const cause = delayedBy[0]
    ? ` You bought ${names(delayedBy)} before it, which most players do not.`
    : '';
  const again = againSec[0]
    ? ` You bought it again at ${listed(againSec.map(clock))}.`
    : '';
  return `${itemName(item)} at ${clock(boughtSec)} was ${verdict}.${cause}${again}`;
}

function sayTimes({purchases}: ItemsBought): string {
  const parts = purchases.map(({item, timesSec}) => {
    const [first, ...later] = timesSec.map(clock);
    const again = later[0] ? ` (again at ${listed(later)})` : '';
    return `${itemName(item)} at ${first}${again}`;
  });
  return `You bought ${listed(parts)}.`;
}

function sayMissing(missing: MissingAnswer): string {
  const {threat, items, share, deaths} = missing;
  const against = threatOf(missing);
  const answer = names(items, 'or');
  const usual =
    share === null
      ? ''
      : `${names(items.slice(0, 1))} is in ${percent(share)} of ${roleOf(missing)} games`;
  switch (threat) {
    case 'disables':
    case 'magic':
      return `You died ${counted(deaths, 'time')} with no ${answer} against ${against}. ${usual}; against a line-up like this, plan for it.`;
    case 'evasion':
      return `You had no ${answer} for ${against}. Without true strike many of your attacks miss, so fit it in before another damage item.`;
    case 'healing':
      return `Your team had no item to cut ${against}. ${answer} does that, and it suits ${roleOf(missing)}.`;
    case 'invisibility':
      return `Nobody on your team bought Dust or a Gem against ${against}. Sentries guard one spot; carry ${answer} to every fight.`;
    case 'illusions':
      return `Your team had no item to deal with ${against}. ${answer} does that, and it suits ${roleOf(missing)}.`;
    case 'passives':
      return `Your team had no item to break ${against}. ${answer} turns them off long enough for a kill, and it suits ${roleOf(missing)}.`;
  }
}

function saySkills(order: SkillOrder & {tone: Tone}): string {
  const own = `You maxed ${order.skill} first`;
  if (order.usual === null) {
    return `${own}.`;
  }
  const {skill, games, usualGames, ownGames} = order.usual;
  const sample = `${ownGames || 'none'} of ${counted(games, `${roleOf(order)} game`)}`;
  if (skill === order.skill) {
    return `${own}, the usual choice: ${sample}.`;
  }
  const usual = `${own}, as in ${sample}; ${skill} came first in ${usualGames}.`;
  return order.tone === 'bad'
    ? `${usual} Do the same, unless the lane calls for something else.`
    : usual;
}

function sayFinalItems(final: FinalItems): string {
  const {items, staplesOwned, staplesLacking} = final;
  const ended = items[0]
    ? `You ended with ${names(items)}.`
    : 'You ended the game without a big item.';
  if (staplesLacking[0]) {
    return `${ended} Most ${roleOf(final)} games ${items[0] ? 'also ' : ''}include ${names(staplesLacking)}.`;
  }
  return staplesOwned[0]
    ? `${ended} That covers the usual core for ${roleOf(final)} in a game of this length: ${names(staplesOwned)}.`
    : ended;
}
