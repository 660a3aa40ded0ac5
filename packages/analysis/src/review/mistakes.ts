import type {Mistake, Severity} from '@gma/contract';
import {fightAt, type Finding} from '../findings/detector';
import {DETECTORS} from '../findings/detectors';
import {clock} from '../format';
import type {ReplayView} from '../study/playerView';
import {pointsLost, priceOf, type Price} from '../study/price';
import {PRICE_WINDOW_SEC} from '../winProbability';

interface PricedFinding {
  finding: Finding;
  price: Price;
  points: number;
}

const MAX_MISTAKES = 5;
/** Anything cheaper would be padding. */
const MIN_POINTS = 2;
const SEVERITIES: [points: number, Severity][] = [
  [15, 'blunder'],
  [6, 'mistake'],
];

/** The costliest moments by the drop in the team's chance; a fight or a half-minute appears once. */
function costliestFindings(view: ReplayView): PricedFinding[] {
  const candidates = new Map<number, PricedFinding>();
  for (const detect of DETECTORS) {
    for (const finding of detect(view)) {
      if (!candidates.has(finding.timeSec)) {
        const price = priceOf(view.replay, view.side, finding.timeSec);
        candidates.set(finding.timeSec, {
          finding,
          price,
          points: pointsLost(price),
        });
      }
    }
  }
  const chosen: PricedFinding[] = [];
  for (const candidate of [...candidates.values()].sort(
    (a, b) => b.points - a.points,
  )) {
    const isNew = chosen.every(
      ({finding}) =>
        !isSameMoment(view, finding.timeSec, candidate.finding.timeSec),
    );
    if (
      isNew &&
      candidate.points >= MIN_POINTS &&
      chosen.length < MAX_MISTAKES
    ) {
      chosen.push(candidate);
    }
  }
  return chosen;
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

export function mistakesOf(view: ReplayView): Mistake[] {
  const given = new Set<string | false>([false]);
  const findings = costliestFindings(view);
  return findings.map(({finding, price, points}, index) => {
    const happened = finding.happened();
    const twin = findings
      .slice(0, index)
      .findLast(other => other.finding.kind === finding.kind)?.finding;
    const advice =
      finding.advice().find(line => !given.has(line)) ||
      `The fix is the same as at ${clock(twin?.timeSec ?? 0)}.`;
    given.add(advice);
    return {
      rank: index + 1,
      timeSec: finding.timeSec,
      kind: finding.kind,
      title: finding.title,
      severity: SEVERITIES.find(([from]) => points >= from)?.[1] ?? 'minor',
      happened,
      advice,
      text: `${happened} ${advice}`,
      wpDelta: points,
      wpBefore: price.wpBefore,
      wpAfter: price.wpAfter,
    };
  });
}
