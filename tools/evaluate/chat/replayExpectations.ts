import {at, levelAtXp, maxBy, otherSide, sumBy, teamOf} from '@gma/analysis';
import {chance, clock, times, whole} from '@gma/wording';
import {heroIn, type Cast, type Facts, type Logs} from './cast';

type Replayed = Cast & Logs;

const own = ({
  timeline,
  player,
}: Replayed): Logs['timeline']['players'][number] =>
  at(timeline.players, player);
const sample = (
  {timeline}: Replayed,
  totals: number[],
  timeSec: number,
): number => at(totals, timeline.sampleTimes.indexOf(timeSec));
const nthDeath =
  (index: number) =>
  (cast: Replayed): Facts => {
    const {timeSec, killer} = at(cast.ownDeaths, index);
    return [clock(timeSec), killer === null ? '' : heroIn(cast, killer)];
  };

/** By topic, what only a replay shows. Of a scoreboard, the coach must say that it cannot know. */
export const OF_A_REPLAY = {
  secondMistake: ({review}) => [
    at(review.mistakes, 1).happened,
    clock(at(review.mistakes, 1).timeSec),
  ],
  lastHitsAt10: cast => [
    new RegExp(`\\b${sample(cast, own(cast).lastHits, 600)}\\b`),
    '10:00',
    /last hit/i,
  ],
  wards: cast => [`${own(cast).observerTimes.length} observer`],
  stacks: cast => [`${own(cast).campsStacked} camp`],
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
  turningPoint: ({review}) => [
    review.result === 'win' ? review.verdict : review.whatLostTheGame,
  ],
  scare: ({review}) => [review.whatLostTheGame],
  extremeChance: ({review}) => [
    review.result === 'win' ? /lowest chance was \d+%/ : /best chance was \d+%/,
  ],
  closing: ({match}) => ['90%', clock(match.durationSec)],
  deathsBy15: ({ownDeaths}) => [
    new RegExp(
      `\\b${ownDeaths.filter(({timeSec}) => timeSec <= 900).length} death`,
    ),
    '15:00',
  ],
  wardsAfter15: cast => [
    `placed ${own(cast).observerTimes.filter(timeSec => timeSec >= 900).length} observer`,
  ],
} satisfies Record<string, (cast: Replayed) => Facts>;
