import type {HabitKind} from '@gma/analysis';
import {FARMING_HABITS} from './farming';
import {ITEM_HABITS} from './items';
import {POSITIONING_HABITS} from './positioning';
import {RECORDED_HABITS} from './recorded';
import {SCOREBOARD_HABITS} from './scoreboard';
import {SUPPORTING_HABITS} from './supporting';
import {TEAMPLAY_HABITS} from './teamplay';
import type {HabitWords} from './habitWords';

export const HABIT_WORDS: Record<HabitKind, HabitWords> = {
  ...POSITIONING_HABITS,
  ...TEAMPLAY_HABITS,
  ...ITEM_HABITS,
  ...FARMING_HABITS,
  ...SUPPORTING_HABITS,
  ...SCOREBOARD_HABITS,
  ...RECORDED_HABITS,
};
