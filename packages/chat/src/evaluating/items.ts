import {
  at,
  hasWholeLog,
  heroInGameOf,
  heroKnowledgeOf,
  inventoryOf,
  itemAgainstSpell,
  usualTimeOf,
  type PlayerView,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {
  heroIdOf,
  heroLines,
  isWithin,
  judged,
  momentOf,
  note,
  playersOf,
  section,
  wantsReasons,
  type Answer,
  type Asking,
} from './answer';
import {itemsAgainst} from './counters';
import {woundFrom} from './damage';
import {FAIR, fitOf, shareOf} from './itemFit';
import {purchasesOf} from './purchases';
import {usesOf} from './uses';

function purchaseOf(
  {study}: Asking,
  {player, match}: PlayerView,
  key: string,
): ChatFact & {kind: 'purchase'} {
  const timeSec = inventoryOf(study, player).get(key);
  const usual = timeSec ? usualTimeOf(study, player, key) : null;
  const pace =
    !usual || !timeSec
      ? null
      : timeSec > usual.lateSec
        ? 'late'
        : timeSec < 2 * usual.usualSec - usual.lateSec
          ? 'early'
          : 'usual';
  return {
    kind: 'purchase',
    player,
    item: key,
    owned: timeSec !== undefined,
    hasLog: hasWholeLog(match, player),
    timeSec: timeSec ?? null,
    usual: usual && pace && {timeSec: usual.usualSec, pace},
  };
}

export function item(asking: Asking): Answer {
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
    has('counter', 'against') &&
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
  if (typeof party !== 'number' || want === 'who' || has('everyone')) {
    const team = typeof party === 'number' ? null : party;
    const found = owners(
      team ? playersOf(team, me) : study.views.map(({player}) => player),
    );
    return {
      truths: {happened: found.length > 0},
      focus: {item: key},
      facts: [
        {
          kind: 'owners',
          item: key,
          team,
          owners: found.map(player => ({
            player,
            timeSec: inventoryOf(study, player).get(key) ?? null,
          })),
        },
        ...(team === 'us' && wantsReasons(asking)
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
              ...best.facts,
              ...next.facts,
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
  const isTimed = has('late', 'early', 'sooner', 'timing') || want === 'when';
  const isPlain =
    !isTimed &&
    want !== 'why' &&
    want !== 'advice' &&
    want !== 'whatIf' &&
    (claim === 'happened' || (claim === null && !has('how'))) &&
    !has('help');
  const {isRight, facts} = fitOf(asking, view, key);
  const verdict =
    view === me ? review.items.find(each => each.key === key)?.verdict : null;
  const isGood = verdict
    ? verdict !== 'wrong'
    : isRight || (owned && (shareOf(asking, view, key) ?? 0) >= FAIR);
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
        : {
            ...judged(isGood),
            should: owned && has('would') ? undefined : isGood,
            shouldNot: !isGood,
            better: isGood,
            fault: owned ? !isGood : isGood,
          }),
      happened: has('help')
        ? isGood
        : owned &&
          (moment === undefined ||
            isWithin({fromSec: 0, toSec: moment}, timeSec ?? 0)),
    },
    facts: [
      want === 'whatIf' && has('won', 'lost') && note('cannotReplay'),
      purchase,
      isTimed &&
        usualSec !== undefined && {kind: 'usualTime', item: key, usualSec},
      isTimed &&
        timeSec !== null &&
        (isLate || want === 'why') && {...purchasesOf(view, timeSec - 1)},
      ...(isPlain || (isTimed && (owned || want === 'when'))
        ? []
        : [verdict === 'wrong' && section('build'), ...facts]),
      view === me &&
        (has('die', 'pierce') || want === 'why') &&
        piercingOf(asking, key),
      has('die') &&
        view.replay &&
        timeSec !== null && {
          kind: 'deathList',
          party: view.player,
          span: {fromSec: timeSec, toSec: view.match.durationSec},
          killer: null,
          setting: null,
          deaths: at(view.replay.deathsOf, view.player)
            .filter(death => death.timeSec >= timeSec)
            .map(death => ({timeSec: death.timeSec, killer: death.killer})),
        },
    ],
  };
}

function piercingOf(asking: Asking, key: string): ChatFact | false {
  const spells = playersOf('them', asking.me).flatMap(player =>
    heroInGameOf(asking.me.match, player)
      .spells.filter(
        spell =>
          spell in (heroKnowledgeOf(heroIdOf(asking, player))?.spells ?? {}) &&
          itemAgainstSpell(key, spell)?.result === 'fails',
      )
      .map(spell => ({player, spell})),
  );
  return (
    spells.length > 0 &&
    key === 'black_king_bar' && {kind: 'pierces', item: key, spells}
  );
}

/** An item in the other team's hands: what it did to the player, and what to do about it. */
function enemyItem(asking: Asking, key: string, holders: number[]): Answer {
  const {study} = asking;
  const owners: ChatFact = {
    kind: 'owners',
    item: key,
    team: 'them',
    owners: holders.map(player => ({
      player,
      timeSec: inventoryOf(study, player).get(key) ?? null,
    })),
  };
  const wound =
    holders.length > 0
      ? woundFrom(asking, holders, {key, kind: 'item'})
      : {facts: [], truths: {happened: false, fault: false}};
  const tip =
    key === 'blade_mail'
      ? note('bladeMail')
      : key === 'black_king_bar'
        ? note('enemyBkb')
        : holders[0] !== undefined &&
          heroLines(asking, holders[0], ['against', 'fight']);
  return {
    ...wound,
    focus: {player: holders[0]},
    facts: [...wound.facts, owners, holders.length > 0 && tip],
  };
}
