import {
  at,
  chance,
  clock,
  itemName,
  levelAtXp,
  maxBy,
  otherSide,
  sumBy,
  teamOf,
  times,
  whole,
  type MatchPlayer,
} from '@gma/analysis';
import {keptPurchasesOf} from '../../../packages/analysis/src/builds/purchases';
import {heroIn, type Cast} from './cast';

/** Pieces of text that a right answer must all hold. Null where the coach must decline. */
type Facts = (cast: Cast) => (string | RegExp)[] | null;

const lineOf = ({match}: Cast, player: number): MatchPlayer =>
  at(match.players, player);
const kda = ({kills, deaths, assists}: MatchPlayer): string =>
  `${kills}/${deaths}/${assists}`;
const own = ({timeline, player}: Cast): Cast['timeline']['players'][number] =>
  at(timeline.players, player);
const sample = ({timeline}: Cast, totals: number[], timeSec: number): number =>
  at(totals, timeline.sampleTimes.indexOf(timeSec));
const nthDeath =
  (index: number): Facts =>
  cast => {
    const {timeSec, killer} = at(cast.ownDeaths, index);
    return [clock(timeSec), killer === null ? '' : heroIn(cast, killer)];
  };
const buildOf = ({match}: Cast, player: number): string[] =>
  keptPurchasesOf(match, player)
    .slice(0, 3)
    .map(({item}) => itemName(item));
const named = (cast: Cast, player: number | undefined): string | RegExp =>
  player === cast.player ? /\byou/i : heroIn(cast, player ?? 0);

/** By topic: the facts, read from the match or from its review. */
export const EXPECTATIONS = {
  declined: () => null,
  whyLost: ({review}) => [review.whatLostTheGame],
  turningPoint: ({review}) => [review.whatLostTheGame],
  worstMistake: ({review}) => [
    at(review.mistakes, 0).happened,
    clock(at(review.mistakes, 0).timeSec),
  ],
  secondMistake: ({review}) => [
    at(review.mistakes, 1).happened,
    clock(at(review.mistakes, 1).timeSec),
  ],
  habit: ({review}) => [review.habitPlan.drill],
  strength: ({review}) => [review.strengths[0]?.text ?? 'Nothing'],
  ownGame: ({line}) => [kda(line), 'IMP'],
  lastHits: ({line}) => [`${whole(line.lastHits)} last hit`],
  lastHitsAt10: cast => [
    new RegExp(`\\b${sample(cast, own(cast).lastHits, 600)}\\b`),
    '10:00',
    /last hit/i,
  ],
  gpm: ({line}) => [`${whole(line.gpm)} GPM`, 'usual'],
  xpm: ({line}) => [`${whole(line.xpm)} XPM`],
  denies: ({line}) => [`${line.denies} den`],
  damage: ({line}) => [`${whole(line.heroDamage ?? NaN)} hero damage`],
  towerDamage: ({line}) => [
    `${whole(line.towerDamage ?? NaN)} building damage`,
  ],
  scoreline: ({line}) => [kda(line)],
  wards: cast => [`${own(cast).observerTimes.length} observer`],
  stacks: cast => [`${own(cast).campsStacked} camp`],
  deathCount: ({line}) => [`${line.deaths} deaths`],
  deathTimes: ({ownDeaths}) => ownDeaths.map(({timeSec}) => clock(timeSec)),
  topKiller(cast) {
    const killsBy = (killer: number): number =>
      cast.ownDeaths.filter(death => death.killer === killer).length;
    const top = maxBy(teamOf(otherSide(cast.line.side)), killsBy) ?? 0;
    return [heroIn(cast, top), `killed you ${times(killsBy(top))}`];
  },
  firstDeath: nthDeath(0),
  secondDeath: nthDeath(1),
  killsByFoe(cast) {
    const count = cast.ownDeaths.filter(
      death => death.killer === cast.foe,
    ).length;
    const foe = heroIn(cast, cast.foe);
    return [
      count > 0 ? `${foe} killed you ${times(count)}` : `no kill by ${foe}`,
    ];
  },
  firstBlood: ({deaths}) => [
    clock(deaths.find(death => death.killer !== null)?.timeSec ?? NaN),
  ],
  lane: ({review}) => [review.laneNotes],
  fights: ({review}) => [review.fightNotes],
  worstFight: ({review}) => [
    `fight at ${clock(maxBy(review.fights, fight => -fight.wpSwing)?.startSec ?? NaN)}`,
  ],
  firstFight: ({review}) => [
    `fight at ${clock(at(review.fights, 0).startSec)}`,
  ],
  roshan: ({timeline}) => [
    timeline.roshanKills[0]
      ? clock(timeline.roshanKills[0].timeSec)
      : 'neither',
    'Roshan',
  ],
  firstTower: ({timeline}) => [clock(at(timeline.buildings, 0).timeSec)],
  buyback({timeline, player}) {
    const first = timeline.buybacks.find(buyback => buyback.player === player);
    return first
      ? ['bought back', clock(first.timeSec)]
      : ['never bought back'];
  },
  itemTime: ({item}) => [itemName(item.item), clock(item.boughtSec)],
  bkb(cast) {
    const bought = own(cast).purchases.find(
      ({item}) => item === 'black_king_bar',
    );
    return ['Black King Bar', bought ? clock(bought.timeSec) : 'never bought'];
  },
  build: cast => buildOf(cast, cast.player),
  counter: cast => [heroIn(cast, cast.foe), /Against |no item/],
  foeBuild: cast => [heroIn(cast, cast.foe), ...buildOf(cast, cast.foe)],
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
  chanceAt15: ({review}) => [
    '15:00',
    chance(
      review.winProbability.find(({timeSec}) => timeSec === 900)?.p ?? NaN,
    ),
  ],
  leadAt15(cast) {
    const earned = (team: readonly number[]): number =>
      sumBy(team, player =>
        sample(cast, at(cast.timeline.players, player).gold, 900),
      );
    const lead =
      earned(teamOf(cast.line.side)) -
      earned(teamOf(otherSide(cast.line.side)));
    const rounded = 100 * Math.round(Math.abs(lead) / 100);
    return [
      rounded === 0
        ? 'level'
        : `${whole(rounded)} ${lead > 0 ? 'ahead' : 'behind'}`,
    ];
  },
  levelAt15: cast => [`level ${levelAtXp(sample(cast, own(cast).xp, 900))}`],
  bestChance: () => [/best chance was \d+%/],
  duration: ({match}) => [clock(match.durationSec)],
  skills: () => [/maxed/],
} satisfies Record<string, Facts>;

export type Expectation = keyof typeof EXPECTATIONS;
