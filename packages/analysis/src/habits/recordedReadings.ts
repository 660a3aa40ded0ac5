import {roundTo} from '../numbers';
import type {PlayerView} from '../study/playerView';
import {RECORDED_HABITS} from './habits';
import type {ObservedHabit} from './readings';

/** They have no peers, so `expected` is 0 until the player's other recorded games are at hand. */
export function observeRecordedHabits(view: PlayerView): ObservedHabit[] {
  return RECORDED_HABITS.flatMap(habit => {
    const observation = habit.observe(view);
    if (!observation || !habit.recorded) {
      return [];
    }
    const {value, unitCost, moments} = observation;
    const excess = value - habit.recorded.allowed;
    return {
      habit,
      observation,
      reading: {
        value,
        expected: 0,
        present: excess > 0,
        cost: roundTo(100 * excess * unitCost, 2),
        moments,
      },
      shortfallZ: excess,
    };
  });
}
