import {
  at,
  sideOf,
  type Aftermath,
  type BuybackCause,
  type FightCause,
  type Objective,
  type PickOffCause,
  type PushCause,
  type StolenAegisCause,
  type Viewpoint,
} from '@gma/analysis';
import type {Side} from '@gma/contract';
import {capitalised, chance, clock, listed} from '../../format';
import {sayMapArea} from '../../mapAreas';
import {sayObjectives} from '../../objectives';
import {isOwn, sayDeciders, team, who, whoAll} from './people';
import type {CauseWords} from './words';

/** A smaller swing is not worth its words. */
const TOLD_SWING = 0.08;
const BASE_TIER = 3;

export function sayFight(cause: FightCause, you: Viewpoint): CauseWords {
  const {side, timeSec, area, aegisTaker, missing, star} = cause;
  const won = isOwn(you, side);
  const verb = won ? 'won' : 'lost';
  const [own, theirs] = won
    ? [cause.kills, cause.losses]
    : [cause.losses, cause.kills];
  const place = area ? ` ${sayMapArea(area, sideOf(you.player))}` : '';
  const setting =
    missing !== null
      ? `, with ${who(you, missing)} still dead`
      : aegisTaker !== null
        ? `, just after ${who(you, aegisTaker)} took the Aegis`
        : '';
  const deciders = sayDeciders(cause, you);
  const lead = star && who(you, star.player);
  const fight = `Your team ${verb} a ${own}-${theirs} fight`;
  // Equal on kills, it was the gold or the buildings that made it a win.
  const outcome =
    own === theirs ? `came off ${won ? 'better' : 'worse'} in` : verb;
  return {
    title: `Fight ${verb}${area?.name === 'roshan_pit' ? ' at Roshan' : ''}`,
    text: `${capitalised(when(timeSec))} your team ${outcome} a ${own}-${theirs} fight${place}${saySwing(cause, side, you)}${setting}${deciders && `: ${deciders}`}.`,
    headline: won
      ? `${fight} ${when(timeSec)}${lead ? `, led by ${lead}` : ''}.`
      : `${fight} ${lead ? `to ${lead} ` : ''}${when(timeSec)}.`,
  };
}

export function sayPickOff(cause: PickOffCause, you: Viewpoint): CauseWords {
  const {side, timeSec, players, victims} = cause;
  const targets = whoAll(you, victims);
  const caught = `${whoAll(you, players)} ${targets === 'you' ? 'picked you off' : `picked off ${targets}`}`;
  return {
    title: `${capitalised(who(you, at(victims, 0)))} got picked off`,
    text: `At ${clock(timeSec)} ${caught}${saySwing(cause, side, you)}.`,
    headline: `${capitalised(targets)} got picked off at ${clock(timeSec)}.`,
  };
}

export function sayPush(cause: PushCause, you: Viewpoint): CauseWords {
  const {side, timeSec, players, taken} = cause;
  const [hitter] = players;
  const base = isOwn(you, side) ? 'their' : 'your';
  const pushers = team(you, side);
  return {
    title: 'The base fell',
    text: `From ${clock(timeSec)} ${pushers} took ${sayPrizes(taken)}${hitter === undefined ? '' : `, with ${who(you, hitter)} on the buildings`}.`,
    headline: `${capitalised(pushers)} broke ${base} base at ${clock(timeSec)}.`,
  };
}

export function sayStolenAegis(
  {timeSec, players}: StolenAegisCause,
  you: Viewpoint,
): CauseWords {
  const text = `${capitalised(whoAll(you, players))} stole the Aegis at ${clock(timeSec)}.`;
  return {title: 'Aegis stolen', text, headline: text};
}

export function sayBuybackDeath(
  {players, afterSec, timeSec, killer}: BuybackCause,
  you: Viewpoint,
): CauseWords {
  const buyers = capitalised(whoAll(you, players));
  return {
    title: 'Died again after buyback',
    text:
      players.length > 1
        ? `${buyers} died again after buying back.`
        : `${buyers} bought back at ${clock(timeSec - afterSec)} and died again ${afterSec} s later${killer === null ? '' : `, to ${who(you, killer)}`}.`,
    headline: `${capitalised(who(you, at(players, 0)))} died again after buying back, at ${clock(timeSec)}.`,
  };
}

/** ` (44% to 12%)`, for the reader's team. */
function saySwing(
  {chance: {before, after}}: Aftermath,
  side: Side,
  you: Viewpoint,
): string {
  const own = (p: number): string => chance(isOwn(you, side) ? 1 - p : p);
  return before - after >= TOLD_SWING
    ? ` (${own(before)} to ${own(after)})`
    : '';
}

function when(timeSec: number): string {
  return timeSec < 0 ? 'before the horn' : `at ${clock(timeSec)}`;
}

/** One outer tower or a Tormentor is not worth the words. */
export function sayTaken(taken: readonly Objective[]): string | false {
  if (taken.some(({kind}) => kind === 'ancient')) {
    return 'The Ancient followed.';
  }
  return (
    (taken.length > 1 ||
      taken.some(({kind, tier}) =>
        kind === 'tower' ? (tier ?? 0) >= BASE_TIER : kind !== 'tormentor',
      )) &&
    `${capitalised(sayPrizes(taken))} followed.`
  );
}

/** Towers go unsaid beside barracks. */
function sayPrizes(taken: readonly Objective[]): string {
  const barracks = taken.filter(({kind}) => kind === 'barracks');
  if (taken.some(({kind}) => kind === 'ancient')) {
    return 'the Ancient';
  }
  if (barracks.length === 0) {
    return sayObjectives(taken);
  }
  const lanes = [...new Set(barracks.map(({lane}) => lane))].map(lane =>
    lane === 'middle' ? 'mid' : lane,
  );
  const named = lanes.filter(lane => lane !== null);
  return listed([
    ...(taken.some(({kind}) => kind === 'roshan') ? ['Roshan'] : []),
    named.length > 0 && named.length < 3
      ? `${listed(named)} barracks`
      : `${barracks.length} barracks`,
  ]);
}
