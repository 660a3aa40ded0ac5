import fitted from '../fitted/builds.json';
import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import type {MatchPlayer} from '../match/types';
import {at, maxBy, sumBy} from '../numbers';
import type {BuildFinding, BuildStudy} from './findings';
import {buildKey, LEAST_GAMES} from './itemTimings';

/** By `buildKey`, then by ability ID: the games in which that skill was maxed first. A known skill that never was has 0. */
export type SkillTable = Record<
  string,
  Record<string, number | undefined> | undefined
>;

const SKILLS: SkillTable = fitted.skills;
const MAX_POINTS = 4;
const COMMON_SHARE = 0.3;
const RARE_SHARE = 0.05;
/** A rare choice is only a fault where nearly everybody agrees on another. */
const AGREED_SHARE = 0.7;

export function maxedFirst({heroId, skills}: MatchPlayer): number | null {
  // Invoker's orbs take seven points or more, so four says nothing.
  if (heroById(heroId)?.key === 'invoker') {
    return null;
  }
  const points = new Map<number, number>();
  for (const id of skills) {
    points.set(id, (points.get(id) ?? 0) + 1);
    if (points.get(id) === MAX_POINTS && !abilityById(id).isTalent) {
      return id;
    }
  }
  return null;
}

export function skillCheck(
  {match, contexts, benchmarks}: BuildStudy,
  player: number,
): BuildFinding | null {
  const abilityId = maxedFirst(at(match.players, player));
  if (abilityId === null || abilityById(abilityId).key === '') {
    return null;
  }
  const {heroId, position} = at(contexts, player);
  const counts = SKILLS[buildKey(heroId, position)] ?? {};
  const ids = Object.keys(counts);
  const games = sumBy(ids, id => counts[id] ?? 0);
  const own = counts[abilityId];
  const top = maxBy(ids, id => counts[id] ?? 0);
  const about = {kind: 'skillOrder', heroId, position, abilityId} as const;
  if (
    own === undefined ||
    top === undefined ||
    games < LEAST_GAMES ||
    match.startedAt < benchmarks.itemTimings.since
  ) {
    return {...about, tone: 'neutral', usual: null};
  }
  const share = (counts[top] ?? 0) / games;
  const ownShare = own / games;
  const isFault = ownShare < RARE_SHARE && share >= AGREED_SHARE;
  return {
    ...about,
    tone: ownShare >= COMMON_SHARE ? 'good' : isFault ? 'bad' : 'neutral',
    usual: {abilityId: Number(top), share, ownShare, games},
  };
}
