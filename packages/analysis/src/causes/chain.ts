import type {Side} from '@gma/contract';
import {LANING_ENDS_SEC} from '../game/mechanics';
import {holds} from '../match/dataKinds';
import {hasAbandon, otherSide} from '../match/sides';
import {memoisedLast} from '../memo';
import {at, maxBy} from '../numbers';
import {wasContested, type MatchFacts} from '../study/playerView';
import type {Replay} from '../study/replay';
import type {CarryCause, Cause, CauseSearch} from './cause';
import {chancesByMinute} from './chances';
import {draftCauseOf} from './draft';
import {buybackDeathsOf, stolenAegisesOf} from './gambles';
import {brokenLaneOf, richHeroOf, unusedLeadOf} from './leads';
import {scoreboardCausesOf, starOf} from './scoreboard';
import {setbacksOf} from './setbacks';

/** The weight that the first to fourth cause each need: a longer chain has to earn its length. */
const MIN_WEIGHTS = [0, 2, 6, 14];
const MAX_SETBACKS = 2;
/** A setback from a lower chance than this came after the game was lost. */
const STILL_ALIVE = 0.2;
/** A setback of this weight is where the game was decided. */
const DECISIVE_WEIGHT = 20;
/** A team that never again has this chance has lost. */
const BEATEN = 0.1;
/** From here down, a game was lost before anybody abandoned it. */
const ALREADY_LOST = 0.15;
/** A hero's lead is taken no sooner than this, so that it says more than the lane did. */
const FIRST_LEAD_SEC = 1080;
/** Winners who fell below this were behind, and anything may be why. Otherwise only a setback is a scare. */
const BEHIND = 0.35;
const MIN_SCARE = 0.15;

/** Why the winners won: at most four causes, in time order. None where play did not decide the game. */
export const causesOf = memoisedLast(chainOf);

/** What came nearest to costing the winners the game. Null where nothing did. */
export const scareOf = memoisedLast(worstScareOf);

/** The replay has its deaths, and runs to the end or to an abandon. */
export function tellsWholeGame({match, replay}: MatchFacts): boolean {
  return (
    replay !== null &&
    holds(replay.timeline, 'kills') &&
    (hasAbandon(match) || replay.judgedUntilSec >= match.durationSec)
  );
}

function chainOf(facts: MatchFacts): Cause[] {
  const {match, positions, replay} = facts;
  const side = match.winner;
  if (side === null || !wasContested(match)) {
    return [];
  }
  if (!replay) {
    return scoreboardCausesOf(match, positions, side);
  }
  const search = searchOf(facts, replay, side, replay.judgedUntilSec);
  if (hasAbandon(match) && (search.chances.at(-1) ?? 1) > ALREADY_LOST) {
    return [];
  }
  const timed = tellsWholeGame(facts)
    ? candidatesOf(search, starOf(match, side))
    : [brokenLaneOf(search)].filter(cause => cause !== null);
  const chain = weightiest(timed);
  return inTimeOrder(
    chain.length >= 2
      ? chain
      : [
          ...chain,
          ...scoreboardCausesOf(match, positions, side).filter(
            ({kind}) => kind !== 'draft' && kind !== chain[0]?.kind,
          ),
        ].slice(0, chain.length + 2),
  );
}

function worstScareOf(facts: MatchFacts): Cause | null {
  const {match, replay} = facts;
  if (!replay || match.winner === null || !tellsWholeGame(facts)) {
    return null;
  }
  const side = otherSide(match.winner);
  const whole = searchOf(facts, replay, side, replay.judgedUntilSec);
  const afterLaning = whole.chances.slice(LANING_ENDS_SEC / 60);
  const lowest = Math.min(...afterLaning);
  if (lowest < BEHIND) {
    const lowSec = LANING_ENDS_SEC + 60 * afterLaning.indexOf(lowest);
    const candidates = candidatesOf(searchOf(facts, replay, side, lowSec));
    return (
      maxBy(
        candidates.filter(cause => cause.kind !== 'draft'),
        cause => cause.weight,
      ) ?? null
    );
  }
  return (
    maxBy(
      // With no later chances, nothing counts as recovered from.
      setbacksOf({...whole, chances: []}).filter(
        ({chance: {before, after}}) =>
          before - after >= MIN_SCARE || after < BEHIND,
      ),
      setback => setback.weight,
    ) ?? null
  );
}

function searchOf(
  {match, positions}: MatchFacts,
  replay: Replay,
  side: Side,
  bySec: number,
): CauseSearch {
  // The Ancient's fall can be logged a second after the game's end.
  const untilSec = bySec >= match.durationSec ? match.durationSec + 5 : bySec;
  const lastSec = Math.max(-60, Math.min(bySec, match.durationSec));
  const chances = chancesByMinute(replay, otherSide(side), lastSec);
  return {match, positions, replay, side, untilSec, chances};
}

/** `star` is told whatever else happened: by how they got ahead, or failing that by their final line. */
function candidatesOf(
  search: CauseSearch,
  star: CarryCause | null = null,
): Cause[] {
  const {match, positions, side, chances} = search;
  const setbacks = setbacksOf(search).filter(
    ({chance}) => chance.before >= STILL_ALIVE,
  );
  const worst = maxBy(setbacks, setback => setback.weight);
  const decidedSec =
    worst && worst.weight >= DECISIVE_WEIGHT
      ? worst.timeSec
      : 60 * (chances.findLastIndex(chance => chance >= BEATEN) + 1);
  const lastMinuteSec = 60 * (chances.length - 1);
  const rich = richHeroOf(
    search,
    Math.min(Math.max(decidedSec, FIRST_LEAD_SEC), lastMinuteSec),
    star?.players[0],
  );
  return [
    draftCauseOf(match, positions, side, decidedSec),
    brokenLaneOf(search),
    rich ? {...rich, weight: Math.max(rich.weight, star?.weight ?? 0)} : star,
    unusedLeadOf(search),
    ...setbacks,
    ...stolenAegisesOf(search, setbacks),
    ...buybackDeathsOf(search, setbacks),
  ].filter(cause => cause !== null);
}

function weightiest(candidates: readonly Cause[]): Cause[] {
  const chain: Cause[] = [];
  for (const cause of candidates.toSorted((a, b) => b.weight - a.weight)) {
    if (
      chain.length === MIN_WEIGHTS.length ||
      cause.weight <= at(MIN_WEIGHTS, chain.length)
    ) {
      break;
    }
    const isRepeat =
      'taken' in cause
        ? chain.filter(other => 'taken' in other).length === MAX_SETBACKS
        : chain.some(other => other.kind === cause.kind);
    // A second death is told once: as the lost buyback, or as the pick-off that it was.
    const isSameDeath = chain.some(
      other =>
        other.timeSec === cause.timeSec &&
        (other.kind === 'pick_off' || cause.kind === 'pick_off'),
    );
    if (!isRepeat && !isSameDeath) {
      chain.push(cause);
    }
  }
  return chain;
}

/** The draft comes first, and what only the final scoreboard shows comes last. */
export function inTimeOrder(causes: readonly Cause[]): Cause[] {
  const timeOf = ({kind, timeSec}: Cause): number =>
    timeSec ?? (kind === 'draft' ? -1 : 1) * Number.MAX_SAFE_INTEGER;
  return causes.toSorted((a, b) => timeOf(a) - timeOf(b));
}
