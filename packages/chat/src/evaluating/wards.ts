import {holds, mapAreaOf, sideOf, WARD_LIFE_SEC} from '@gma/analysis';
import {
  habitsOn,
  isWithin,
  momentOf,
  note,
  playersOf,
  section,
  tally,
  unseen,
  wantsReasons,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {fightMeant} from './fightMeant';
import {figure, ranked} from './figures';
import {figureOf, truthsOf} from './measures';

export function wards(asking: Asking): Answer {
  const {me, party, span, has, want, rank, heroes, isMine} = asking;
  const remedies: Facts =
    party === me.player || party === 'us'
      ? [
          section('wards'),
          ...(wantsReasons(asking)
            ? [
                note(
                  has('deward') && !has('wardsLost')
                    ? 'findWards'
                    : 'placeWards',
                ),
              ]
            : []),
        ]
      : [];
  if (!me.replay || !holds(me.replay.timeline, 'wardTimes')) {
    return unseen(asking, ...(want === 'advice' ? remedies.slice(1) : []));
  }
  const measure = has('deward')
    ? 'observersKilled'
    : has('sentry')
      ? 'sentries'
      : 'observers';
  const {timeline} = me.replay;
  const isLoss =
    has('wardsLost') ||
    (has('deward', 'kill', 'hurt', 'die') &&
      (asking.who === 'them' || has('ownWards')));
  const fight = has('fight', 'roshan')
    ? fightMeant({...asking, topic: 'fights'}, me)
    : null;
  const timeSec =
    fight?.firstDeathSec ??
    (has('roshan') ? timeline.roshanKills.at(-1)?.timeSec : null) ??
    (want === 'count' ? null : momentOf(asking));
  if (timeSec !== null && !isLoss && holds(timeline, 'wardPlaces')) {
    const team = party === 'them' ? party : 'us';
    const standing = timeline.wards.filter(
      ({kind, player, end, timeSec: placedSec}) =>
        kind === 'observer' &&
        playersOf(team, me).includes(player) &&
        placedSec <= timeSec &&
        timeSec < (end?.timeSec ?? placedSec + WARD_LIFE_SEC.observer),
    );
    return {
      truths: standing.length === 0 ? {happened: false, good: false} : {},
      focus: {timeSec},
      facts: [
        {
          kind: 'wardsStanding',
          party: team,
          timeSec,
          areas: standing.map(each => mapAreaOf(each, me.match.patch)),
        },
      ],
    };
  }
  if (isLoss || has('where', 'spots')) {
    const owner =
      isLoss &&
      (party === 'them' ||
        (typeof party === 'number' && sideOf(party) !== me.side))
        ? has('me')
          ? me.player
          : 'us'
        : party;
    const ward = has('sentry') ? 'sentry' : 'observer';
    const placed = timeline.wards.filter(
      each =>
        each.kind === ward &&
        playersOf(owner, me).includes(each.player) &&
        isWithin(span, each.timeSec),
    );
    const lost = placed.filter(
      ({end, player}) =>
        end?.destroyed &&
        (end.destroyer === null || sideOf(end.destroyer) !== sideOf(player)),
    );
    const rows = tally(
      (isLoss ? lost : placed).map(each => mapAreaOf(each, me.match.patch)),
    ).slice(0, 3);
    const isMany = lost.length > placed.length / 3;
    return !holds(timeline, isLoss ? 'wardEnds' : 'wardPlaces')
      ? unseen(asking, figureOf(asking, owner, 'observers'))
      : {
          truths: {
            happened: lost.length > 0,
            high: isMany,
            bad: isMany,
            good: !isMany,
          },
          facts: [
            isLoss || (has('spots') && holds(timeline, 'wardEnds'))
              ? {
                  kind: 'wardsLost',
                  party: owner,
                  ward,
                  placed: placed.length,
                  destroyed: lost.length,
                  by: tally(lost.flatMap(({end}) => end?.destroyer ?? [])),
                }
              : figureOf(asking, owner, 'observers', span),
            rows.length > 0 &&
              ward === 'observer' && {
                kind: 'wardPlaces',
                party: owner,
                rows,
                wereLost: isLoss,
              },
            ...(wantsReasons(asking) ? remedies : []),
          ],
        };
  }
  if (rank !== null || want === 'who') {
    return ranked(asking, measure);
  }
  // A core who asks about "the wards" means the team's.
  const whose = isMine && !has('me') && !me.support ? 'us' : party;
  const own = figureOf(asking, whose, measure, span);
  if (
    typeof whose !== 'number' ||
    has('them') ||
    (heroes.length > 0 && has('than', 'or')) ||
    heroes.some(hero => hero !== whose)
  ) {
    const answer = figure({...asking, party: whose, measure, want: 'fact'});
    const truths =
      typeof whose === 'number'
        ? answer.truths
        : {...answer.truths, happened: (own?.value ?? 0) > 0};
    return {
      ...answer,
      truths: {...truths, fault: truths?.bad, should: truths?.bad},
      facts: [...answer.facts, ...remedies],
    };
  }
  return own
    ? {
        truths: truthsOf(own),
        facts: [
          own,
          ...(measure === 'observers' && want !== 'count'
            ? [
                figureOf(asking, whose, 'sentries', span),
                figureOf(asking, whose, 'observersKilled', span),
              ]
            : []),
          ...remedies,
          ...(wantsReasons(asking)
            ? habitsOn(asking, [
                'thin_vision',
                'leaving_wards',
                'predictable_wards',
              ])
            : []),
        ],
      }
    : unseen(asking);
}
