import {
  LANING_ENDS_SEC,
  otherSide,
  sideOf,
  takenBetween,
  type ReplayView,
} from '@gma/analysis';
import type {ChatFact, Span} from '@gma/wording';
import {
  heroLines,
  isWithin,
  momentOf,
  NEAR_SEC,
  nearest,
  section,
  unseen,
  type Answer,
  type Asking,
} from './answer';
import {deaths} from './deaths';
import {fights} from './fights';
import {standingAt} from './standing';

const AROUND_SEC = 60;
const SAME_MOMENT_SEC = 10;

function stretchOf(me: ReplayView, span: Span): ChatFact {
  const {replay, side} = me;
  const died = replay.deaths.filter(({timeSec}) => isWithin(span, timeSec));
  const losses = died.filter(({player}) => sideOf(player) === side).length;
  return {
    kind: 'stretch',
    span,
    kills: died.length - losses,
    losses,
    taken: takenBetween(replay.objectives, side, span.fromSec, span.toSec),
    conceded: takenBetween(
      replay.objectives,
      otherSide(side),
      span.fromSec,
      span.toSec,
    ),
    before: standingAt(me, span.fromSec).chance,
    after: standingAt(me, span.toSec).chance,
  };
}

/** A time with no subject: the player's own mistake or death there, else the fight, else all that went on. */
export function moment(asking: Asking): Answer {
  const {me, view, review, span, want} = asking;
  if (!me.replay || !view.replay || !span) {
    return unseen(asking, section(want === 'advice' ? 'habit' : 'mainCause'));
  }
  const timeSec = momentOf(asking);
  if (timeSec === null) {
    const inSpan = review.mistakes.findIndex(mistake =>
      isWithin(span, mistake.timeSec),
    );
    const isAdvice = want === 'advice';
    return {
      focus: {timeSec: review.mistakes[inSpan]?.timeSec},
      facts: [
        stretchOf(me, {
          ...span,
          toSec: Math.min(span.toSec, review.durationSec),
        }),
        inSpan >= 0
          ? {
              kind: 'mistake',
              index: inSpan,
              part: isAdvice ? 'all' : 'happened',
            }
          : isAdvice &&
            heroLines(asking, me.player, [
              'playing',
              span.toSec <= LANING_ENDS_SEC ? 'lane' : 'fight',
            ]),
      ],
    };
  }
  const isNear = (found?: {offSec: number}): boolean =>
    (found?.offSec ?? Infinity) <=
    (timeSec % 60 === 0 && want === 'fact' ? SAME_MOMENT_SEC : NEAR_SEC / 2);
  const fight = nearest(me.replay.fights, timeSec, each => [
    each.firstDeathSec,
    each.lastDeathSec,
  ]);
  const death = nearest(view.scenes, timeSec, each => [
    each.timeSec,
    each.timeSec,
  ]);
  const mistake = nearest(review.mistakes, timeSec, each => [
    each.timeSec,
    each.timeSec,
  ]);
  if (
    isNear(death) &&
    !(death?.entry.fight && want === 'fact') &&
    (death?.offSec ?? 0) <= (fight?.offSec ?? Infinity) + NEAR_SEC / 2
  ) {
    return deaths({...asking, party: view.player, isMine: view === me});
  }
  if (mistake && mistake.offSec === 0 && (fight?.offSec ?? 1) > 0) {
    return {
      focus: {timeSec: mistake.entry.timeSec},
      facts: [
        {
          kind: 'mistake',
          index: review.mistakes.indexOf(mistake.entry),
          part: 'all',
        },
      ],
    };
  }
  if (isNear(fight)) {
    return fights(asking);
  }
  const around = {
    fromSec: Math.max(0, timeSec - AROUND_SEC),
    toSec: Math.min(timeSec + AROUND_SEC, review.durationSec),
  };
  const now = standingAt(me, timeSec);
  return {
    focus: {timeSec},
    facts: [
      stretchOf(me, around),
      ...me.replay.deaths
        .filter(each => isWithin(around, each.timeSec))
        .slice(0, 3)
        .map(
          ({player, killer, timeSec: atSec}) =>
            ({
              kind: 'kill',
              player,
              killer,
              timeSec: atSec,
              isFirstBlood: false,
            }) as const,
        ),
      {kind: 'standing', ...now},
      want === 'advice' &&
        heroLines(asking, me.player, [
          'playing',
          timeSec <= LANING_ENDS_SEC
            ? 'lane'
            : now.goldLead > 0
              ? 'lead'
              : 'safety',
        ]),
    ],
  };
}
