import type {GameDigest} from '@gma/contract';
import {habitByKind} from '../habits';
import type {GivenTip} from './tip';
import {FOCUS_CUES, GENERAL_CUES} from './tipCues';

export const TIP_GAP_SEC = 90;
export const MOST_TIPS = 10;

/** The one tip that this moment calls for, if any. */
export function newTip(
  before: GameDigest,
  now: GameDigest,
  tips: readonly Pick<GivenTip, 'id' | 'clockSec'>[],
  focusKind: string | null,
): GivenTip | null {
  const {clockSec} = now;
  if (
    now.phase !== 'in_game' ||
    now.heroId === null ||
    tips.length >= MOST_TIPS ||
    clockSec < (tips.at(-1)?.clockSec ?? -Infinity) + TIP_GAP_SEC
  ) {
    return null;
  }
  const habit = habitByKind(focusKind ?? '');
  if (habit && tips.length === 0) {
    return {
      id: 'focus',
      clockSec,
      facts: {kind: 'weekly_focus', habit: habit.kind},
      onFocus: true,
    };
  }
  const onFocus = (habit && FOCUS_CUES[habit.kind]) ?? [];
  for (const cue of [...onFocus, ...GENERAL_CUES]) {
    const id = cue.when({before, now});
    if (id && !tips.some(tip => tip.id === id)) {
      return {
        id,
        clockSec,
        facts: cue.tip(now),
        onFocus: onFocus.includes(cue),
      };
    }
  }
  return null;
}
