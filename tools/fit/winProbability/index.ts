import {writeFileSync} from 'node:fs';
import {knotPosition} from '../../../packages/analysis/src/winProbability/clock';
import {
  FEATURES,
  situationReader,
} from '../../../packages/analysis/src/winProbability/features';
import type {RealMatch} from '../../data/realMatches';
import {fitBounties} from './bounties';
import {KNOTS, namedCurves, RowBuilder, smoothPenalty} from './curves';
import {gamesOf} from './games';
import {fitLogistic} from './regression';

const OUTPUT = new URL(
  '../../../packages/analysis/src/fitted/winProbability.json',
  import.meta.url,
);

export function fitWinProbability(real: RealMatch[]): void {
  const games = gamesOf(real).filter(
    game => game.timeline.hasLogs && game.match.queue !== 'turbo',
  );
  const bounties = fitBounties(games);
  const rows = games.flatMap(({match, timeline, outcome}) => {
    const read = situationReader(timeline, match.queue, bounties);
    return timeline.sampleTimes
      .map((sampleSec, sample) => sampleSec + ((match.id + sample * 37) % 60))
      .filter(timeSec => timeSec <= match.durationSec)
      .map(timeSec => {
        const {minute, leads} = read(timeSec, timeSec);
        const row = new RowBuilder();
        leads.forEach((lead, curve) =>
          row.addToCurve(curve, knotPosition(minute), lead),
        );
        return row.build(outcome);
      });
  });
  const penalty = smoothPenalty(
    new Array<number>(FEATURES.length * KNOTS).fill(5),
    FEATURES.length,
    300,
  );
  const weights = namedCurves(
    FEATURES,
    fitLogistic({rows, penalty, nonNegative: penalty.rows}),
    4,
  );
  writeFileSync(OUTPUT, `${JSON.stringify({bounties, weights})}\n`);
}
