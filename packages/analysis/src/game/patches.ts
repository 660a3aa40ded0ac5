import {patch} from 'dotaconstants';
import {at} from '../numbers';

export interface Patch {
  name: string;
  /** ISO. */
  date: string;
}

/** Oldest first, without the lettered ones. */
const PATCHES: readonly Patch[] = patch;

/** The patch in force at a moment, and the one before it. The first patch serves for earlier moments. */
export function patchAt(
  moment: Date,
  patches = PATCHES,
): Patch & {previous: string | null} {
  const index = Math.max(
    0,
    patches.findLastIndex(({date}) => new Date(date) <= moment),
  );
  return {previous: patches[index - 1]?.name ?? null, ...at(patches, index)};
}
