import fitted from '../fitted/heroes.json';

/** Fights taken part in, those with a cast, fights died in, and those with a cast. */
export type CastCounts = readonly number[];

/** Stands for every patch that had the spell, where its use did not shift between them. */
export const ALL_PATCHES = 'all';

/** Written by `npm run fit heroes`. */
export interface HeroTable {
  /** Oldest first. */
  patches: string[];
  /** By ability key: the patches in which nearly every game of its hero showed it. */
  spellPatches: Record<string, string[] | undefined>;
  /** By ability key, then by patch or `ALL_PATCHES`. */
  casts: Record<string, Record<string, CastCounts | undefined> | undefined>;
  /** By hero ID, then `core` or `support`: the answering items that its players buy. */
  boughtAnswers: Record<
    string,
    Record<string, string[] | undefined> | undefined
  >;
}

export const HERO_TABLE: HeroTable = fitted;
