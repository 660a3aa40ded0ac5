import {hasAbandon, isWalkover} from '../../match/sides';
import {curveOf} from '../../study/curve';
import type {PlayerView} from '../../study/playerView';
import {ownPartOf, type OwnPart} from './ownPart';
import {scoreboardStory, type ScoreboardStory} from './scoreboardStory';
import {teamStoryOf, type TeamStory} from './teamStory';

export type {Decline} from './decline';
export type {DeclineEvents} from './events';
export type {Defeat, LeadUp, NoDecline, Scare} from './teamStory';
export type {OwnPart, ScoreboardStory, TeamStory};

/** What lost the game, or in a win what nearly did. */
export type Story =
  | {kind: 'walkover'}
  // Somebody left while the team still had a chance.
  | {kind: 'abandon'; chance: number | null}
  | ScoreboardStory
  | {kind: 'replay'; team: TeamStory; ownPart: OwnPart | null};

/** From here down, a game was lost before anybody abandoned it. */
const ALREADY_LOST = 0.15;

export function storyOf(
  view: PlayerView,
  mistakeTimes: readonly number[],
): Story {
  if (isWalkover(view.match)) {
    return {kind: 'walkover'};
  }
  if (!view.replay) {
    return scoreboardStory(view);
  }
  if (hasAbandon(view.match)) {
    const {judgedUntilSec} = view.replay;
    const last = curveOf(view).findLast(
      point => point.timeSec <= judgedUntilSec,
    );
    if (last === undefined || last.p > ALREADY_LOST) {
      return {kind: 'abandon', chance: last?.p ?? null};
    }
  }
  const team = teamStoryOf(view);
  return {
    kind: 'replay',
    team,
    ownPart:
      team.kind === 'no_decline'
        ? null
        : ownPartOf(team.decline, view, mistakeTimes),
  };
}
