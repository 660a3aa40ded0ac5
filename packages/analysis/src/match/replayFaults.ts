import {heroById} from '../game/heroes';
import {itemById} from '../game/items';
import {at, sumBy} from '../numbers';
import {gameKindOf, isOrdinary} from './gameKind';
import type {
  Match,
  MatchPlayer,
  PlayerTimeline,
  ReplayFault,
  Timeline,
} from './types';

// Parsers do mix up and drop players' data, while the scoreboard comes from Valve.
// Each bound below lies outside the worst of 64,000 players in sound replays.

/** The last sample is up to a minute before the end, so it can be lower than the scoreboard, but never higher. */
const MOST_LATE_LAST_HITS = 30;
const MOST_LATE_LAST_HIT_SHARE = 0.1;
const MOST_LATE_GOLD = 2000;
const MOST_LATE_GOLD_SHARE = 0.3;
/** GPM is rounded. */
const GOLD_SLACK = 1.02;
/** With this many players far from their last hits, it is the replay of another game. */
const FOREIGN_PLAYERS = 4;
const FAR_SHARE = 0.5;
/** Rubick and Morphling cast others' spells too, but never without their own. */
const FOREIGN_CASTS = 10;
const FOREIGN_ITEMS = 3;
const BIG_ITEM_COST = 1000;

/** Why a timeline cannot be the scoreboard's own, if it cannot. `isWhole`: its samples reach the end of the game. */
export function replayFaultOf(
  match: Match,
  timeline: Timeline,
  isWhole: boolean,
): ReplayFault | null {
  const {players: lines} = match;
  const {players: rows} = timeline;
  const some = (
    test: (row: PlayerTimeline, line: MatchPlayer) => boolean,
  ): boolean => rows.some((row, player) => test(row, at(lines, player)));
  const hasGold = (row: PlayerTimeline): boolean => lastOf(row.gold) > 0;
  if (
    rows.some(hasGold) &&
    some((row, line) => !hasGold(row) && line.lastHits > 0)
  ) {
    return 'playerMissing';
  }
  const fits = (row: PlayerTimeline, line: MatchPlayer): boolean =>
    totalsFit(row, line, match.durationSec, isWhole);
  const farOff = rows.filter((row, player) =>
    isFarOff(row, at(lines, player), isWhole),
  );
  const isMixedUp =
    farOff.length >= FOREIGN_PLAYERS ||
    some(
      (row, line) => !fits(row, line) && lines.some(other => fits(row, other)),
    ) ||
    some((row, line) => isCopy(row, line, match, timeline)) ||
    some((row, line) => castsAnothersSpells(row, line, match)) ||
    (isWhole && some((row, line) => boughtByAnother(row, line, timeline)));
  return isMixedUp ? 'playersMixedUp' : null;
}

function lastOf(totals: readonly number[]): number {
  return totals.at(-1) ?? 0;
}

function totalsFit(
  row: PlayerTimeline,
  line: MatchPlayer,
  durationSec: number,
  isWhole: boolean,
): boolean {
  const gold = (line.gpm * durationSec) / 60;
  const isNotAbove =
    lastOf(row.lastHits) <= line.lastHits &&
    lastOf(row.denies) <= line.denies &&
    lastOf(row.gold) <= gold * GOLD_SLACK;
  const isNear =
    lastOf(row.lastHits) >=
      line.lastHits * (1 - MOST_LATE_LAST_HIT_SHARE) - MOST_LATE_LAST_HITS &&
    lastOf(row.gold) >= gold * (1 - MOST_LATE_GOLD_SHARE) - MOST_LATE_GOLD;
  return isNotAbove && (isNear || !isWhole);
}

function isFarOff(
  row: PlayerTimeline,
  line: MatchPlayer,
  isWhole: boolean,
): boolean {
  const excess = lastOf(row.lastHits) - line.lastHits;
  return (
    (isWhole ? Math.abs(excess) : excess) >
    line.lastHits * FAR_SHARE + MOST_LATE_LAST_HITS
  );
}

/** Two players with different scoreboards cannot have earned the same gold in every minute. */
function isCopy(
  row: PlayerTimeline,
  line: MatchPlayer,
  match: Match,
  {players}: Timeline,
): boolean {
  return (
    lastOf(row.lastHits) > 0 &&
    players.some(
      (other, player) =>
        at(match.players, player).lastHits !== line.lastHits &&
        at(match.players, player).gpm !== line.gpm &&
        other.gold.every((gold, sample) => gold === row.gold[sample]),
    )
  );
}

function castsAnothersSpells(
  {spellsCast}: PlayerTimeline,
  line: MatchPlayer,
  match: Match,
): boolean {
  const spells = Object.keys(spellsCast);
  // Nearly every spell's key starts with its hero's.
  const castsOf = ({heroId}: MatchPlayer): number => {
    const prefix = `${heroById(heroId)?.key}_`;
    return sumBy(spells, key =>
      key.startsWith(prefix) ? (spellsCast[key] ?? 0) : 0,
    );
  };
  return (
    isOrdinary(gameKindOf(match)) &&
    heroById(line.heroId) !== undefined &&
    castsOf(line) === 0 &&
    match.players.some(other => castsOf(other) >= FOREIGN_CASTS)
  );
}

/** The big items that the player ended with are all in another's purchases, and mostly not in their own. */
function boughtByAnother(
  row: PlayerTimeline,
  line: MatchPlayer,
  {players}: Timeline,
): boolean {
  const held = [...new Set(line.items)].flatMap(id => {
    const item = itemById(id);
    return item && item.cost >= BIG_ITEM_COST ? item.key : [];
  });
  const lacking = ({purchases}: PlayerTimeline): number =>
    held.filter(key => !purchases.some(({item}) => item === key)).length;
  return (
    lacking(row) >= FOREIGN_ITEMS && players.some(other => lacking(other) === 0)
  );
}
