import {
  at,
  LANING_ENDS_SEC,
  mapAreaOf,
  type DeathScene,
  type ReplayView,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {
  heroLines,
  isWithin,
  section,
  tally,
  type Asking,
  type Facts,
} from './answer';
import {worstEnemyOf} from './enemies';
import {adviceOn} from './oneDeath';

const DYING = [
  'caught_alone',
  'risky_laning',
  'first_in',
  'going_in_alone',
  'overstaying',
  'rushing_back',
  'dying_often',
];

export function remediesFor(
  asking: Asking,
  view: ReplayView,
  worst: DeathScene,
  isWhole: boolean,
): Facts {
  const [advice] =
    isWhole && DYING.includes(asking.review.habitKind)
      ? [section('drill')]
      : adviceOn(view, worst, 'all');
  const setting = worst.timeSec <= LANING_ENDS_SEC ? 'lane' : 'safety';
  return [
    advice ||
      (worst.killer !== null &&
        heroLines(asking, worst.killer, ['against', setting])),
    asking.want === 'advice' &&
      heroLines(asking, view.player, ['playing', setting]),
  ];
}

export function scoreboardAdvice(asking: Asking): Facts {
  const enemy = worstEnemyOf(asking);
  return [
    {kind: 'worstEnemy', player: enemy, by: 'damage'},
    heroLines(asking, enemy, ['against', 'safety']),
    heroLines(asking, asking.me.player, ['playing', 'safety']),
  ];
}

export function patternOf(
  {player}: ReplayView,
  scenes: DeathScene[],
): ChatFact & {kind: 'deathPattern'} {
  const inFights = scenes.filter(({fight}) => fight);
  const inLane = scenes.filter(
    ({fight, timeSec}) => !fight && timeSec <= LANING_ENDS_SEC,
  ).length;
  return {
    kind: 'deathPattern',
    player,
    total: scenes.length,
    inFights: inFights.length,
    first: inFights.filter(({fight}) => fight?.alliesDeadBefore === 0).length,
    inLane,
    alone: scenes.length - inFights.length - inLane,
  };
}

export function placesOf(
  {party, study, span}: Asking,
  {replay, match}: ReplayView,
  players: number[],
): ChatFact {
  // A fight's places count revivals too, so each player keeps only as many as they had deaths in it.
  const places = replay.fights.flatMap(
    ({parts, deaths: died, firstDeathSec}) =>
      isWithin(span, firstDeathSec)
        ? players.flatMap(
            player =>
              parts?.[player]?.deathPlaces.slice(
                0,
                died.filter(death => death.player === player).length,
              ) ?? [],
          )
        : [],
  );
  return {
    kind: 'places',
    party,
    rows: tally(places.map(place => mapAreaOf(place, match.patch))),
    total: players.reduce(
      (sum, player) => sum + at(study.match.players, player).deaths,
      0,
    ),
  };
}
