import {
  answersFor,
  at,
  caseFor,
  heroBuildsOf,
  inventoryOf,
  missingAnswerOf,
  purchaseLogOf,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {termsOf, THREATS} from '../vocabulary';
import {
  judged,
  note,
  nth,
  playersOf,
  section,
  unseen,
  type Answer,
  type Asking,
} from './answer';
import {enemy} from './enemies';
import {FAIR, shareOf} from './itemFit';
import {item} from './items';
import {missingItemOf, purchasesOf} from './purchases';

export function build(asking: Asking): Answer | null {
  const {
    view,
    me,
    isMine,
    review,
    want,
    has,
    span,
    place,
    enemies,
    spells,
    party,
  } = asking;
  const isAimed =
    isMine &&
    (enemies.length > 0 ||
      spells.length > 0 ||
      asking.absentHero !== null ||
      has(...termsOf(THREATS), 'survive'));
  if (
    isAimed ||
    (party === 'them' && want === 'advice') ||
    (want === 'advice' && enemies.length > 0)
  ) {
    return enemy({...asking, view: me, party: me.player, isMine: true});
  }
  if (typeof party !== 'number') {
    return {
      facts: playersOf(party, me).map(player =>
        purchasesOf(at(asking.study.views, player), span?.toSec ?? null, 3),
      ),
    };
  }
  const log = purchaseLogOf(view.match, view.player);
  if (has('starting')) {
    return log.length > 0
      ? {
          facts: [
            {
              kind: 'startingItems',
              player: view.player,
              items: log
                .filter(({timeSec}) => timeSec <= 0)
                .map(({item: key}) => key),
            },
          ],
        }
      : unseen(asking);
  }
  const bought = purchasesOf(
    view,
    want === 'advice' || log.length === 0 ? null : (span?.toSec ?? null),
  );
  const one =
    place === null || log.length === 0 ? undefined : nth(bought.items, place);
  if (one && want !== 'advice') {
    return item({...asking, items: [one.item], place: null, span: null});
  }
  if (
    log.length === 0 &&
    (span || place !== null || has('timing', 'late')) &&
    want !== 'advice'
  ) {
    return unseen(asking, bought);
  }
  if (
    !isMine ||
    (!asking.claim &&
      want !== 'advice' &&
      want !== 'why' &&
      !has('how', 'bad', 'worst', 'mistake', 'missed', 'not'))
  ) {
    return {facts: [bought], focus: {player: view.player}};
  }
  const isLate = review.items.some(({verdict}) => verdict === 'late');
  const isBad = review.buildChecks.some(({tone}) => tone === 'bad');
  const missing = missingAnswerOf(asking.study, me.player);
  const usual = heroBuildsOf(me.line.heroId).find(
    ({position}) => position === me.position,
  );
  const isAdvice =
    want === 'advice' || has('missed') || (has('not') && has('what'));
  return {
    truths: {
      ...judged(has('timing') ? !isLate : !isBad),
      late: isLate,
      happened: has('passive', 'mistake') ? isBad : undefined,
      should: isBad,
      possible: isBad,
    },
    focus: {item: missing?.item},
    facts: [
      ...(isAdvice
        ? missing
          ? missingItemOf(asking)
          : [note('noMissingItem'), bestUnboughtOf(asking)]
        : [bought]),
      isAdvice
        ? usual && {
            kind: 'usualBuild',
            heroId: me.line.heroId,
            items: usual.items.map(({key}) => key).slice(0, 6),
          }
        : section('build'),
      isAdvice && bought,
    ],
  };
}

function bestUnboughtOf(asking: Asking): ChatFact | undefined {
  const {study, me} = asking;
  const owned = inventoryOf(study, me.player);
  const [best] = [...answersFor(study, me.player).keys()]
    .filter(key => !owned.has(key) && (shareOf(asking, me, key) ?? 0) >= FAIR)
    .flatMap(key => caseFor(study, me.player, key, null) ?? [])
    .sort((a, b) => b.weight - a.weight);
  return best && {kind: 'itemCase', itemCase: best};
}
