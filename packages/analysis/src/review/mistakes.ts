import type {Severity} from '@gma/contract';
import {fightAt} from '../findings/detector';
import {findingsOf, type Finding} from '../findings/detectors';

import type {ReplayView} from '../study/playerView';
import {pointsLost, priceOf, type Price} from '../study/price';
import {PRICE_WINDOW_SEC} from '../winProbability';

export interface MistakeFacts extends Price {
  finding: Finding;
  /** Percentage points of win chance lost. */
  wpDelta: number;
  severity: Severity;
}

const MAX_MISTAKES = 5;
/** Anything cheaper would be padding. */
const MIN_POINTS = 2;
const SEVERITIES: [points: number, Severity][] = [
  [15, 'blunder'],
  [6, 'mistake'],
];

/** The costliest moments by the drop in the team's chance; a fight or a half-minute appears once. */
export function mistakesOf(view: ReplayView): MistakeFacts[] {
  const costliestFirst = findingsOf(view)
    .map(finding => priced(finding, view))
    .filter(({wpDelta}) => wpDelta >= MIN_POINTS)
    .sort((a, b) => b.wpDelta - a.wpDelta);
  const chosen: MistakeFacts[] = [];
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
  return chosen;
}

function priced(finding: Finding, {replay, side}: ReplayView): MistakeFacts {
  const price = priceOf(replay, side, finding.timeSec);
  const wpDelta = pointsLost(price);
  const severity = SEVERITIES.find(([from]) => wpDelta >= from)?.[1] ?? 'minor';
  return {finding, wpDelta, severity, ...price};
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
