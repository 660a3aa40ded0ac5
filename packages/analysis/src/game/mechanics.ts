import type {Queue} from '@gma/contract';

/** Lanes are judged at this time. */
export const LANING_ENDS_SEC = 600;
export const OBSERVER_LIFE_SEC = 360;
/** A death after a buyback lasts this much longer. */
export const BUYBACK_PENALTY_SEC = 25;

/** How much gold and XP a mode pays for what earns 1 in a normal game. */
export function incomeScale(queue: Queue): number {
  return queue === 'turbo' ? 2 : 1;
}

export function aegisLifeSec(queue: Queue): number {
  return queue === 'turbo' ? 240 : 300;
}
