import {clock, counted, listed} from '../format';
import {at} from '../numbers';
import {heroOf, type PlayerView} from '../study/playerView';

/** Names who abandoned, and when if the replay shows it. Null when nobody did. */
export function abandonsInWords(view: PlayerView): string | null {
  const leavers = view.match.players.flatMap((line, player) => {
    if (!line.abandoned) {
      return [];
    }
    const leftAtSec = view.replay
      ? at(view.replay.timeline.players, player).leftAtSec
      : null;
    const team = line.side === view.side ? 'your' : 'their';
    const who =
      player === view.player
        ? 'you'
        : line.heroId === 0
          ? `one of ${team} players`
          : `${team} ${heroOf(view, player)}`;
    return `${who}${leftAtSec === null ? '' : ` (at ${clock(leftAtSec)})`}`;
  });
  if (leavers.length === 0) {
    return null;
  }
  return leavers.length > 3
    ? `${leavers.length} players abandoned this game.`
    : `This game was abandoned by ${listed([...new Set(leavers)])}.`;
}

/** What limits this review. */
export function caveatsOf(view: PlayerView): string[] {
  const {match, replay, line, player} = view;
  const abandon = abandonsInWords(view);
  const untimed = replay ? line.deaths - at(replay.deathsOf, player).length : 0;
  return [
    !replay &&
      'Scoreboard review: this match has no usable replay, so there are no timed mistakes and no win chance.',
    match.winner === null &&
      'This game was not scored, so it is neither a win nor a loss.',
    abandon !== null &&
      `${replay ? 'No mistakes are listed after the abandon, and the' : 'An abandoned'} game does not count towards your patterns.`,
    replay !== null &&
      untimed > 0 &&
      (untimed === line.deaths
        ? `The replay has no recorded time for your ${counted(untimed, 'death')}.`
        : `${untimed} of your ${line.deaths} deaths ${untimed === 1 ? 'has' : 'have'} no recorded time.`),
    replay !== null &&
      abandon === null &&
      replay.judgedUntilSec < match.durationSec &&
      `The replay stops early, so nothing after ${clock(replay.judgedUntilSec)} is judged.`,
    match.queue === 'turbo' &&
      'Turbo: your figures are compared only with Turbo, and the win chance is rescaled from normal games.',
  ].filter(caveat => caveat !== false);
}
