import type {Position} from '@gma/contract';
import {at} from '../numbers';
import type {ItemTimings, StoredBuild} from '../peers/benchmarks';
import type {PeerContext} from '../peers/context';
import {expectationOf, USUAL_LENGTH_SEC, type Norm} from '../peers/norm';

export type {ItemTimings, StoredBuild};

export interface UsualItem {
  share: number;
  buyers: number;
  /** At a pace of 1, which is about that of Immortals. */
  baseSec: number;
  spentBefore: number;
}

/** With fewer games than this, a hero and position has no usual build. */
export const LEAST_GAMES = 20;
/** Turbo's pace is unknown until this many of a position's purchases have been seen. */
const LEAST_TURBO_PURCHASES = 60;

export function buildKey(heroId: number, position: Position): string {
  return `${heroId}:${position}`;
}

export function storedBuildOf(
  {builds}: Pick<ItemTimings, 'builds'>,
  {heroId, position}: Pick<PeerContext, 'heroId' | 'position'>,
): StoredBuild | undefined {
  const build = builds[buildKey(heroId, position)];
  return build && build.games >= LEAST_GAMES ? build : undefined;
}

/** With a patch, the share is that patch's own wherever it differed from the table's. */
export function usualItemOf(
  build: StoredBuild | undefined,
  key: string,
  patch: string | null = null,
): UsualItem | undefined {
  const shifted = build?.shifts?.[patch ?? '']?.[key];
  // An item common only in that patch has a share, but too few buyers for a usual time.
  const row = build?.items[key] ?? (shifted ? [0, 0, 0] : undefined);
  return (
    build &&
    row && {
      share: shifted ?? at(row, 0) / build.games,
      buyers: at(row, 0),
      baseSec: at(row, 1),
      spentBefore: at(row, 2),
    }
  );
}

/** Pace is by position and rank alone: the hero is in the item's own time, and no purchase knows the game's length. */
export function paceContext(context: PeerContext): PeerContext {
  return {...context, heroId: 0, durationSec: USUAL_LENGTH_SEC};
}

/** `factor` scales an item's `baseSec`; `slack` is one standard deviation, as a share of the usual time. */
export function paceOf(
  pace: Norm,
  context: PeerContext,
): {factor: number; slack: number} | null {
  const {median, spread, samples} = expectationOf(pace, paceContext(context));
  return context.turbo && samples < LEAST_TURBO_PURCHASES
    ? null
    : {factor: median, slack: spread / median};
}
