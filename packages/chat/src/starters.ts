import {isSupport} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {clock} from '@gma/wording';

/** Questions that the coach can answer about this game. The review alone decides, so opening a chat reads no match. */
export function startersOf(review: ReviewContent): string[] {
  const {result, mistakes, lane, position, buildChecks} = review;
  // Only a replay with its logs has a timed death.
  const hasTimedDeath = mistakes.some(({kind}) => kind.startsWith('death'));
  const supportQuestion = hasTimedDeath
    ? 'Did I ward enough?'
    : 'How was my kill participation?';
  return [
    result === null
      ? 'How did I do?'
      : `Why did we ${result === 'win' ? 'win' : 'lose'}?`,
    mistakes[0] &&
      `What happened at ${clock(Math.max(0, mistakes[0].timeSec))}?`,
    buildChecks.some(({kind}) => /^item(Early|OnTime|Late)$/.test(kind))
      ? 'Were my items on time?'
      : 'How was my build?',
    hasTimedDeath && 'Who killed me most?',
    lane?.outcome === 'lost' && 'How did my lane go?',
    position !== null && isSupport(position)
      ? supportQuestion
      : 'How was my farm?',
    'What should I work on?',
  ].filter(starter => typeof starter === 'string');
}
