import type {GameDigest, LiveTip} from '@gma/contract';
import {sentences} from '../format';
import {habitByKind} from '../habits';
import type {FollowedGame} from './followGame';
import {FOCUS_CUES, GENERAL_CUES} from './tipCues';

export const TIP_GAP_SEC = 90;
export const MOST_TIPS = 10;

/** The one tip that this moment calls for, if any. */
export function newTip(before: GameDigest, now: FollowedGame): LiveTip | null {
  const {tips, clockSec} = now;
  if (
    now.phase !== 'in_game' ||
    now.heroId === null ||
    tips.length >= MOST_TIPS ||
    clockSec < (tips.at(-1)?.clockSec ?? -Infinity) + TIP_GAP_SEC
  ) {
    return null;
  }
  const habit = habitByKind(now.focusKind ?? '');
  if (habit && tips.length === 0) {
    const text = sentences(
      `This week: ${habit.title}.`,
      habit.steps[1] ?? null,
    );
    return {id: 'focus', clockSec, text, onFocus: true};
  }
  const onFocus = (habit && FOCUS_CUES[habit.kind]) ?? [];
  for (const cue of [...onFocus, ...GENERAL_CUES]) {
    const id = cue.when({before, now});
    if (id && !tips.some(tip => tip.id === id)) {
      return {id, clockSec, text: cue.say(now), onFocus: onFocus.includes(cue)};
    }
  }
  return null;
}
