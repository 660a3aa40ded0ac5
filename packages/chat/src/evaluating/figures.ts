import {fightsOf, LANING_ENDS_SEC, levelAtXp} from '@gma/analysis';
import type {Figure, Measure, Note, Party} from '@gma/wording';
import {
  habitsOn,
  heroLines,
  judged,
  note,
  playersOf,
  teamOfPlayer,
  unseen,
  wantsReasons,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {fightRecordOf} from './fightMeant';
import {figureOf, timeDeadOf, truthsOf} from './measures';

const FARMING = ['slow_farm', 'farm_gaps', 'lane_last_hits'];
const REMEDIES: Partial<Record<Measure, [Note, habits: string[]]>> = {
  lastHits: ['lastHits', FARMING],
  denies: ['denies', ['few_denies']],
  gpm: ['gpm', FARMING],
  netWorth: ['gpm', FARMING],
  xpm: ['xpm', ['low_levels', 'lane_experience']],
  level: ['xpm', ['low_levels', 'lane_experience']],
  kills: ['killShare', ['low_involvement']],
  assists: ['killShare', ['low_involvement']],
  killShare: ['killShare', ['low_involvement', 'missing_fights']],
  kda: ['avoidDeaths', ['dying_often']],
  heroDamage: ['heroDamage', ['low_damage']],
  towerDamage: ['towerDamage', ['ignoring_towers']],
  healing: ['healing', ['low_healing']],
  campsStacked: ['campsStacked', ['not_stacking']],
  runes: ['runes', []],
  stunSec: ['stunSec', []],
};

/** These have no usual figure, so their rate is judged. */
const PACE: Partial<Record<Measure, Measure>> = {level: 'xpm', netWorth: 'gpm'};
/** Of a figure: a smaller gap to the other side makes it neither good nor bad. */
const NOTABLE_GAP = 0.15;
const MOST_RANKED = 3;

export function figure(asking: Asking): Answer {
  const {party, span, view, rank, want, heroes, has, level} = asking;
  const measure = asking.measure ?? 'kda';
  if (level !== null) {
    const index = view.replay
      ? view.own.xp.findIndex(xp => levelAtXp(xp) >= level)
      : -1;
    return view.replay
      ? {
          facts: [
            {
              kind: 'levelReached',
              player: view.player,
              level,
              bySec: view.replay.timeline.sampleTimes[index] ?? null,
            },
            figureOf(asking, party, 'xp', {fromSec: 0, toSec: LANING_ENDS_SEC}),
          ],
        }
      : unseen(asking, figureOf(asking, party, 'level'));
  }
  const own = figureOf(asking, party, measure, span);
  if (!own) {
    const whole = figureOf(asking, party, measure);
    return unseen(
      asking,
      whole,
      ...(want === 'advice' ? remediesFor(asking, measure) : []),
    );
  }
  if (
    asking.who === 'hero' &&
    heroes.length > 1 &&
    !has('than', 'or', 'against', 'more', 'less', 'who')
  ) {
    const each = heroes.flatMap(
      hero => figureOf(asking, hero, measure, span) ?? [],
    );
    const isBad = each.every(one => truthsOf(one)?.bad);
    return {
      truths: {
        ...judged(!isBad),
        low: isBad,
        happened: each.some(({value}) => value > 0),
      },
      facts: each,
    };
  }
  const rival = rivalOf(asking);
  if (rival !== null) {
    return compared(asking, own, [
      rival,
      ...heroes.filter(hero => hero !== party && hero !== rival),
    ]);
  }
  if (
    rank !== null ||
    want === 'who' ||
    (has('than') && has('mates', 'everyone', 'us'))
  ) {
    return ranked(asking, measure);
  }
  const isFarm = measure === 'gpm' && typeof party === 'number';
  const fought =
    view.replay &&
    measure === 'killShare' &&
    typeof party === 'number' &&
    fightRecordOf(view, fightsOf(view));
  // With no usual figure there is no verdict.
  const isLow = own.usual ? own.usual.band === 'below' : undefined;
  return {
    truths: has('passive')
      ? {happened: isLow, low: isLow, high: isLow, should: isLow, fault: isLow}
      : truthsOf(
          (!span && PACE[measure] && figureOf(asking, party, PACE[measure])) ||
            own,
        ),
    facts: [
      own,
      fought,
      has('passive') && figureOf(asking, party, 'gpm'),
      isFarm && figureOf(asking, party, 'lastHits', span),
      (measure === 'lastHits' || isFarm) &&
        !span &&
        !view.support &&
        figureOf(asking, party, 'lastHits', {
          fromSec: 0,
          toSec: LANING_ENDS_SEC,
        }),
      !span && PACE[measure] && figureOf(asking, party, PACE[measure]),
      ...(measure === 'kda'
        ? (['kills', 'deaths', 'assists'] as const).map(part =>
            figureOf(asking, party, part),
          )
        : []),
      ...(wantsReasons(asking) ? remediesFor(asking, measure) : []),
    ],
  };
}

function remediesFor(asking: Asking, measure: Measure): Facts {
  const {view, isMine, want} = asking;
  const [tip, habits = []] = REMEDIES[measure] ?? [];
  const known = habitsOn(asking, habits);
  return [
    ...(['gpm', 'xpm', 'lastHits', 'heroDamage'].includes(tip ?? '') &&
    typeof asking.party === 'number'
      ? [
          view.replay &&
            view.lane &&
            tip !== 'heroDamage' &&
            want === 'why' &&
            ({kind: 'lane', player: view.player, result: view.lane} as const),
          timeDeadOf(view) ??
            (want === 'why' && figureOf(asking, view.player, 'deaths')),
        ]
      : []),
    ...known,
    isMine &&
      known.length === 0 &&
      tip &&
      note(tip === 'gpm' && view.support ? 'supportFarm' : tip),
    isMine &&
      want === 'advice' &&
      measure === 'heroDamage' &&
      heroLines(asking, view.player, ['playing', 'fight']),
  ];
}

function rivalOf({
  party,
  heroes,
  me,
  has,
  rank,
  want,
  study,
}: Asking): Party | null {
  if (typeof party !== 'number') {
    return rank !== null || want === 'who'
      ? null
      : party === 'us'
        ? 'them'
        : 'us';
  }
  const counterpart = playersOf('them', me).find(
    enemy => study.positions[enemy] === me.position,
  );
  const isVersusMe =
    party !== me.player &&
    has('me') &&
    has('than', 'against', 'or', 'more', 'less');
  return isVersusMe
    ? me.player
    : (heroes.find(hero => hero !== party) ??
        (party === me.player && has('them') && rank === null && want !== 'who'
          ? (counterpart ?? null)
          : null));
}

function compared(asking: Asking, own: Figure, rivals: Party[]): Answer {
  const {measure, span, party, value} = own;
  const rows = [
    {party, value},
    ...rivals.flatMap(rival => figureOf(asking, rival, measure, span) ?? []),
  ].map(row => ({party: row.party, value: row.value}));
  const gap = value - (rows[1]?.value ?? value);
  const lead = measure === 'deaths' ? -gap : gap;
  const isShort = lead < -NOTABLE_GAP * value;
  return {
    truths: {
      more: gap > 0,
      high: gap > 0,
      less: gap < 0,
      low: gap < 0,
      better: lead > 0,
      worse: lead < 0,
      good: !isShort,
      bad: isShort,
      won: lead > 0,
      lost: lead < 0,
    },
    facts: [
      {
        kind: 'comparison',
        measure,
        span,
        rows:
          asking.want === 'who' ? rows.sort((a, b) => b.value - a.value) : rows,
      },
      ...(wantsReasons(asking)
        ? remediesFor(asking, asking.measure ?? measure)
        : []),
    ],
  };
}

export function ranked(asking: Asking, named: Measure): Answer {
  const {span, rank, has, me, view, who, claim} = asking;
  const scope = has('them')
    ? 'them'
    : has('us') || (has('conduct') && !has('everyone'))
      ? 'us'
      : who === 'hero' && !has('everyone')
        ? teamOfPlayer(view.player, me)
        : 'all';
  const players =
    scope === 'all'
      ? [...playersOf('us', me), ...playersOf('them', me)]
      : playersOf(scope, me);
  const figures = players.flatMap(
    player => figureOf(asking, player, named, span) ?? [],
  );
  const [first] = figures;
  if (!first) {
    return unseen(asking);
  }
  const lowestFirst =
    rank === 'least' || rank === (named === 'deaths' ? 'best' : 'worst');
  const rows = figures
    .map(({party, value}) => ({party: party as number, value}))
    .sort((a, b) => (lowestFirst ? a.value - b.value : b.value - a.value));
  const own = rows.find(row => row.party === view.player);
  const above = rows.filter(({value}) => value > (own?.value ?? 0)).length;
  const [isTop, isBottom] = [
    above === 0,
    rows.every(({value}) => value >= (own?.value ?? 0)),
  ];
  const shown = rows.slice(0, scope === 'all' ? MOST_RANKED : undefined);
  return {
    truths: own && {
      most: isTop,
      more: isTop,
      least: isBottom,
      less: isBottom,
      best: named === 'deaths' ? isBottom : isTop,
      worst: named === 'deaths' ? isTop : isBottom,
    },
    focus: {player: rows[0]?.party},
    facts: [
      {
        kind: 'ranking',
        measure: first.measure,
        span,
        scope,
        lowestFirst,
        rows: shown,
        asked:
          own && own !== rows[0] && (claim || !shown.includes(own))
            ? {...own, place: above + 1}
            : null,
      },
    ],
  };
}
