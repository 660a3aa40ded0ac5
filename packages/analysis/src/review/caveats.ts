import {capitalised, clock, listed} from '../format';
import {hasAbandon} from '../match/sides';
import {at} from '../numbers';
import {heroOf, untimedDeaths, type PlayerView} from '../study/playerView';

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
    return `${who} abandoned${leftAtSec === null ? '' : ` at ${clock(leftAtSec)}`}`;
  });
  if (leavers.length === 0) {
    return null;
  }
  return leavers.length > 3
    ? `${leavers.length} players abandoned this game.`
    : `${capitalised(listed([...new Set(leavers)]))}.`;
}

/** What limits this review. */
export function caveatsOf(view: PlayerView): string[] {
  const {match, replay, line} = view;
  const abandoned = hasAbandon(match);
  const untimed = view.replay ? untimedDeaths(view) : 0;
  return [
    !replay &&
      'Scoreboard review: this match has no usable replay, so there are no timed mistakes and no win chance.',
    match.winner === null &&
      'This game was not scored, so it is neither a win nor a loss.',
    abandoned &&
      `${replay ? 'No mistakes are listed after the abandon, and the' : 'An abandoned'} game does not count towards your patterns.`,
    untimed > 0 &&
      (untimed === line.deaths
        ? `The replay has no recorded time for your ${untimed === 1 ? 'death' : `${untimed} deaths`}.`
        : `${untimed} of your ${line.deaths} deaths ${untimed === 1 ? 'has' : 'have'} no recorded time.`),
    replay !== null &&
      !abandoned &&
      replay.judgedUntilSec < match.durationSec &&
      `The replay stops early, so nothing after ${clock(replay.judgedUntilSec)} is judged.`,
    match.queue === 'turbo' &&
      `Turbo: your figures are compared only with Turbo${replay ? ', and the win chance is rescaled from normal games' : ''}.`,
  ].filter(caveat => caveat !== false);
}
