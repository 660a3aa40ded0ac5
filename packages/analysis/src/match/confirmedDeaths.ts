import {levelAtXp, respawnSec} from '../game/levels';
import {BUYBACK_PENALTY_SEC} from '../game/mechanics';
import {at} from '../numbers';
import {byTime, totalAt} from './samples';
import type {Death, Match, Timeline} from './types';

export interface ConfirmedDeath extends Death {
  /** When the hero was back: by buyback, by the respawn table, or at the end of the game. */
  backAtSec: number;
  boughtBack: boolean;
}

/** Respawn talents and older patches shorten the table's time, but never to this share of it. */
const SHORTEST_RESPAWN_SHARE = 0.6;
/** Allows for a level gained since the last XP sample. */
const BUYBACK_SLACK_SEC = 20;

/**
 * The deaths that may be cited, in time order: never more than the scoreboard's, and none that
 * could have been a revival. It reads the final scoreboard, so the win probability must not use it.
 */
export function confirmedDeaths(
  match: Match,
  timeline: Timeline,
): ConfirmedDeath[] {
  return match.players
    .flatMap((line, player) =>
      withoutRevivals(timedDeaths(match, timeline, player), line.deaths),
    )
    .sort(byTime);
}

function timedDeaths(
  match: Match,
  timeline: Timeline,
  player: number,
): ConfirmedDeath[] {
  const logged = timeline.deaths.filter(
    death => death.player === player && death.timeSec <= match.durationSec,
  );
  const buybacks = timeline.buybacks.filter(
    buyback => buyback.player === player,
  );
  let penaltySec = 0;
  return logged.map((death, index) => {
    const level = levelAtXp(
      totalAt(
        at(timeline.players, player).xp,
        timeline.sampleTimes,
        death.timeSec,
      ),
    );
    const respawnAt =
      death.timeSec + respawnSec(level, match.queue) + penaltySec;
    const latest = Math.min(
      respawnAt + BUYBACK_SLACK_SEC,
      (logged[index + 1]?.timeSec ?? Infinity) - 1,
    );
    const buyback = buybacks.find(
      ({timeSec}) => timeSec >= death.timeSec && timeSec <= latest,
    );
    penaltySec = buyback ? BUYBACK_PENALTY_SEC : 0;
    return {
      timeSec: death.timeSec,
      player,
      killer: death.killer,
      possibleRevival: death.possibleRevival,
      backAtSec: Math.min(buyback?.timeSec ?? respawnAt, match.durationSec),
      boughtBack: buyback !== undefined,
    };
  });
}

function withoutRevivals(
  logged: ConfirmedDeath[],
  scoreboardDeaths: number,
): ConfirmedDeath[] {
  const possible = logged.filter((death, index) => {
    const nextSec = logged[index + 1]?.timeSec ?? Infinity;
    const diedAgainTooSoon =
      nextSec - death.timeSec <=
      SHORTEST_RESPAWN_SHARE * (death.backAtSec - death.timeSec);
    return (
      death.boughtBack ||
      !diedAgainTooSoon ||
      (death.possibleRevival === null && logged.length <= scoreboardDeaths)
    );
  });
  if (possible.length <= scoreboardDeaths) {
    return possible;
  }
  // The count cannot say which of the doubtful ones were real, so none of them is cited.
  const certain = possible.filter(
    death => death.boughtBack || death.possibleRevival === null,
  );
  return certain.slice(Math.max(0, certain.length - scoreboardDeaths));
}
