import type {HabitKind} from '@gma/analysis';
import {DYING_LADDERS} from './dying';
import {FARMING_LADDERS} from './farming';
import {FIGHTING_LADDERS} from './fighting';
import {RECORDED_LADDERS} from './recorded';
import {SUPPORTING_LADDERS} from './supporting';
import type {Ladder} from './ladder';

export const LADDERS: Record<HabitKind, Ladder> = {
  ...DYING_LADDERS,
  ...FARMING_LADDERS,
  ...SUPPORTING_LADDERS,
  ...FIGHTING_LADDERS,
  ...RECORDED_LADDERS,
};
