import type {OwnPart} from '@gma/analysis';
import type {Outcome} from '@gma/contract';
import {
  atTimes,
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  times,
} from '../../format';

export function sayOwnPart(part: OwnPart): string {
  switch (part.kind) {
    case 'lane_only':
      return `You ${listDeeds(part.lane)}.`;
    case 'unclear':
      return 'The replay cannot tell whether you died in it or were revived.';
    case 'involved': {
      const {lane, missedFightSec, deathTimes, diedFirst} = part;
      const how =
        deathTimes.length > 1
          ? `${times(deathTimes.length)}, `
          : diedFirst
            ? 'first, '
            : '';
      const deeds = listDeeds(
        lane,
        missedFightSec !== null &&
          `were alive but not in the fight at ${clock(missedFightSec)}`,
        deathTimes.length > 0 && `died ${how}${atTimes(deathTimes)}`,
      );
      return `Your part: you ${deeds}.`;
    }
    case 'survived': {
      const {lane, hasUntimedDeaths, kills, mistakeSec} = part;
      const deeds = listDeeds(
        lane,
        hasUntimedDeaths ? 'had no recorded death' : 'did not die',
        kills > 0 && `took ${counted(kills, 'kill')}`,
      );
      return mistakeSec === null
        ? `The replay shows no fault of yours in it: you ${deeds}.`
        : `You ${deeds}, but see the mistake at ${clock(mistakeSec)}.`;
    }
  }
}

function listDeeds(
  lane: Outcome | null,
  ...others: (string | false)[]
): string {
  return listed(
    [lane !== null && `${OUTCOME_VERBS[lane]} your lane`, ...others].filter(
      deed => deed !== false,
    ),
  );
}
