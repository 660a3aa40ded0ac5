import type {MistakeFacts, Viewpoint} from '@gma/analysis';
import type {Mistake} from '@gma/contract';
import {sayFinding} from '../findings';
import {clock} from '../format';

/** Each gets the best advice that a costlier one has not been given. */
export function sayMistakes(
  mistakes: readonly MistakeFacts[],
  you: Viewpoint,
): Mistake[] {
  const given = new Set<string>();
  return mistakes.map(
    ({finding, severity, wpDelta, ownDelta, wpBefore, wpAfter}, index) => {
      const {title, happened, advice: choices} = sayFinding(finding, you);
      const sameKind = mistakes
        .slice(0, index)
        .findLast(other => other.finding.kind === finding.kind);
      const advice =
        choices.find(line => !given.has(line)) ??
        `The fix is the same as at ${clock(sameKind?.finding.timeSec ?? 0)}.`;
      given.add(advice);
      return {
        rank: index + 1,
        timeSec: finding.timeSec,
        kind: finding.kind,
        title,
        severity,
        happened,
        advice,
        text: `${happened} ${advice}`,
        wpDelta,
        ownDelta,
        betterMove: null,
        wpBefore,
        wpAfter,
      };
    },
  );
}
