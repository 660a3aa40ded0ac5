import {at, PRICE_WINDOW_SEC, sumBy} from '@gma/analysis';
import {signOf} from '@gma/analysis/fitting';
import type {Unseen} from './scores';

/** The jumps where a new sample replaces the estimate, towards the leading team. They average zero unless the estimate between samples is biased. */
export function stepsAtSamples(unseen: Unseen[]): number[] {
  return unseen.flatMap(({game, chance}) =>
    game.timeline.sampleTimes.map(timeSec => {
      const estimate = chance.across(timeSec - 1, timeSec).after;
      return (estimate < 0.5 ? -1 : 1) * (chance.at(timeSec) - estimate);
    }),
  );
}

/**
 * Deaths with no other within 30 s either side: the mean drop that the model charges the victim's team,
 * and how far that team's real win rate lay below the model's reading before the death.
 */
export function loneDeaths(
  unseen: Unseen[],
  fromSec: number,
  toSec: number,
): {count: number; charged: number; real: number} {
  const deaths = unseen.flatMap(({game: {timeline, outcome}, chance}) =>
    timeline.deaths
      .filter(
        ({timeSec}, index, all) =>
          timeSec >= fromSec &&
          timeSec < toSec &&
          (index === 0 ||
            timeSec - at(all, index - 1).timeSec > PRICE_WINDOW_SEC) &&
          (all[index + 1]?.timeSec ?? Infinity) - timeSec > PRICE_WINDOW_SEC,
      )
      .map(({timeSec, player}) => {
        const {before, after} = chance.across(
          timeSec - 1,
          timeSec + PRICE_WINDOW_SEC,
        );
        return {
          charged: signOf(player) * (before - after),
          real: signOf(player) * (before - outcome),
        };
      }),
  );
  return {
    count: deaths.length,
    charged: sumBy(deaths, death => death.charged) / deaths.length,
    real: sumBy(deaths, death => death.real) / deaths.length,
  };
}
