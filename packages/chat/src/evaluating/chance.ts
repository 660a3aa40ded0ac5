import {maxBy, outlookAt} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {
  heroLines,
  note,
  section,
  unseen,
  wantsReasons,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {moment} from './moments';
import {conversionsOf} from './objectives';
import {result} from './review';
import {extremesOf, standingAt, WINNABLE} from './standing';

const HOPELESS = 0.1;

export function chance(asking: Asking): Answer {
  const {me, review, has, span, want, who} = asking;
  const isBehind = has('comeback', 'behind');
  const range = extremesOf(asking);
  if (!me.replay || !range) {
    return want === 'why'
      ? {facts: [note('scoreboardOnly'), ...result(asking).facts]}
      : want === 'advice'
        ? {
            facts: [
              note(isBehind ? 'playFromBehind' : 'takeObjectives'),
              heroLines(asking, me.player, [
                'playing',
                isBehind ? 'safety' : 'lead',
              ]),
            ],
          }
        : unseen(asking, {kind: 'outcome'}, section('story'));
  }
  const wantsLead = has('behind', 'lost') === (who === 'them');
  if (span) {
    const now = standingAt(
      me,
      span.fromSec > 0 && span.toSec >= review.durationSec
        ? span.fromSec
        : span.toSec,
    );
    const holds = wantsLead ? now.goldLead > 0 : now.goldLead < 0;
    return {
      truths: has('hopeless')
        ? {happened: now.chance < HOPELESS, lost: now.chance < HOPELESS}
        : has('throw')
          ? {}
          : {
              happened: has('ahead', 'behind') ? holds : undefined,
              won: holds,
              lost: holds,
              possible:
                now.chance >= WINNABLE ||
                (now.chance < HOPELESS ? false : undefined),
            },
      focus: {timeSec: now.timeSec},
      facts: [
        {kind: 'standing', ...now},
        ...(wantsReasons(asking) || has('throw')
          ? moment({
              ...asking,
              span:
                span.fromSec === span.toSec && has('ahead', 'behind')
                  ? {fromSec: 0, toSec: span.toSec}
                  : span,
            }).facts
          : []),
      ],
    };
  }
  const {high, low} = range;
  const isWon = review.result === 'win';
  const [wasAhead, wasBehind] = [
    outlookAt(high.chance) === 'ahead',
    outlookAt(low.chance) === 'behind',
  ];
  const turn = review.turningPoint;
  const wasTurned = isWon ? wasBehind : wasAhead;
  const happened = has('nearly')
    ? isWon
      ? turn !== null
      : wasAhead
    : has('throw')
      ? wasTurned && isWon === (who === 'them')
      : has('comeback')
        ? wasTurned && isWon !== (who === 'them')
        : has('ahead', 'behind')
          ? wantsLead
            ? high.chance > 0.5
            : low.chance < 0.5
          : has('stomp')
            ? isWon
              ? low.chance > 0.5
              : high.chance < 0.5
            : isWon
              ? low.chance < 1 - WINNABLE
              : high.chance >= WINNABLE;
  const index = review.causes.findIndex(
    ({timeSec}) =>
      turn !== null &&
      timeSec !== null &&
      timeSec >= turn.fromSec &&
      timeSec <= turn.toSec,
  );
  const swing: Facts =
    turn && !isWon
      ? [
          {
            kind: 'swing',
            span: turn,
            before: standingAt(me, turn.fromSec).chance,
            after: standingAt(me, turn.toSec).chance,
          },
        ]
      : [];
  const extremes: ChatFact = {
    kind: 'extremes',
    high: isWon && !has('most', 'biggest', 'ahead') ? null : high,
    low: isWon || has('least', 'behind') ? low : null,
  };
  const isAboutTurn = has('throw', 'lost', 'wentWrong') && !isWon;
  const widest =
    has('ahead', 'behind') &&
    (has('biggest', 'most', 'worst') || want === 'count') &&
    maxBy(
      me.replay.timeline.sampleTimes.map(timeSec => standingAt(me, timeSec)),
      ({goldLead}) => (wantsLead ? goldLead : -goldLead),
    );
  if (widest && want !== 'why' && want !== 'advice') {
    return {
      focus: {timeSec: widest.timeSec},
      facts: [{kind: 'standing', ...widest}],
    };
  }
  return {
    truths: {
      happened,
      lost: happened,
      possible: has('lost')
        ? low.chance < 0.5
        : isWon || high.chance >= WINNABLE,
    },
    focus: {timeSec: review.causes[index]?.timeSec ?? turn?.fromSec},
    facts: [
      ...(isAboutTurn ? [...swing, extremes] : [extremes, ...swing]),
      ...(want === 'advice'
        ? has('comeback', 'behind') || (!wasAhead && !has('ahead'))
          ? [
              note('playFromBehind'),
              heroLines(asking, me.player, ['playing', 'safety']),
            ]
          : [
              ...conversionsOf(me, null),
              heroLines(asking, me.player, ['playing', 'lead']),
              note('takeObjectives'),
            ]
        : [
            want === 'why' ||
            has('wentWrong') ||
            (isWon && !has('nearly', 'least'))
              ? section('story')
              : index >= 0
                ? ({kind: 'quote', list: 'causes', index} as const)
                : section('mainCause'),
          ]),
    ],
  };
}
