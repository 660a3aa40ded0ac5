import {
  at,
  holds,
  maxBy,
  pointsLost,
  priceOf,
  sideOf,
  untimedDeaths,
  type DeathScene,
} from '@gma/analysis';
import {
  deathList,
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
import {
  patternOf,
  placesOf,
  remediesFor,
  scoreboardAdvice,
} from './deathCauses';
import {figure, ranked} from './figures';
import {figureOf, timeDeadOf, truthsOf} from './measures';
import {oneDeath} from './oneDeath';

export function deaths(asking: Asking): Answer {
  const {view, me, party, heroes, span, place, rank, want, has, isMine} =
    asking;
  const ally = heroes.find(
    hero => hero !== party && sideOf(hero) === view.side,
  );
  if (isMine && ally !== undefined) {
    // "Was I dying for my cores" is no question about their deaths.
    if (asking.claim === 'happened') {
      return {facts: [note('untracked')], isUnknown: true};
    }
    return deaths({
      ...asking,
      party: ally,
      view: at(asking.study.views, ally),
      isMine: false,
      heroes: [ally],
    });
  }
  const total = figureOf(asking, party, 'deaths');
  if (typeof party !== 'number') {
    return party === 'us' &&
      !has('mates') &&
      (momentOf(asking) !== null || want === 'advice')
      ? deaths({...asking, party: me.player, isMine: true})
      : teamDeaths(asking, party);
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
    heroes.find(hero => sideOf(hero) !== view.side) ??
    (!isMine && has('me') && has('kill') ? me.player : null);
  const setting =
    has('alone') === has('fight') ? null : has('alone') ? 'alone' : 'fight';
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
    (place !== null &&
      !(
        (has('fight', 'high') || want === 'count') &&
        !has('one') &&
        place === 1
      )) ||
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
  if (place === 1) {
    const pattern = patternOf(view, view.scenes);
    return {
      truths: {
        happened: pattern.first > 0,
        high: pattern.first > pattern.inFights / 3,
      },
      facts: [
        {
          kind: 'diedFirst',
          player: party,
          times: scenes
            .filter(({fight}) => fight?.alliesDeadBefore === 0)
            .map(scene => scene.timeSec),
        },
        pattern.total > 0 && pattern,
        isMine &&
          wantsReasons(asking) &&
          heroLines(asking, party, ['playing', 'fight']),
      ],
    };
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
  const list = deathList(party, listed, span, killer, setting);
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
        (asking.claim || has('alone', 'how')) && isWhole && worst
          ? patternOf(view, scenes)
          : untimed,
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
      ...(isMine ? remediesFor(asking, view, worst, isWhole) : []),
    ],
  };
}

function teamDeaths(asking: Asking, team: 'us' | 'them'): Answer {
  const {me, want, span} = asking;
  const players = playersOf(team, me);
  if (want === 'where' && me.replay) {
    return {facts: [placesOf(asking, me, [...players])]};
  }
  const totals = figure({
    ...asking,
    measure: 'deaths',
    rank: null,
    want: 'fact',
  });
  const killers = tally(
    me.replay?.deaths.flatMap(({player, killer, timeSec}) =>
      players.includes(player) && isWithin(span, timeSec) ? (killer ?? []) : [],
    ) ?? [],
  );
  const isExplained = wantsReasons(asking) || want === 'whatIf';
  return {
    ...totals,
    truths: {
      ...totals.truths,
      happened: asking.has('conduct') ? totals.truths?.more : undefined,
      fault: totals.truths?.more,
      won: undefined,
      lost: undefined,
    },
    facts: [
      ...totals.facts,
      ...(totals.isUnknown
        ? []
        : ranked({...asking, rank: 'most'}, 'deaths').facts),
      isExplained &&
        killers.length > 0 && {
          kind: 'killers',
          party: team,
          rows: killers.slice(0, 3),
        },
      isExplained && section('mainCause'),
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
