import {
  at,
  holds,
  LANING_ENDS_SEC,
  mapAreaOf,
  maxBy,
  pointsLost,
  priceOf,
  untimedDeaths,
  type DeathScene,
  type ReplayView,
} from '@gma/analysis';
import type {ChatFact} from '@gma/wording';
import {
  habitsOn,
  heroLines,
  isWithin,
  momentOf,
  NEAR_SEC,
  nearest,
  note,
  nth,
  playersOf,
  section,
  tally,
  unseen,
  wantsReasons,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {worstEnemyOf} from './enemies';
import {figure} from './figures';
import {figureOf, timeDeadOf, truthsOf} from './measures';
import {adviceOn, oneDeath} from './oneDeath';

const DYING = [
  'caught_alone',
  'risky_laning',
  'first_in',
  'going_in_alone',
  'overstaying',
  'rushing_back',
  'dying_often',
];

export function deaths(asking: Asking): Answer {
  const {view, me, party, heroes, span, place, rank, want, has, isMine} =
    asking;
  const total = figureOf(asking, party, 'deaths');
  if (typeof party !== 'number') {
    return want === 'where' && me.replay
      ? {facts: [placesOf(asking, me, [...playersOf(party, me)])]}
      : figure({...asking, measure: 'deaths', rank: 'most'});
  }
  if (!view.replay || !holds(view.replay.timeline, 'kills')) {
    const isOfTotal =
      !span &&
      place === null &&
      heroes.every(hero => hero === party) &&
      ['fact', 'count', 'why', 'advice'].includes(want) &&
      !has('alone', 'fight', 'worst');
    const rest: Facts = [
      total,
      ...(isMine && wantsReasons(asking) ? scoreboardAdvice(asking) : []),
    ];
    return isOfTotal
      ? {
          truths: total ? deathTruths(asking, total) : {},
          facts: [want === 'why' && note('scoreboardOnly'), ...rest],
        }
      : unseen(asking, ...rest);
  }
  const killer =
    heroes.find(hero => hero !== party) ??
    (!isMine && has('me') && has('kill') ? me.player : null);
  const setting = has('alone') ? 'alone' : has('fight') ? 'fight' : null;
  const timeSec = momentOf(asking);
  const isCount = timeSec !== null && want === 'count';
  const scenes = view.scenes.filter(
    scene =>
      (killer === null || scene.killer === killer) &&
      ((timeSec !== null && !isCount) || isWithin(span, scene.timeSec)) &&
      (timeSec !== null ||
        setting === null ||
        (setting === 'fight') === (scene.fight !== null)),
  );
  const costOf = (scene: DeathScene): number =>
    pointsLost(priceOf(view.replay, view.side, scene.timeSec));
  if (
    (timeSec !== null && !isCount) ||
    (place !== null && !(has('fight') && !has('one') && place === 1)) ||
    rank === 'worst' ||
    has('biggest') ||
    want === 'whatIf' ||
    (has('what') && has('fault', 'most', 'hurt'))
  ) {
    const near =
      timeSec === null
        ? undefined
        : nearest(scenes, timeSec, scene => [scene.timeSec, scene.timeSec]);
    const scene =
      near?.entry ??
      (place === null ? maxBy(scenes, costOf) : nth(scenes, place));
    const isFar = timeSec !== null && (near?.offSec ?? 0) > NEAR_SEC;
    const answer = scene && oneDeath(asking, view, scene);
    return !answer
      ? {facts: [note('noSuchDeath'), total], truths: {happened: false}}
      : isFar
        ? {
            ...answer,
            truths: {happened: false},
            facts: [
              {kind: 'nearest', thing: 'death', timeSec},
              ...answer.facts,
            ],
          }
        : answer;
  }
  if (want === 'where') {
    return {facts: [placesOf(asking, view, [party])]};
  }
  const listed = at(view.replay.deathsOf, party).filter(death =>
    setting
      ? scenes.some(scene => scene.timeSec === death.timeSec)
      : (killer === null || death.killer === killer) &&
        isWithin(span, death.timeSec),
  );
  const list: ChatFact = {
    kind: 'deathList',
    party,
    span,
    killer,
    setting,
    deaths: listed.map(death => ({
      timeSec: death.timeSec,
      killer: death.killer,
    })),
  };
  const killers = tally(listed.flatMap(death => death.killer ?? []));
  const isWhole = !span && killer === null && setting === null;
  const untimed =
    isWhole &&
    untimedDeaths(view) > 0 &&
    ({kind: 'untimed', count: untimedDeaths(view)} as const);
  const inSpan =
    killer === null && setting === null
      ? figureOf(asking, party, 'deaths', span)
      : null;
  const truths = inSpan
    ? deathTruths(asking, inSpan)
    : {happened: listed.length > 0, high: listed.length >= 3};
  const focus = {
    player: isMine ? (killer ?? killers[0]?.key) : party,
    timeSec: listed.length === 1 ? listed[0]?.timeSec : undefined,
  };
  if (want === 'who' && killers.length > 0) {
    return {focus, facts: [{kind: 'killers', party, rows: killers}, untimed]};
  }
  if (has('duration') || has('howLong')) {
    return {facts: [timeDeadOf(view), total]};
  }
  const worst = maxBy(scenes, costOf);
  if (
    !worst ||
    !(wantsReasons(asking) || has('conduct') || asking.claim === 'fault')
  ) {
    return {
      truths,
      focus,
      facts: [
        asking.claim && inSpan?.usual && inSpan,
        (!asking.claim || !inSpan?.usual || !isWhole || !worst) && list,
        asking.claim && isWhole && worst ? patternOf(view, scenes) : untimed,
      ],
    };
  }
  return {
    truths,
    focus,
    facts: [
      ...(isWhole ? [total, patternOf(view, scenes)] : [list]),
      isMine && isWhole && asking.review.topKiller
        ? section('topKiller')
        : isWhole &&
          killers.length > 0 && {kind: 'killers', party, rows: killers},
      ...(isMine
        ? isWhole && habitsOn(asking, DYING).length > 0
          ? [
              section(
                DYING.includes(asking.review.habitKind) ? 'drill' : 'topKiller',
              ),
              ...(DYING.includes(asking.review.habitKind)
                ? []
                : adviceOn(view, worst, 'all')),
            ]
          : adviceOn(view, worst, 'all')
        : []),
    ],
  };
}

function deathTruths(
  {has}: Asking,
  total: Parameters<typeof truthsOf>[0],
): Answer['truths'] {
  const truths = truthsOf(total);
  return {...truths, ...(has('conduct') && {happened: truths?.bad})};
}

function scoreboardAdvice(asking: Asking): Facts {
  const enemy = worstEnemyOf(asking);
  return [
    {kind: 'worstEnemy', player: enemy, by: 'damage'},
    heroLines(asking, enemy, ['against', 'safety']),
    heroLines(asking, asking.me.player, ['playing', 'safety']),
  ];
}

function patternOf({player}: ReplayView, scenes: DeathScene[]): ChatFact {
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

function placesOf(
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
