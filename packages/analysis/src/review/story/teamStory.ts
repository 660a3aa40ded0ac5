import {resultFor} from '../../match/sides';
import {maxBy} from '../../numbers';
import {curveOf, type Curve} from '../../study/curve';
import {swingFor} from '../../study/fights';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {perTeam, teamLeadAt, type TeamView} from '../../study/replay';

import {
  fatalDecline,
  LEVEL,
  lowPoint,
  STILL_IN_IT,
  worstScare,
  type ChancePoint,
  type Decline,
} from './decline';
import {
  eventsOf,
  timedScore,
  type DeclineEvents,
  type TimedScore,
} from './events';
import {outlookAt} from '../../study/outlook';

/** What lost a team the game, or nearly did. */
export type TeamStory = NoDecline | Defeat | Scare;

/** The chance had no real fall. */
export interface NoDecline {
  kind: 'no_decline';
  end: ChancePoint | null;
  /** After laning. */
  low: ChancePoint | null;
}

export interface Defeat {
  kind: 'defeat';
  leadUp: LeadUp | null;
  decline: Decline;
  wasUnderdog: boolean;
  events: DeclineEvents;
}

/** The worst stretch of a game that was not lost. */
export interface Scare {
  kind: 'scare';
  danger: 'nearly_lost' | 'real' | 'slight' | 'none';
  decline: Decline;
  events: DeclineEvents;
  /** Where the chance fell further after the decline, in a game that was won from behind. */
  low: ChancePoint | null;
  /** The fight that did the most to win it from there. */
  comebackFight: TimedScore | null;
}

/** Where the team stood before the decline that lost the game. */
export type LeadUp =
  | {kind: 'was_ahead'; peak: ChancePoint}
  | {kind: 'outdrafted'}
  | {kind: 'lost_lanes'; goldLead: number}
  | {kind: 'long_behind'; sinceSec: number};

const RECOVERED = 0.6;
const UNDERDOG = 0.42;
const NEARLY_LOST = 0.25;
const REAL_SCARE = 0.15;
const LONG_BEHIND_SEC = 240;
const LOST_LANES_GOLD = 1000;
const MIN_DIP = 0.05;

export const teamStoryOf = perTeam((team): TeamStory => {
  const {judgedUntilSec, fights} = team.replay;
  const curve = curveOf(team);
  const result = resultFor(team.match, team.side);
  // A decline never begins or ends inside a fight, or it would count only part of that fight.
  const judged = curve.filter(
    ({timeSec}) =>
      timeSec <= judgedUntilSec &&
      !fights.some(
        fight => fight.firstDeathSec <= timeSec && timeSec < fight.lastDeathSec,
      ),
  );
  const decline =
    result === 'loss' && judged.length > 0
      ? fatalDecline(judged)
      : worstScare(judged);
  if (!decline || !explainsResult(decline, team)) {
    return {
      kind: 'no_decline',
      end: curve.at(-1) ?? null,
      low: lowPoint(curve) ?? null,
    };
  }
  const events = eventsOf(decline, team);
  return result === 'loss'
    ? {
        kind: 'defeat',
        leadUp: leadUp(decline, curve, team),
        decline,
        wasUnderdog: decline.from.p <= UNDERDOG,
        events,
      }
    : {
        kind: 'scare',
        danger: dangerOf(decline, curve),
        decline,
        events,
        ...recovery(decline, curve, team),
      };
});

/** A `finish` explains a loss even with no fall in it, provided that the replay reaches the end. */
function explainsResult({pace, from, to}: Decline, {match}: TeamView): boolean {
  return pace === 'finish'
    ? to.timeSec === match.durationSec
    : from.p - to.p >= MIN_DIP;
}

/** Traces the loss back to where the team stood before it: well ahead, or behind for an earlier reason. */
function leadUp(
  {from, pace}: Decline,
  curve: Curve,
  team: TeamView,
): LeadUp | null {
  const before = curve.filter(point => point.timeSec <= from.timeSec);
  const peak = maxBy(before, point => point.p) ?? from;
  if (outlookAt(peak.p) === 'ahead' && peak.p - from.p >= 0.1) {
    return {kind: 'was_ahead', peak};
  }
  if (peak.p <= UNDERDOG) {
    return {kind: 'outdrafted'};
  }
  const levelSec = before.findLast(point => point.p >= LEVEL)?.timeSec ?? 0;
  if (pace !== 'turn' || from.timeSec - levelSec < LONG_BEHIND_SEC) {
    return null;
  }
  const goldLead = teamLeadAt(team, LANING_ENDS_SEC);
  return levelSec < LANING_ENDS_SEC && goldLead <= -LOST_LANES_GOLD
    ? {kind: 'lost_lanes', goldLead}
    : {kind: 'long_behind', sinceSec: levelSec};
}

function dangerOf({from, to}: Decline, curve: Curve): Scare['danger'] {
  const lowest = lowPoint(curve)?.p ?? 1;
  if (lowest < NEARLY_LOST) {
    return 'nearly_lost';
  }
  if (lowest < STILL_IN_IT || from.p - to.p >= REAL_SCARE) {
    return 'real';
  }
  return lowest >= LEVEL ? 'none' : 'slight';
}

/** How a game that was nearly lost came back. */
function recovery(
  {to}: Decline,
  curve: Curve,
  team: TeamView,
): Pick<Scare, 'low' | 'comebackFight'> {
  const {match, replay, side} = team;
  const low = lowPoint(curve) ?? to;
  if (match.winner !== side || low.p >= STILL_IN_IT) {
    return {low: null, comebackFight: null};
  }
  const backSec =
    curve.find(({timeSec, p}) => timeSec > low.timeSec && p >= RECOVERED)
      ?.timeSec ?? Infinity;
  const best = maxBy(
    replay.fights.filter(
      fight =>
        fight.lastDeathSec >= low.timeSec &&
        fight.firstDeathSec <= backSec &&
        fight.winner === side,
    ),
    fight => swingFor(fight, side),
  );
  return {
    low: to.p - low.p >= MIN_DIP ? low : null,
    comebackFight: best ? timedScore(best, team) : null,
  };
}
