import {
  sideOf,
  type Caveat,
  type Leaver,
  type ReplayFault,
  type Viewpoint,
} from '@gma/analysis';
import {capitalised, clock, listed} from '../format';
import {heroAt} from '../names';

const MAX_LEAVERS_NAMED = 3;
const REPLAY_FAULTS: Record<ReplayFault, string> = {
  playersMixedUp:
    'the replay data does not match the scoreboard, and seems to be filed under the wrong players',
  playerMissing: 'the replay data is missing for some of the players',
  badClock: "the replay data does not follow the game's clock",
};

/** Who abandoned, and when. Null when nobody did. */
export function sayLeavers(
  leavers: readonly Leaver[],
  you: Viewpoint,
): string | null {
  if (leavers.length === 0) {
    return null;
  }
  if (leavers.length > MAX_LEAVERS_NAMED) {
    return `${leavers.length} players ${leavers.some(({isAbsentee}) => isAbsentee) ? 'left or hardly played' : 'abandoned'} this game.`;
  }
  const parts = leavers.map(
    ({player, leftAtSec, isAbsentee}) =>
      `${nameOfLeaver(player, you)} ${isAbsentee ? 'hardly played' : 'abandoned'}${leftAtSec === null ? '' : ` at ${clock(leftAtSec)}`}`,
  );
  return `${capitalised(listed([...new Set(parts)]))}.`;
}

function nameOfLeaver(player: number, you: Viewpoint): string {
  if (player === you.player) {
    return 'you';
  }
  const team = sideOf(player) === sideOf(you.player) ? 'your' : 'their';
  return you.heroIds[player] === 0
    ? `one of ${team} players`
    : `${team} ${heroAt(you, player)}`;
}

export function sayCaveat(caveat: Caveat, you: Viewpoint): string {
  switch (caveat.kind) {
    case 'no_replay':
      return 'Scoreboard review: with no usable replay, there are no times and no win chance.';
    case 'recording_only':
      return 'With no usable replay there is no win chance. The times of your deaths come from your recording.';
    case 'bad_replay':
      return `Scoreboard review: ${REPLAY_FAULTS[caveat.fault]}. It was set aside, so there are no timed mistakes and no win chance.`;
    case 'bots':
      return 'This game had bots in it, so it counts in none of your stats, score, focus or goals.';
    case 'event':
      return 'This was an event mode with rules of its own, so it counts in none of your stats, score, focus or goals.';
    case 'ability_draft':
      return 'Ability Draft: heroes do not have their usual spells, so only the result counts in your stats and score.';
    case 'old_patch':
      return `Patch ${caveat.patch} is older than the coach's tables: par is scaled to this lobby, and your position is an estimate.`;
    case 'not_scored':
      return 'This game was not scored, so it is neither a win nor a loss.';
    case 'abandon':
      return `${caveat.hasReplay ? 'No mistakes are listed after the abandon, and the' : 'A short-handed'} game does not count towards your patterns.`;
    case 'came_back':
      return `${capitalised(nameOfLeaver(caveat.player, you))} left at ${clock(caveat.fromSec)} and came back at ${clock(caveat.toSec)}.`;
    case 'untimed_deaths': {
      const {untimed, deaths} = caveat;
      return untimed === deaths
        ? `The replay has no recorded time for your ${untimed === 1 ? 'death' : `${untimed} deaths`}.`
        : `${untimed} of your ${deaths} deaths ${untimed === 1 ? 'has' : 'have'} no recorded time.`;
    }
    case 'replay_stops_early':
      return `The replay stops early, so nothing after ${clock(caveat.timeSec)} is judged.`;
    case 'turbo':
      return `Turbo: your figures are compared only with Turbo${caveat.hasReplay ? ', and the win chance is rescaled from normal games' : ''}.`;
  }
}
