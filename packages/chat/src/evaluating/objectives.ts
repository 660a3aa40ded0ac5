import {
  at,
  findingsOf,
  holds,
  otherSide,
  takenBetween,
  type Objective,
  type ReplayView,
} from '@gma/analysis';
import type {ChatFact, Span} from '@gma/wording';
import {
  isWithin,
  judged,
  momentOf,
  NEAR_SEC,
  note,
  nth,
  playersOf,
  section,
  unseen,
  wantsReasons,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {deaths} from './deaths';
import {fightMeant} from './fightMeant';
import {figureOf} from './measures';
import {findingOf} from './oneDeath';

const UNCONVERTED = [
  'unconverted_fight',
  'unconverted_pick_offs',
  'unconverted_kill',
  'idle_aegis',
];

const FOLLOW_UP_SEC = 150;
const DIEBACK_SEC = 90;
const ALL_BARRACKS = 6;
const AEGIS_LIFE_SEC = 300;
const KINDS = ['roshan', 'tormentor', 'barracks', 'tower'] as const;

/** The openings that the team left unused. */
export function conversionsOf(
  me: ReplayView,
  span: Span | null,
  kinds = UNCONVERTED,
): Facts {
  return findingsOf(me)
    .filter(
      ({kind, timeSec}) => kinds.includes(kind) && isWithin(span, timeSec),
    )
    .slice(-2)
    .map(finding => findingOf(finding, me, 'all'));
}

export function objectives(asking: Asking): Answer {
  const {me, has, who, place, want, lane: named} = asking;
  const isDefence = has('defend') || who === 'them' || has('lost');
  const tip = note(
    isDefence && !has('roshan') ? 'defendBase' : 'takeObjectives',
  );
  if (!me.replay) {
    const damage =
      !has('roshan', 'tormentor') &&
      figureOf(asking, asking.party, 'towerDamage');
    // A scoreboard does show which buildings stood at the end, but a Match does not keep that.
    return damage !== false && has('tower', 'barracks') && want !== 'advice'
      ? {facts: [note('buildingsUnread'), damage], isUnknown: true}
      : unseen(asking, damage, want === 'advice' && tip);
  }
  const {replay, side} = me;
  const kind = KINDS.find(each => has(each)) ?? null;
  const timeSec = momentOf(asking);
  const fight =
    has('fight') || (has('after') && timeSec !== null)
      ? fightMeant(asking, me)
      : null;
  const heldSec =
    has('aegis') && !has('after') ? (fight?.firstDeathSec ?? timeSec) : null;
  const span =
    heldSec !== null
      ? {
          fromSec: Math.max(0, heldSec - AEGIS_LIFE_SEC),
          toSec: heldSec + NEAR_SEC,
        }
      : fight
        ? {
            fromSec: fight.firstDeathSec,
            toSec: Math.min(fight.endSec + FOLLOW_UP_SEC, me.match.durationSec),
          }
        : timeSec === null || want === 'count'
          ? asking.span
          : {
              fromSec: Math.max(0, timeSec - NEAR_SEC),
              toSec: timeSec + FOLLOW_UP_SEC,
            };
  const fits = (objective: Objective): boolean =>
    (kind === null || objective.kind === kind) &&
    (named === null || objective.lane === named) &&
    isWithin(span, objective.timeSec);
  const isOwned = (team: 'us' | 'them'): Objective[] =>
    takenBetween(
      replay.objectives,
      team === 'us' ? side : otherSide(side),
      -Infinity,
      Infinity,
    ).filter(fits);
  const teams = isDefence
    ? (['them', 'us'] as const)
    : (['us', 'them'] as const);
  const one =
    place === null || fight
      ? undefined
      : nth(
          has('us', 'them', 'me')
            ? isOwned(teams[0])
            : replay.objectives.filter(fits),
          place,
        );
  const [ours, theirs] = [isOwned('us'), isOwned('them')];
  const lists: ChatFact[] = one
    ? [
        {
          kind: 'objectives',
          party: one.takenBy === side ? 'us' : 'them',
          objective: kind,
          taken: [one],
          span,
        },
      ]
    : teams.map(party => ({
        kind: 'objectives',
        party,
        objective: kind,
        taken: isOwned(party),
        span,
      }));
  const pickups = replay.timeline.aegises.filter(aegis =>
    one
      ? Math.abs(aegis.timeSec - one.timeSec) <= NEAR_SEC
      : isWithin(span, aegis.timeSec),
  );
  const missed = conversionsOf(
    me,
    span,
    kind === 'roshan'
      ? ['free_roshan', ...UNCONVERTED]
      : isDefence
        ? ['free_building']
        : UNCONVERTED,
  );
  const isJudged =
    wantsReasons(asking) ||
    (asking.claim !== null && asking.claim !== 'happened');
  const pickup =
    has('aegis') &&
    isJudged &&
    pickups.findLast(({player}) => playersOf('us', me).includes(player));
  const held = pickup && {
    fromSec: pickup.timeSec + 1,
    toSec: pickup.timeSec + AEGIS_LIFE_SEC,
  };
  const hasMissed = missed.length > 0;
  return {
    truths: {
      happened: has('megas')
        ? (isDefence ? theirs : ours).length === ALL_BARRACKS
        : has('aegis') && has('everyone')
          ? pickups.length > 0
          : has('aegis') && typeof asking.party === 'number'
            ? pickups.some(({player}) => player === asking.party)
            : (isDefence ? theirs : ours).length > 0,
      lost: theirs.length > 0,
      ...(asking.who !== 'hero' &&
        judged(!hasMissed && ours.length >= theirs.length)),
      should: hasMissed,
      possible: hasMissed,
      late: hasMissed,
      more: ours.length > theirs.length !== isDefence,
    },
    focus: {timeSec: one?.timeSec ?? fight?.firstDeathSec},
    facts: [
      ...lists,
      kind === 'roshan' && pickups.length > 0 && {kind: 'aegises', pickups},
      held && {
        kind: 'objectives',
        party: 'us',
        objective: null,
        span: held,
        taken: takenBetween(replay.objectives, side, held.fromSec, held.toSec),
      },
      ...(isJudged
        ? hasMissed
          ? missed
          : [
              !isDefence && note('noOpening'),
              want === 'why' ? section('mainCause') : want === 'advice' && tip,
            ]
        : []),
    ],
  };
}

export function buybacks(asking: Asking): Answer {
  const {me, want, has, isMine} = asking;
  if (!me.replay || !holds(me.replay.timeline, 'kills')) {
    return unseen(asking, want === 'advice' && note('useBuyback'));
  }
  const {replay} = me;
  const timeSec = momentOf(asking);
  const span =
    timeSec === null
      ? asking.span
      : {
          fromSec: Math.max(0, timeSec - NEAR_SEC),
          toSec: timeSec + FOLLOW_UP_SEC,
        };
  const parties =
    want === 'who' && !has('us', 'them')
      ? (['us', 'them'] as const)
      : [asking.party];
  const lists = parties.map(party => ({
    kind: 'buybacks' as const,
    party,
    span,
    buybacks: replay.timeline.buybacks
      .filter(
        each =>
          playersOf(party, me).includes(each.player) &&
          isWithin(span, each.timeSec),
      )
      .map(({player, timeSec: boughtSec}) => ({
        player,
        timeSec: boughtSec,
        diedSec:
          at(replay.deathsOf, player).find(
            death =>
              death.timeSec > boughtSec &&
              death.timeSec <= boughtSec + DIEBACK_SEC,
          )?.timeSec ?? null,
      })),
  }));
  const all = lists.flatMap(list => list.buybacks);
  const wasted = isMine
    ? conversionsOf(me, span, ['death_after_buyback', 'idle_buyback'])
    : [];
  const isBad = wasted.length > 0 || all.some(({diedSec}) => diedSec !== null);
  const costly = me.scenes.findLast(
    scene =>
      !scene.boughtBack &&
      isWithin(span, scene.timeSec) &&
      scene.conceded.some(
        ({kind}) => kind === 'barracks' || kind === 'ancient',
      ),
  );
  const isJudged =
    wantsReasons(asking) ||
    want === 'whatIf' ||
    (asking.claim !== null && asking.claim !== 'happened');
  return {
    truths: {
      happened: has('held') ? undefined : all.length > 0,
      // One wasted buyback says nothing of the others.
      ...((all.length === 1 || (all.length > 1 && !isBad)) && {
        ...judged(!isBad),
        should: !isBad,
        shouldNot: isBad,
      }),
    },
    focus: {timeSec: all.at(-1)?.timeSec},
    facts: [
      ...lists,
      ...(isJudged ? wasted : []),
      ...(isMine && isJudged && all.length === 0 && costly
        ? deaths({
            ...asking,
            want: 'fact',
            claim: null,
            span: {fromSec: costly.timeSec, toSec: costly.timeSec},
          }).facts.slice(0, 1)
        : []),
      (has('held') || (isJudged && all.length === 0)) && note('buybackUnknown'),
      isJudged && wasted.length === 0 && note('useBuyback'),
    ],
  };
}
