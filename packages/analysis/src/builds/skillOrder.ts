import type {Position} from '@gma/contract';
import fitted from '../fitted/builds.json';
import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import type {MatchPlayer} from '../match/types';
import {at, maxBy, sumBy} from '../numbers';
import type {BuildFinding, BuildStudy} from './findings';
import {buildKey, LEAST_GAMES} from './itemTimings';

/** By `buildKey`, then by `skillNameOf`: the games in which that skill was maxed first. A skill that was seen but never maxed first has 0. */
export type SkillTable = Record<
  string,
  Record<string, number | undefined> | undefined
>;

const SKILLS: SkillTable = fitted.skills;
const UNKNOWN_SKILL = abilityById(-1).name;
const MAX_POINTS = 4;
const COMMON_SHARE = 0.3;
const RARE_SHARE = 0.05;
/** A rare choice is only a fault where nearly everybody agrees on another. */
const AGREED_SHARE = 0.7;

const names = new Map<number, string | null>();

/** One name for all the IDs of a skill, such as the three Shadowrazes. Null for a talent or an unknown skill. */
export function skillNameOf(id: number): string | null {
  let name = names.get(id);
  if (name === undefined) {
    const ability = abilityById(id);
    name =
      ability.isTalent || ability.name === UNKNOWN_SKILL
        ? null
        : ability.name.replace(/ \(.*\)$/, '');
    names.set(id, name);
  }
  return name;
}

/** Null where no skill was maxed, or where the first one maxed is unknown. */
export function maxedFirst({heroId, skills}: MatchPlayer): string | null {
  // Invoker's orbs take seven points or more, so four says nothing.
  if (heroById(heroId)?.key === 'invoker') {
    return null;
  }
  const points = new Map<string | number, number>();
  for (const id of skills) {
    const skill = skillNameOf(id) ?? id;
    const count = (points.get(skill) ?? 0) + 1;
    points.set(skill, count);
    if (count === MAX_POINTS && !abilityById(id).isTalent) {
      return skillNameOf(id);
    }
  }
  return null;
}

/** By skill name: the games in which that skill was maxed first. */
export function maxedFirstCountsOf(
  heroId: number,
  position: Position,
): Record<string, number | undefined> {
  return SKILLS[buildKey(heroId, position)] ?? {};
}

export function skillCheck(
  {match, contexts, benchmarks}: BuildStudy,
  player: number,
): BuildFinding | null {
  const skill = maxedFirst(at(match.players, player));
  if (skill === null) {
    return null;
  }
  const {heroId, position, turbo} = at(contexts, player);
  const counts = maxedFirstCountsOf(heroId, position);
  const known = Object.keys(counts);
  const games = sumBy(known, name => counts[name] ?? 0);
  const own = counts[skill];
  const top = maxBy(known, name => counts[name] ?? 0);
  const about = {kind: 'skillOrder', heroId, position, skill} as const;
  if (
    turbo ||
    own === undefined ||
    top === undefined ||
    games < LEAST_GAMES ||
    match.startedAt < benchmarks.itemTimings.since
  ) {
    return {...about, tone: 'neutral', usual: null};
  }
  const usualGames = counts[top] ?? 0;
  const ownShare = own / games;
  const isFault = ownShare < RARE_SHARE && usualGames / games >= AGREED_SHARE;
  return {
    ...about,
    tone: ownShare >= COMMON_SHARE ? 'good' : isFault ? 'bad' : 'neutral',
    usual: {skill: top, games, usualGames, ownGames: own},
  };
}
