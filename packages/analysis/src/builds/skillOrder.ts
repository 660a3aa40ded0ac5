import type {Position} from '@gma/contract';
import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import {kitKeysOf, spellNameOf, spellOwnerOf} from '../heroes';
import type {MatchPlayer} from '../match/types';
import {memoised} from '../memo';
import {at, maxBy, sumBy} from '../numbers';
import {
  choiceKey,
  countsFor,
  isLaterPatch,
  SKILLS,
  type Counts,
} from './choiceTables';
import type {BuildFinding, BuildStudy} from './findings';

const UNKNOWN_SKILL = abilityById(-1).name;
const MAX_POINTS = 4;
const COMMON_SHARE = 0.3;
const RARE_SHARE = 0.08;
/** A rare choice is only a fault where nearly everybody agrees on another. */
const AGREED_SHARE = 0.7;

/** One name for all the forms of a skill, such as the three Shadowrazes. */
export const skillName = memoised((key: string): string =>
  (spellNameOf(key) ?? key).replace(/ \(.*\)$/, ''),
);

/** One key for all the forms of a skill. Null for a talent or an unknown skill. */
export const skillKeyOf = memoised((id: number): string | null => {
  const {key, name, isTalent} = abilityById(id);
  return isTalent || name === UNKNOWN_SKILL ? null : firstFormOf(key);
});

function firstFormOf(key: string): string {
  const name = skillName(key);
  const kit =
    name === spellNameOf(key)
      ? []
      : kitKeysOf(heroById(spellOwnerOf(key) ?? 0)?.key ?? '');
  return kit.find(own => skillName(own) === name) ?? key;
}

/** An ability key. Null where no skill was maxed, or where the first one maxed is unknown. */
export function firstMaxedSkillOf({
  heroId,
  skills,
}: MatchPlayer): string | null {
  // Invoker's orbs take seven points or more, so four says nothing.
  if (heroById(heroId)?.key === 'invoker') {
    return null;
  }
  const points = new Map<string | number, number>();
  for (const id of skills) {
    const key = skillKeyOf(id);
    const count = (points.get(key ?? id) ?? 0) + 1;
    points.set(key ?? id, count);
    if (count === MAX_POINTS && !abilityById(id).isTalent) {
      return key;
    }
  }
  return null;
}

/** In the newest patch with enough games. A skill that was learnt but never maxed first has 0. */
export function maxedFirstCountsOf(heroId: number, position: Position): Counts {
  return Object.values(SKILLS[choiceKey(heroId, position)] ?? {}).at(-1) ?? {};
}

export function commonestOf(counts: Counts): string | undefined {
  return maxBy(Object.keys(counts), key => counts[key] ?? 0);
}

export function skillCheck(
  study: BuildStudy,
  player: number,
): BuildFinding | null {
  const line = at(study.match.players, player);
  const skill = firstMaxedSkillOf(line);
  if (skill === null) {
    return null;
  }
  const {heroId, position} = at(study.contexts, player);
  const counts = countsFor(SKILLS, study, player);
  const key = commonestOf(counts);
  const about = {kind: 'skillOrder', heroId, position, skill} as const;
  const ownGames =
    counts[skill] ?? (isLaterPatch(study.match.patch) ? null : 0);
  // A skill that the table never saw, or a usual one never learnt, may mean that the kit has changed.
  if (
    key === undefined ||
    ownGames === null ||
    !line.skills.some(id => skillKeyOf(id) === key)
  ) {
    return {tone: 'neutral', usual: null, ...about};
  }
  const games = sumBy(Object.values(counts), count => count ?? 0);
  const usualGames = counts[key] ?? 0;
  const ownShare = ownGames / games;
  const isFault = ownShare < RARE_SHARE && usualGames / games >= AGREED_SHARE;
  return {
    tone: ownShare >= COMMON_SHARE ? 'good' : isFault ? 'bad' : 'neutral',
    usual: {key, games, usualGames, ownGames},
    ...about,
  };
}
