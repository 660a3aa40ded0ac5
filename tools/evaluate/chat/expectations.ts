import {
  at,
  finalItemsOf,
  itemName,
  keptPurchasesOf,
  maxBy,
  otherSide,
  sumBy,
  teamOf,
  type MatchPlayer,
} from '@gma/analysis';
import {clock, percent, whole} from '@gma/wording';
import {bigItem} from '@gma/analysis/fitting';
import {heroIn, lineOf, type Cast, type Facts} from './cast';

const kda = ({kills, deaths, assists}: MatchPlayer): string =>
  `${kills}/${deaths}/${assists}`;
const buildOf = ({match, logs}: Cast, player: number): string[] =>
  (logs
    ? keptPurchasesOf(match, player).map(({item}) => item)
    : finalItemsOf(match, player)
        .map(({key}) => key)
        .filter(bigItem)
  )
    .slice(0, 3)
    .map(itemName);
const named = (cast: Cast, player: number | undefined): string | RegExp =>
  player === cast.player ? /\byou/i : heroIn(cast, player ?? 0);
const teamTotal = (
  cast: Cast,
  field: 'kills' | 'netWorth' | 'heroDamage',
  side = cast.line.side,
): number => sumBy(teamOf(side), player => lineOf(cast, player)[field] ?? NaN);

/** By topic, for any game: the facts, read from the match or from its review. */
export const OF_ANY_GAME = {
  whyLost: ({review}) => [review.whatLostTheGame],
  habit: ({review}) => [review.habitPlan.drill],
  strength: ({review}) => [review.strengths[0]?.text ?? 'Nothing'],
  ownGame: ({line}) => [kda(line), 'IMP'],
  lastHits: ({line}) => [`${whole(line.lastHits)} last hit`],
  gpm: ({line}) => [`${whole(line.gpm)} GPM`, 'usual'],
  xpm: ({line}) => [`${whole(line.xpm)} XPM`],
  denies: ({line}) => [`${line.denies} den`],
  damage: ({line}) => [`${whole(line.heroDamage ?? NaN)} hero damage`],
  towerDamage: ({line}) => [
    `${whole(line.towerDamage ?? NaN)} building damage`,
  ],
  scoreline: ({line}) => [kda(line)],
  deathCount: ({line}) => [`${line.deaths} deaths`],
  foeGame: cast => [heroIn(cast, cast.foe), kda(lineOf(cast, cast.foe))],
  foeGpm: cast => [
    heroIn(cast, cast.foe),
    `${whole(lineOf(cast, cast.foe).gpm)} GPM`,
  ],
  bothGpm: cast =>
    [cast.player, cast.foe].map(
      player => `${whole(lineOf(cast, player).gpm)} GPM`,
    ),
  allyGame: cast => [heroIn(cast, cast.ally), kda(lineOf(cast, cast.ally))],
  allyDeaths: cast => [
    `${heroIn(cast, cast.ally)} had ${lineOf(cast, cast.ally).deaths} death`,
  ],
  topDamage(cast) {
    const top = maxBy(
      [...cast.match.players.keys()],
      player => lineOf(cast, player).heroDamage ?? 0,
    );
    return [
      named(cast, top),
      whole(lineOf(cast, top ?? 0).heroDamage ?? NaN),
      'the most',
    ];
  },
  topDeaths(cast) {
    const top = maxBy(
      teamOf(cast.line.side),
      player => lineOf(cast, player).deaths,
    );
    return [
      named(cast, top),
      `${lineOf(cast, top ?? 0).deaths} deaths, the most`,
    ];
  },
  bestAlly: cast => [
    kda(
      lineOf(
        cast,
        maxBy(teamOf(cast.line.side), player => at(cast.study.imps, player)) ??
          0,
      ),
    ),
    'best',
  ],
  duration: ({match}) => [clock(match.durationSec)],
  counter: cast => [heroIn(cast, cast.foe), /Against |no item/],
  whyWon: ({review}) => [
    review.result === 'win' ? review.verdict : review.whatLostTheGame,
  ],
  worstMistake: ({
    review: {
      mistakes: [worst],
    },
  }) =>
    worst ? [worst.happened, clock(worst.timeSec)] : ['only a scoreboard'],
  build: cast => buildOf(cast, cast.player),
  foeBuild: cast => [heroIn(cast, cast.foe), ...buildOf(cast, cast.foe)],
  item({match, player, item}) {
    const [first] = keptPurchasesOf(match, player);
    return [
      itemName(item),
      first ? clock(first.boughtSec) : 'finished the game with',
    ];
  },
  assists: ({line}) => [`${line.assists} assist`],
  killShare: cast => [
    percent((cast.line.kills + cast.line.assists) / teamTotal(cast, 'kills')),
  ],
  netWorth: ({line}) => [whole(line.netWorth ?? NaN)],
  level: ({line}) => [`level ${line.level}`],
  killScore: cast =>
    [cast.line.side, otherSide(cast.line.side)].map(
      side => new RegExp(`\\b${teamTotal(cast, 'kills', side)}\\b`),
    ),
  teamDamage: cast => [whole(teamTotal(cast, 'heroDamage'))],
  teamGame: cast =>
    teamOf(cast.line.side).map(player => kda(lineOf(cast, player))),
} satisfies Record<string, (cast: Cast) => Facts>;
