import type {Severity} from '@gma/contract';
import {betterMoveOf, type BetterMove} from '../findings/betterMove';
import {fightAt} from '../findings/detector';
import {findingsOf, type Finding} from '../findings/detectors';
import {matchupOf, type HeroMatchup} from '../findings/matchup';
import {ownCostOf} from '../findings/ownCost';
import type {ReplayView} from '../study/playerView';
import {pointsLost, teamPriceOf, type Price} from '../study/price';
import {PRICE_WINDOW_SEC} from '../winProbability';

interface PricedFinding extends Price {
  finding: Finding;
  /** Percentage points of win chance lost. */
  wpDelta: number;
  /** The part of them that is the player's own. */
  ownDelta: number;
  severity: Severity;
}

export interface MistakeFacts extends PricedFinding {
  matchup: HeroMatchup | null;
  betterMove: BetterMove | null;
}

const MAX_MISTAKES = 5;
/** Anything cheaper would be padding. */
const MIN_POINTS = 2;
/** Below this chance the game was already lost, and a death in it is not worth a line. */
const LOST_CHANCE = 0.07;
/** With less than this, in points or as a share of the drop, the moment was someone else's. */
const MIN_OWN_POINTS = 0.75;
const MIN_OWN_SHARE = 0.1;
const SEVERITIES: [points: number, Severity][] = [
  [15, 'blunder'],
  [6, 'mistake'],
];

/** The costliest moments by the drop in the team's chance; a fight or a half-minute appears once. */
export function mistakesOf(view: ReplayView): MistakeFacts[] {
  const costliestFirst = findingsOf(view)
    .filter(({timeSec}) => pointsLost(teamPriceOf(view, timeSec)) >= MIN_POINTS)
    .map(finding => priced(finding, view))
    .filter(isWorthListing)
    .sort((a, b) => b.wpDelta - a.wpDelta);
  const chosen: PricedFinding[] = [];
  for (const mistake of costliestFirst) {
    if (
      chosen.length < MAX_MISTAKES &&
      !chosen.some(({finding}) =>
        isSameMoment(view, finding.timeSec, mistake.finding.timeSec),
      )
    ) {
      chosen.push(mistake);
    }
  }
  return chosen.map(mistake => ({
    matchup: matchupOf(mistake.finding, view),
    betterMove: betterMoveOf(mistake.finding, mistake.ownDelta, view),
    ...mistake,
  }));
}

function isWorthListing({
  finding,
  wpBefore,
  wpDelta,
  ownDelta,
}: PricedFinding): boolean {
  const isDeath = finding.kind.startsWith('death');
  // A death too cheap to list by itself is no costlier for having come in a fight.
  const leastOwn = isDeath ? MIN_POINTS : MIN_OWN_POINTS;
  return (
    !(isDeath && wpBefore < LOST_CHANCE) &&
    ownDelta >= Math.max(leastOwn, MIN_OWN_SHARE * wpDelta)
  );
}

function priced(finding: Finding, view: ReplayView): PricedFinding {
  const price = teamPriceOf(view, finding.timeSec);
  const wpDelta = pointsLost(price);
  const ownDelta = ownCostOf(finding, view);
  const severity =
    SEVERITIES.find(([from]) => ownDelta >= from)?.[1] ?? 'minor';
  return {finding, wpDelta, ownDelta, severity, ...price};
}

export function isSameMoment(
  view: ReplayView,
  aSec: number,
  bSec: number,
): boolean {
  const fight = fightAt(view, aSec);
  return (
    Math.abs(aSec - bSec) <= PRICE_WINDOW_SEC ||
    (fight !== undefined && fight === fightAt(view, bSec))
  );
}
