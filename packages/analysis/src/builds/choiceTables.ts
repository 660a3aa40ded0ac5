import type {Position} from '@gma/contract';
import fitted from '../fitted/builds.json';
import {coreOrSupport} from '../heroes';
import type {BuildStudy} from './findings';

/** By ability key: the games in which it was chosen. */
export type Counts = Record<string, number | undefined>;

/**
 * By `choiceKey`, then by patch. A patch's counts take in earlier patches only as far back as the choice had not
 * shifted, and a patch with too few games is absent.
 */
export type ChoiceTable = Record<
  string,
  Record<string, Counts | undefined> | undefined
>;

/** Holds the newest patch's counts again where they had stood since the patch before, for patches not yet fitted. */
export const LATER_PATCHES = 'later';

/** The skill maxed first. A hero's last entry also has a 0 for each other skill that was learnt. */
export const SKILLS: ChoiceTable = fitted.skills;
/** Only the pairs of talents on which nearly everybody agrees. */
export const TALENTS: ChoiceTable = fitted.talents;

export function choiceKey(heroId: number, position: Position): string {
  return `${heroId}:${coreOrSupport(position)}`;
}

export function isLaterPatch(patch: string | null): boolean {
  return patch === null || Number(patch) > Number(fitted.newestPatch);
}

/** Empty in Turbo, whose games are only compared with each other. */
export function countsFor(
  table: ChoiceTable,
  {match: {patch}, contexts}: BuildStudy,
  player: number,
): Counts {
  const context = contexts[player];
  if (!context || context.turbo) {
    return {};
  }
  return (
    table[choiceKey(context.heroId, context.position)]?.[
      isLaterPatch(patch) ? LATER_PATCHES : `${patch}`
    ] ?? {}
  );
}
