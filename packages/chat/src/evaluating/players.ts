import {at, METRICS, sideOf, sumBy, type PlayerView} from '@gma/analysis';
import type {ChatFact, PlayerLine} from '@gma/wording';
import {
  heroIdOf,
  heroLines,
  judged,
  playersOf,
  section,
  tally,
  teamOfPlayer,
  wantsReasons,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {bandOf, figureOf} from './measures';
import {purchasesOf} from './purchases';

/** As the review's verdict has it. */
export const NOTABLE_IMP = 10;
const TELLING = [
  'gpm',
  'deaths',
  'heroDamage',
  'killShare',
  'towerDamage',
] as const;

export function lineOf({study}: Asking, player: number): PlayerLine {
  const {kills, deaths, assists} = at(study.match.players, player);
  return {player, kills, deaths, assists, imp: at(study.imps, player)};
}

export function bestFirst(
  asking: Asking,
  players: readonly number[],
): PlayerLine[] {
  return players
    .map(player => lineOf(asking, player))
    .sort((a, b) => b.imp - a.imp);
}

export function placeOf(asking: Asking, player: number): number {
  return (
    bestFirst(
      asking,
      playersOf(teamOfPlayer(player, asking.me), asking.me),
    ).findIndex(line => line.player === player) + 1
  );
}

export function scoreLineOf(asking: Asking, player: number): ChatFact {
  const line = lineOf(asking, player);
  const {gpm, heroDamage} = at(asking.study.match.players, player);
  return {
    kind: 'line',
    ...line,
    gpm,
    heroDamage,
    place: placeOf(asking, player),
    band: bandOf(line.imp, NOTABLE_IMP),
  };
}

/** The figures furthest from the usual, on the side that explains the player's game. */
export function tellingFigures(
  asking: Asking,
  {player, comparisons}: PlayerView,
): Facts {
  const sign = at(asking.study.imps, player) < 0 ? -1 : 1;
  const weight = (metric: (typeof TELLING)[number]): number =>
    sign *
    (METRICS[metric].higherIsBetter ? 1 : -1) *
    (comparisons[metric]?.z ?? 0);
  return TELLING.filter(metric => bandOf(weight(metric)) === 'above')
    .sort((a, b) => weight(b) - weight(a))
    .slice(0, 2)
    .map(metric => figureOf(asking, player, metric));
}

export function causesAbout(asking: Asking, player: number): Facts {
  const index = asking.review.causes.findIndex(
    ({heroIds}) => heroIds[0] === heroIdOf(asking, player),
  );
  return [index >= 0 && {kind: 'quote', list: 'causes', index}];
}

export function performance(asking: Asking): Answer {
  const {view, me, party, heroes, has, rank, want, isMine, review, absentHero} =
    asking;
  if (absentHero !== null) {
    return {facts: [{kind: 'absent', heroId: absentHero}], isUnknown: true};
  }
  const named = [
    ...new Set([
      ...(has('me') && (isMine || has('than', 'or')) ? [me.player] : []),
      ...heroes,
    ]),
  ];
  const {imp} = lineOf(asking, view.player);
  const place = placeOf(asking, view.player);
  if (named.length > 1 || typeof party !== 'number' || want === 'who') {
    const scope =
      named.length > 1
        ? 'named'
        : has('them')
          ? 'them'
          : has('us') || has('carried', 'bad')
            ? 'us'
            : 'all';
    const players =
      scope === 'named'
        ? named
        : scope === 'all'
          ? [...playersOf('us', me), ...playersOf('them', me)]
          : playersOf(scope, me);
    const worstFirst =
      rank === 'worst' ||
      rank === 'least' ||
      has('bad', 'worse') ||
      (has('fault') && view.side === me.side);
    const lines = bestFirst(asking, players);
    const judgedLines = lines.filter(line => line.player !== me.player);
    const isBad =
      judgedLines.filter(line => line.imp <= -NOTABLE_IMP).length >
      judgedLines.length / 2;
    const isAhead =
      named.length > 2
        ? sumBy(lines, line =>
            sideOf(line.player) === view.side ? line.imp : -line.imp,
          ) > 0
        : lines[0]?.player === view.player;
    const shown = (worstFirst ? lines.reverse() : lines).slice(0, 5);
    return {
      truths: {
        ...judged(!isBad),
        ...(scope === 'named' && {better: isAhead, worse: !isAhead}),
      },
      focus: {player: shown[0]?.player},
      facts: [
        {kind: 'ratings', scope, worstFirst, lines: shown},
        wantsReasons(asking) && section('mainCause'),
      ],
    };
  }
  const isExplained =
    !isMine && (wantsReasons(asking) || has('strong', 'hurt'));
  const victims = tally(
    view.replay?.deaths
      .filter(({killer}) => killer === view.player)
      .map(({player}) => player) ?? [],
  );
  const isBad = imp <= -NOTABLE_IMP;
  return {
    truths: {
      ...judged(!isBad),
      happened: has('strong')
        ? imp >= NOTABLE_IMP
        : has('perform', 'strength')
          ? !isBad
          : undefined,
      high: imp >= NOTABLE_IMP,
      possible: has('better', 'more') ? true : undefined,
      low: isBad,
      worse: isBad,
      better: imp >= NOTABLE_IMP,
      best: has('everyone')
        ? imp === Math.max(...asking.study.imps)
        : place === 1,
      worst: has('everyone')
        ? imp === Math.min(...asking.study.imps)
        : place === 5,
    },
    focus: {player: view.player},
    facts: [
      scoreLineOf(asking, view.player),
      ...(isExplained && view.replay
        ? [
            view.lane &&
              ({kind: 'lane', player: view.player, result: view.lane} as const),
            imp > 0 &&
              victims.length > 0 &&
              ({
                kind: 'victims',
                party: view.player,
                rows: victims,
                span: null,
              } as const),
          ]
        : tellingFigures(asking, view)),
      ...(isMine
        ? [
            !has('bad') && section('firstStrength'),
            review.mistakes.length > 0
              ? ({kind: 'mistake', index: 0, part: 'happened'} as const)
              : section('habitEvidence'),
          ]
        : causesAbout(asking, view.player)),
      want === 'advice' &&
        view.side === me.side &&
        heroLines(asking, view.player, ['playing', 'fight']),
      isExplained && imp > 0 && purchasesOf(view, null, 3),
    ],
  };
}
