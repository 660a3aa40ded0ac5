import {
  fightAreaOf,
  fightDecidersOf,
  fightFactsOf,
  fightsOf,
  findingsOf,
  isDeadAt,
  maxBy,
  otherSide,
  sumBy,
  swingFor,
  teamOf,
  type ReplayView,
} from '@gma/analysis';
import {
  heroLines,
  isWithin,
  momentOf,
  NEAR_SEC,
  nearest,
  note,
  section,
  unseen,
  wantsReasons,
  type Answer,
  type Asking,
} from './answer';
import {fightMeant, fightRecordOf, pressedIn} from './fightMeant';
import {figureOf} from './measures';
import {findingOf, sparedOf} from './oneDeath';

/** Of the fights that a player was alive for. */
const OFTEN_ABSENT = 1 / 3;

export function fights(asking: Asking): Answer {
  const {me, view, has} = asking;
  if (!me.replay || !view.replay) {
    const rest = [
      figureOf(asking, view.player, 'killShare'),
      figureOf(asking, view.player, 'heroDamage'),
    ];
    return unseen(
      asking,
      ...rest,
      has('lost', 'won') && section('mainCause'),
      wantsReasons(asking) &&
        heroLines(asking, me.player, ['playing', 'fight']),
    );
  }
  const fight = fightMeant(asking, me);
  if (fight === undefined) {
    return allFights(asking, me, view);
  }
  if (fight === null) {
    return {facts: [note('noFight'), section('fights')]};
  }
  const facts = fightFactsOf(fight, me);
  const part = fightFactsOf(fight, view);
  const gainer = facts.wpSwing < 0 ? otherSide(me.side) : me.side;
  const timeSec = momentOf(asking);
  const isFar =
    timeSec !== null &&
    (nearest([fight], timeSec, each => [each.firstDeathSec, each.lastDeathSec])
      ?.offSec ?? 0) > NEAR_SEC;
  const isBad =
    facts.outcome === 'lost' || (facts.outcome === 'even' && facts.wpSwing < 0);
  const death = fight.deaths.find(({player}) => player === view.player);
  const finding = findingsOf(me).find(
    each => each.timeSec >= fight.startSec && each.timeSec <= fight.endSec,
  );
  const isAbsent = part.share.presence === 'absent';
  const isAdvised =
    view === me &&
    (asking.want === 'advice' ||
      (isBad && (wantsReasons(asking) || asking.claim === 'fault')));
  return {
    focus: {
      timeSec: fight.firstDeathSec,
      place: me.replay.fights.indexOf(fight) + 1,
    },
    truths: {
      won: facts.outcome === 'won',
      lost: facts.outcome === 'lost',
      good: !isBad,
      bad: isBad,
      should: isAbsent && has('missed') ? isBad : !isBad,
      shouldNot: isBad,
      fault: has('me')
        ? isBad &&
          asking.review.mistakes.some(
            mistake =>
              mistake.timeSec === finding?.timeSec &&
              mistake.severity !== 'minor',
          )
        : isBad,
      happened:
        has('missed') && part.share.presence !== 'unknown'
          ? (part.share.presence === 'present') !== has('absent')
          : undefined,
    },
    facts: [
      isFar && {kind: 'nearest', thing: 'teamfight', timeSec},
      {kind: 'fight', fight: facts, area: fightAreaOf(fight, me.match)},
      {
        kind: 'fightCourse',
        ...fightDecidersOf(fight, gainer, me.match),
        first: part.diedFirst ? null : (fight.deaths[0]?.player ?? null),
        missing: teamOf(me.side).filter(ally =>
          isDeadAt(me.replay, ally, fight.firstDeathSec - 1),
        ),
      },
      {kind: 'fightPart', player: view.player, fight: part},
      ...(asking.who !== 'us' &&
      has('me', 'he') &&
      part.share.presence === 'present'
        ? pressedIn(fight, view)
        : []),
      asking.want === 'whatIf' &&
        (death ? sparedOf(asking, view, death.timeSec) : note('cannotPrice')),
      isAdvised &&
        (finding
          ? findingOf(finding, me, asking.want === 'advice' ? 'advice' : 'tip')
          : heroLines(asking, me.player, ['playing', 'fight'])),
      isAdvised &&
        asking.want === 'advice' &&
        heroLines(asking, me.player, ['playing', 'fight']),
    ],
  };
}

function allFights(asking: Asking, me: ReplayView, view: ReplayView): Answer {
  const {span, has, want, who} = asking;
  const list = fightsOf(view).filter(({startSec}) => isWithin(span, startSec));
  const count = (test: (fight: (typeof list)[number]) => boolean): number =>
    sumBy(list, fight => Number(test(fight)));
  const [won, lost] = [
    count(({outcome}) => outcome === 'won'),
    count(({outcome}) => outcome === 'lost'),
  ];
  const record = fightRecordOf(view, list);
  const {absent, present, diedFirst} = record;
  const isOftenAbsent =
    absent.length > OFTEN_ABSENT * (present + absent.length);
  const isOwn = who === 'hero' || (who === 'me' && has('me'));
  const damage = figureOf(asking, view.player, 'heroDamage');
  const isBad = isOwn
    ? isOftenAbsent ||
      damage?.usual?.band === 'below' ||
      diedFirst > OFTEN_ABSENT * present
    : lost > won;
  const worst = maxBy(
    me.replay.fights.filter(fight => isWithin(span, fight.firstDeathSec)),
    fight => (has('won') ? 1 : -1) * swingFor(fight, me.side),
  );
  return {
    truths: {
      good: has('missed') ? !isOftenAbsent : !isBad,
      bad: isBad,
      fault: isBad,
      won: won > lost,
      lost: lost > won,
      should: isOwn ? isOftenAbsent : won > lost,
      shouldNot: lost > won,
      high: has('absent') ? isOftenAbsent : lost > won,
      low: isOftenAbsent,
      happened: has('absent')
        ? absent.length > 0
        : has('missed', 'help', 'perform')
          ? !isOftenAbsent
          : undefined,
    },
    focus: {
      timeSec:
        wantsReasons(asking) && !isOwn ? worst?.firstDeathSec : undefined,
    },
    facts: [
      {
        kind: 'fightCount',
        span,
        isOurs: view.side === me.side,
        won,
        lost,
        even: list.length - won - lost,
      },
      list.length > 0 && record,
      isOwn && want !== 'advice' && !has('missed') && damage,
      ...(worst && (!isOwn || want === 'why') && want !== 'count'
        ? [
            {
              kind: 'fight',
              fight: fightFactsOf(worst, me),
              area: fightAreaOf(worst, me.match),
            } as const,
            want === 'why' &&
              ({
                kind: 'fightCourse',
                ...fightDecidersOf(
                  worst,
                  has('won') ? me.side : otherSide(me.side),
                  me.match,
                ),
                first: worst.deaths[0]?.player ?? null,
                missing: [] as number[],
              } as const),
          ]
        : []),
      (want === 'advice' || has('conduct')) &&
        view === me &&
        heroLines(asking, me.player, ['playing', 'fight']),
    ],
  };
}
