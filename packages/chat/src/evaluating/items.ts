import {
  at,
  hasWholeLog,
  inventoryOf,
  purchaseLogOf,
  STRONG_CASE,
  usualTimeOf,
} from '@gma/analysis';
import {
  deathList,
  heroLines,
  isWithin,
  judged,
  momentOf,
  playersOf,
  section,
  wantsReasons,
  type Answer,
  type Asking,
} from './answer';
import {itemsAgainst} from './counters';
import {enemyItem, ownersOf, piercingOf} from './enemyItems';
import {FAIR, fitOf, shareOf} from './itemFit';
import {delaysOf, purchaseOf} from './itemTiming';
import {usesOf} from './uses';

/** An item that this share of a hero's players buy is a matter of taste, so it gets no flat no. */
const COMMON = 0.25;
const BOUGHT_OFTEN = [
  'dust',
  'smoke_of_deceit',
  'clarity',
  'flask',
  'tango',
  'enchanted_mango',
];

export function item(asking: Asking): Answer | null {
  const {study, me, party, items, spells, enemies, has, want, claim, review} =
    asking;
  const key = at(items, 0);
  const owners = (players: readonly number[]): number[] =>
    players.filter(player => inventoryOf(study, player).has(key));
  const holders = owners(playersOf('them', me)).filter(
    player => enemies.length === 0 || enemies.includes(player),
  );
  const isOwned = inventoryOf(study, me.player).has(key);
  const isHarm =
    has('hurt', 'heroDamage', 'taken') ||
    (has('kill', 'die') &&
      !has('without', 'help', 'should') &&
      !isOwned &&
      want !== 'whatIf');
  const isFaced =
    (has('counter', 'against') || asking.who === 'hero') &&
    want === 'advice' &&
    claim === null &&
    spells.length === 0 &&
    (!isOwned || enemies.length > 0) &&
    holders.length > 0;
  if ((isHarm && has('me') && !(isOwned && holders.length === 0)) || isFaced) {
    return enemyItem(asking, key, holders);
  }
  if (
    spells.length > 0 ||
    (enemies.length > 0 &&
      (asking.isMine || has('against', 'help', 'counter', 'pierce')))
  ) {
    const [first, second] = items
      .map(each => ({key: each, ...itemsAgainst(asking, each)}))
      .sort(
        (a, b) => Number(b.truths?.good ?? 0) - Number(a.truths?.good ?? 0),
      );
    return first && second
      ? {
          facts: [
            first.truths?.good &&
              !second.truths?.good && {
                kind: 'betterItem',
                item: first.key,
                over: second.key,
              },
            ...first.facts.slice(0, 2),
            ...second.facts.slice(0, 2),
          ],
        }
      : itemsAgainst(asking, key);
  }
  if (
    BOUGHT_OFTEN.includes(key) &&
    hasWholeLog(me.match, me.player) &&
    want !== 'who'
  ) {
    const buyer = has('everyone') && !has('them') ? 'us' : party;
    const count = playersOf(buyer, me)
      .flatMap(player => purchaseLogOf(me.match, player))
      .filter(each => each.item === key).length;
    return {
      truths: {happened: count > 0},
      facts: [
        {kind: 'boughtOften', party: buyer, item: key, count},
        ...(key === 'dust' && claim !== 'happened' && want !== 'count'
          ? fitOf(asking, me, key).facts.slice(0, 1)
          : []),
      ],
    };
  }
  const isVerdict = has('good', 'bad', 'fault', 'mistake', 'passive');
  if (typeof party !== 'number' || has('who', 'everyone')) {
    if (isVerdict) {
      return null;
    }
    const team = typeof party === 'number' ? null : party;
    const found = owners(
      team ? playersOf(team, me) : study.views.map(({player}) => player),
    );
    return {
      truths: {happened: found.length > 0},
      focus: {item: key},
      facts: [
        ownersOf(asking, key, team, found),
        ...(team !== 'them' && wantsReasons(asking)
          ? fitOf(asking, me, key).facts
          : []),
      ],
    };
  }
  const {view} = asking;
  if (items.length > 1) {
    const [best, next] = items
      .map(each => ({key: each, ...fitOf(asking, view, each)}))
      .sort((a, b) => b.fit - a.fit);
    const isChoice =
      best &&
      next &&
      want !== 'when' &&
      (has('or', 'than', 'advice', 'better', 'before', 'against') ||
        want === 'advice');
    return {
      truths: isChoice
        ? {
            should: best.key === key,
            better: best.key === key,
            good: best.key === key,
          }
        : {},
      focus: {item: best?.key},
      facts: [
        ...(isChoice
          ? [
              {kind: 'betterItem', item: best.key, over: next.key} as const,
              ...[...best.facts, ...next.facts].filter(
                fact => fact && fact.kind !== 'noCase',
              ),
            ]
          : []),
        ...items.map(each => purchaseOf(asking, view, each)),
      ],
    };
  }
  const purchase = purchaseOf(asking, view, key);
  const {owned, usual, timeSec} = purchase;
  if (
    (owned || key === 'tpscroll') &&
    (has('use') || (has('fight') && claim !== 'should'))
  ) {
    return usesOf(asking, view, {key, kind: 'item'}, timeSec ?? 0);
  }
  const moment = momentOf(asking) ?? asking.span?.toSec;
  const isTimed =
    has('late', 'early', 'sooner', 'timing') ||
    want === 'when' ||
    (isVerdict && owned && momentOf(asking) !== null);
  const isPlain =
    !isTimed &&
    !isVerdict &&
    want !== 'why' &&
    want !== 'advice' &&
    want !== 'whatIf' &&
    (claim === 'happened' ||
      (claim === null && has('verb') && !has('how', 'or'))) &&
    !has('help');
  const {isRight, caseWeight, facts} = fitOf(asking, view, key);
  const verdict =
    view === me ? review.items.find(each => each.key === key)?.verdict : null;
  const share = shareOf(asking, view, key);
  const isGood = verdict
    ? verdict !== 'wrong'
    : isRight || (owned && (share ?? 1) >= FAIR / 2);
  // With no usual figure and nothing that it answers, there is nothing to judge it by.
  const hasBasis = isRight || (share !== null && (owned || share < COMMON));
  // Being rare on the hero is no reason for a "no" to an item that answers this enemy.
  const isAnswer = owned ? caseWeight > 0 : caseWeight >= STRONG_CASE;
  const isJudged = !!verdict || (hasBasis && (isGood || !isAnswer));
  const isSkipped = !owned && has('not', 'avoid');
  const isLate = usual ? usual.pace === 'late' : undefined;
  const usualSec =
    !owned || timeSec === null
      ? usualTimeOf(study, view.player, key)?.usualSec
      : undefined;
  return {
    focus: {item: key},
    isUnknown: isTimed && owned && timeSec === null && want !== 'advice',
    truths: {
      ...(isTimed && owned
        ? {
            late: isLate,
            early: usual ? usual.pace === 'early' : undefined,
            should: isLate,
            possible: isLate,
            ...(usual && judged(!isLate)),
          }
        : isJudged &&
          !(isTimed && claim !== 'should') && {
            good: isGood !== isSkipped,
            bad: owned ? !isGood : isSkipped ? isGood : undefined,
            should: owned && has('would') ? undefined : isGood,
            shouldNot: !isGood,
            better: isGood,
            // A missing item can be a mistake without being why the game was lost.
            fault: owned ? !isGood : isGood && (has('bad') || undefined),
          }),
      happened: has('help')
        ? isJudged
          ? isGood
          : undefined
        : owned &&
          (moment === undefined ||
            isWithin({fromSec: 0, toSec: moment}, timeSec ?? 0)),
    },
    facts: [
      purchase,
      ...(owned &&
      view === me &&
      want === 'advice' &&
      claim === null &&
      !isTimed
        ? [
            heroLines(asking, me.player, ['playing', 'fight']),
            has('after') && heroLines(asking, me.player, ['playing', 'lead']),
          ]
        : []),
      isTimed &&
        usualSec !== undefined && {kind: 'usualTime', item: key, usualSec},
      ...(isTimed && timeSec !== null && (isLate || wantsReasons(asking))
        ? delaysOf(asking, view, timeSec)
        : []),
      ...(isPlain || (isTimed && (owned || want === 'when'))
        ? []
        : [
            verdict === 'wrong' && section('build'),
            ...facts.filter(
              fact => !(isGood && fact && fact.kind === 'noCase'),
            ),
          ]),
      claim === 'fault' && !has('bad') && section('mainCause'),
      view === me &&
        (has('die', 'pierce') || want === 'why') &&
        piercingOf(asking, key),
      has('die') &&
        view.replay &&
        timeSec !== null &&
        deathList(
          view.player,
          at(view.replay.deathsOf, view.player).filter(
            death => death.timeSec >= timeSec,
          ),
          {fromSec: timeSec, toSec: view.match.durationSec},
        ),
    ],
  };
}
