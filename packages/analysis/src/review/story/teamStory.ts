import type {Result} from '@gma/contract';
import {chance, clock, score, sentences} from '../../format';
import {resultFor} from '../../match/sides';
import {maxBy} from '../../numbers';
import {curveOf, type Curve} from '../../study/curve';
import {scoreFor, swingFor} from '../../study/fights';
import {LANING_ENDS_SEC} from '../../study/lanes';
import {perTeam, type TeamView} from '../../study/replay';
import {
  accountOf,
  eventsInWords,
  teamLeadAt,
  lead,
  swingInWords,
  type Account,
} from './account';
import {
  fatalDecline,
  LEVEL,
  lowPoint,
  STILL_IN_IT,
  worstScare,
  type Decline,
} from './decline';

/** What lost a team the game, or nearly did. A player's own part goes between the two texts. */
interface TeamStory {
  opening: string;
  /** Null where the chance had no real fall. */
  account: Account | null;
  closing: string | false;
}

const FAVOURED = 0.7;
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
  // A stretch that began or ended inside a fight would tell half of it.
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
  if (!decline || !isTelling(decline, team)) {
    return {opening: noDecline(curve, result), account: null, closing: false};
  }
  const account = accountOf(decline, team);
  return {
    opening: sentences(
      result === 'loss'
        ? sentences(leadUp(decline, curve, team), lossInWords(decline))
        : scareInWords(decline, curve, result),
      eventsInWords(account, team),
    ),
    account,
    closing: result === 'win' && recovery(decline, curve, team),
  };
});

/** A finish is the story even with no fall in it, provided that the replay reaches the end. */
function isTelling({pace, from, to}: Decline, {match}: TeamView): boolean {
  return pace === 'finish'
    ? to.timeSec === match.durationSec
    : from.p - to.p >= MIN_DIP;
}

/** Traces the loss back to where the team stood before it: well ahead, or behind for an earlier reason. */
function leadUp(
  {from, pace}: Decline,
  curve: Curve,
  team: TeamView,
): string | false {
  const before = curve.filter(point => point.timeSec <= from.timeSec);
  const peak = maxBy(before, point => point.p) ?? from;
  if (peak.p >= FAVOURED && peak.p - from.p >= 0.1) {
    return `Your team had been ${chance(peak.p)} to win at ${clock(peak.timeSec)}.`;
  }
  if (peak.p <= UNDERDOG) {
    return 'The line-ups put your team behind from the horn.';
  }
  const levelSec = before.findLast(point => point.p >= LEVEL)?.timeSec ?? 0;
  if (pace !== 'turn' || from.timeSec - levelSec < LONG_BEHIND_SEC) {
    return false;
  }
  const goldLead = teamLeadAt(team, LANING_ENDS_SEC);
  return levelSec < LANING_ENDS_SEC && goldLead <= -LOST_LANES_GOLD
    ? `Your team came out of the lanes ${lead(goldLead)} in gold earned, and never got level.`
    : `Your team had been behind since ${clock(levelSec)}.`;
}

function lossInWords(decline: Decline): string {
  if (decline.pace === 'finish') {
    return `The game was still open when it ended: in the last minutes your chance went ${swingInWords(decline)}.`;
  }
  if (decline.pace === 'slide') {
    return `No single moment lost it: your chance slid ${swingInWords(decline)}.`;
  }
  return `${decline.from.p > UNDERDOG ? 'The game turned' : 'The way back closed'} when your chance fell ${swingInWords(decline)}.`;
}

function scareInWords(
  decline: Decline,
  curve: Curve,
  result: Result | null,
): string {
  const swing = `your chance ${decline.pace === 'turn' ? 'fell' : 'slid'} ${swingInWords(decline)}`;
  const lowest = lowPoint(curve)?.p ?? 1;
  if (result === null) {
    return `This game has no result. In its worst stretch, ${swing}.`;
  }
  if (lowest < NEARLY_LOST) {
    return `It was nearly lost when ${swing}.`;
  }
  if (lowest < STILL_IN_IT || decline.from.p - decline.to.p >= REAL_SCARE) {
    return `The biggest scare came when ${swing}.`;
  }
  return `${lowest >= LEVEL ? 'Nothing came close to losing it' : 'It was never in real danger'}. In its worst stretch, ${swing}.`;
}

/** How a game that was nearly lost came back. */
function recovery(
  {to}: Decline,
  curve: Curve,
  {replay, side}: TeamView,
): string | false {
  const low = lowPoint(curve) ?? to;
  if (low.p >= STILL_IN_IT) {
    return false;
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
  return sentences(
    to.p - low.p >= MIN_DIP &&
      `The low point was ${chance(low.p)} at ${clock(low.timeSec)}.`,
    best !== undefined &&
      `A fight won ${score(scoreFor(best, side))} at ${clock(best.firstDeathSec)} did the most to turn it round.`,
  );
}

function noDecline(curve: Curve, result: Result | null): string {
  const [last, low] = [curve.at(-1), lowPoint(curve)];
  if (result === 'win') {
    return `Nothing came close to losing it: ${low ? `after laning your chance never fell below ${chance(low.p)}, and had no real dip` : 'it was over within laning'}.`;
  }
  return sentences(
    result === null && 'This game has no result.',
    last !== undefined &&
      `It ended at ${clock(last.timeSec)} with your chance at ${chance(last.p)}, and the timeline shows no fall that explains it.`,
  );
}
