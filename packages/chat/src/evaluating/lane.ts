import {at} from '@gma/analysis';
import {laneOpponentsOf} from '../reading/names';
import {LANING} from '../reading/times';
import {termsOf, UNRECORDED} from '../vocabulary';
import {
  deathList,
  heroLines,
  judged,
  note,
  playersOf,
  unseen,
  wantsReasons,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {deaths} from './deaths';
import {figureOf} from './measures';

export function lane(asking: Asking): Answer {
  const {me, study, has, enemies, want} = asking;
  const faced = laneOpponentsOf(me);
  const isOfAll = has('allLanes') || (has('earlyGame') && asking.who === 'us');
  const isOwnLane =
    (asking.lane === null ||
      asking.lane ===
        (me.replay ? me.own.lane : me.position === 2 && 'middle')) &&
    !isOfAll &&
    (asking.who !== 'hero' || has('me') || want === 'advice');
  const advice: Facts =
    isOwnLane && (wantsReasons(asking) || has('hurt'))
      ? [
          ...(enemies.length > 0 ? enemies : faced).map(enemy =>
            heroLines(asking, enemy, ['against', 'lane']),
          ),
          want === 'advice' &&
            heroLines(asking, me.player, ['playing', 'lane']),
        ]
      : [];
  if (
    want === 'advice' &&
    (has('after', 'behind') || (has('won') && !has('could', 'how')))
  ) {
    return {
      facts: [
        heroLines(asking, me.player, [
          'playing',
          has('lost', 'bad', 'behind') ? 'safety' : 'lead',
        ]),
        note(
          has('lost', 'bad', 'behind') ? 'playFromBehind' : 'takeObjectives',
        ),
      ],
    };
  }
  if (!me.replay) {
    return unseen(
      asking,
      isOwnLane &&
        enemies.length === 0 && {kind: 'likelyLane', opponents: faced},
      ...advice,
    );
  }
  const laner = (name: string): number | undefined =>
    [me.player, ...playersOf('us', me)].find(
      player => me.replay.timeline.players[player]?.lane === name,
    );
  const players = asking.lane
    ? [laner(asking.lane)]
    : isOfAll
      ? ['top', 'middle', 'bottom'].map(laner)
      : [isOwnLane ? me.player : asking.view.player];
  const results = players.flatMap(player => {
    const view = at(study.views, player ?? 0);
    return player !== undefined && view.replay && view.lane
      ? {kind: 'lane' as const, player, result: view.lane}
      : [];
  });
  const count = (outcome: string): number =>
    results.filter(({result}) => result.outcome === outcome).length;
  const [won, lost] = [
    count('won') > count('lost'),
    count('lost') > count('won'),
  ];
  const [only] = results.length === 1 ? results : [];
  const subject =
    asking.who === 'hero' && !isOwnLane
      ? asking.view
      : at(study.views, only?.player ?? me.player);
  const died =
    subject.replay?.deathsOf[subject.player]?.filter(
      ({timeSec}) => timeSec <= LANING.toSec,
    ) ?? [];
  return {
    truths:
      results.length > 0
        ? {
            ...judged(!lost),
            won,
            lost,
            better: won,
            worse: lost,
          }
        : {},
    focus: {player: isOwnLane ? faced[0] : asking.view.player},
    facts: [
      ...(results.length > 0 ? results : [note('noLane')]),
      only &&
        figureOf(
          asking,
          subject.player,
          subject.support ? 'xp' : 'lastHits',
          LANING,
        ),
      only && died.length > 0 && deathList(subject.player, died, LANING),
      ...advice,
    ],
  };
}

/** What no replay records, with the nearest thing that it does. */
export function unrecorded(asking: Asking): Answer {
  const thing = termsOf(UNRECORDED).find(term => asking.has(term)) ?? 'talk';
  const plain: Asking = {
    ...asking,
    span: null,
    terms: [],
    has: term => term === 'alone',
  };
  const near = !asking.me.replay
    ? []
    : thing === 'awareness'
      ? deaths({...plain, want: 'fact', claim: null}).facts
      : thing === 'waves'
        ? lane(plain).facts
        : [];
  const tip =
    asking.want === 'advice' &&
    (thing === 'awareness'
      ? note('avoidDeaths')
      : thing === 'teleport' && note('killShare'));
  return {facts: [note(thing), ...near, tip], isUnknown: true};
}
