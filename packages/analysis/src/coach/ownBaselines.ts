import {RECORDED_HABITS} from '../habits/habits';
import {roundTo} from '../numbers';
import {meanBy, RECENT_GAMES, type CoachGame} from './games';

/**
 * A habit that only a recording shows has no peers. The better half of the player's latest recorded
 * games stands in for them: this writes its average into each reading's `expected`.
 */
export function setOwnBaselines(games: CoachGame[]): CoachGame[] {
  for (const {kind} of RECORDED_HABITS) {
    const readings = games.flatMap(game => game.habits[kind] ?? []);
    const latest = readings
      .slice(0, RECENT_GAMES)
      .sort((a, b) => a.value - b.value);
    const better = latest.slice(0, Math.ceil(latest.length / 2));
    for (const reading of readings) {
      reading.expected = roundTo(
        meanBy(better, ({value}) => value),
        2,
      );
    }
  }
  return games;
}
