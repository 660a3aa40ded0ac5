import {at} from '@gma/analysis';
import {
  deadTimesOf,
  CAUSES,
  knotPosition,
  normalMinute,
  paidBetween,
  payoutsOf,
  type Bounties,
} from '@gma/analysis/fitting';
import {KNOTS, namedCurves, RowBuilder, smoothPenalty} from './curves';
import type {Game} from './games';
import {fitLinear, type Row} from './regression';

/** Each match gives hundreds of rows, so a part of them is plenty. */
const MATCH_STRIDE = 8;

/** What each kind of event pays: a regression of every player's gain in a minute on that minute's events. */
export function fitBounties(games: Game[]): Bounties {
  const used = games.filter((_, index) => index % MATCH_STRIDE === 0);
  // The last curve is the ordinary income.
  const curves = CAUSES.length + 1;
  const penalty = smoothPenalty(
    new Array<number>(curves * KNOTS).fill(0.1),
    curves,
    10,
  );
  const floors = new Array<number>(penalty.rows).fill(0);
  const fit = (total: keyof Bounties): Bounties['gold'] =>
    namedCurves(
      CAUSES,
      fitLinear({
        rows: used.flatMap(game => gainRows(game, total)),
        penalty,
        floors,
      }),
      1,
    );
  return {gold: fit('gold'), xp: fit('xp')};
}

function gainRows(
  {match: {queue}, timeline}: Game,
  total: keyof Bounties,
): Row[] {
  const payouts = payoutsOf(timeline, deadTimesOf(timeline, queue));
  return timeline.sampleTimes.slice(1).flatMap((toSec, sample) => {
    const fromSec = at(timeline.sampleTimes, sample);
    const due = payouts.filter(
      payout => paidBetween(payout, fromSec, toSec) !== 0,
    );
    return timeline.players.map((totals, player) => {
      const row = new RowBuilder();
      row.addToCurve(
        CAUSES.length,
        knotPosition(normalMinute(fromSec, queue)),
        1,
      );
      for (const payout of due) {
        if (payout.players.includes(player)) {
          row.addToCurve(
            CAUSES.indexOf(payout.cause),
            knotPosition(normalMinute(payout.timeSec, queue)),
            paidBetween(payout, fromSec, toSec),
          );
        }
      }
      return row.build(
        at(totals[total], sample + 1) - at(totals[total], sample),
      );
    });
  });
}
