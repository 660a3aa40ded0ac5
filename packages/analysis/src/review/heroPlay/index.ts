import type {TopKiller} from '../../findings';
import {heroesHaveOwnKits} from '../../findings/kits';
import {fightJobsOf, heroInGameOf, type FightJob} from '../../heroes';
import {clamp} from '../../numbers';
import {hasPlayed, type ReplayView} from '../../study/playerView';
import type {FightFacts} from '../fights';
import type {StrengthFacts} from '../strengths';
import {castPoint, survivalPoints} from './fightPoints';
import {lockdownsOf} from './spells';
import {tacticsOf} from './tactics';
import {
  damagePoint,
  headToHeadPoint,
  lockdownPoint,
  mainThreatOf,
  savePoint,
} from './targetPoints';
import {timingPoint} from './timingPoints';
import type {HeroPlay, HeroPoint, JobMetric} from './types';

export type * from './types';

/** What the other sections say, so that this one does not repeat them. */
export interface Told {
  fights: readonly FightFacts[];
  topKiller: TopKiller | null;
  strengths: readonly StrengthFacts[];
  /** The kinds of the habit and the leaks. */
  faults: readonly string[];
}

const MAX_POINTS = 3;
const LEAST_WEIGHT = 0.6;
/** Beyond this IMP the game was plainly good or bad, and a point that says so must lead. */
const PLAIN_IMP = 12;
const JOB_METRICS: Record<FightJob, JobMetric[]> = {
  initiator: ['stunSec', 'killShare'],
  frontliner: ['heroDamage', 'killShare'],
  carry: ['heroDamage', 'towerDamage'],
  assassin: ['heroDamage', 'killShare'],
  nuker: ['heroDamage', 'killShare'],
  save: ['killShare'],
  healer: ['healing', 'killShare'],
  controller: ['stunSec', 'killShare'],
  pusher: ['towerDamage', 'heroDamage'],
  split_pusher: ['towerDamage', 'heroDamage'],
  global: ['killShare', 'heroDamage'],
};
/** Below these, the usual figure is too small to judge by. */
const LEAST_USUAL: Record<JobMetric, number> = {
  heroDamage: 4000,
  stunSec: 25,
  healing: 3000,
  towerDamage: 2500,
  killShare: 0,
};

/** The habits that already cite one of those figures. */
const HABIT_METRICS: Record<string, JobMetric> = {
  low_involvement: 'killShare',
  missing_fights: 'killShare',
  low_damage: 'heroDamage',
  low_healing: 'healing',
  ignoring_towers: 'towerDamage',
};

/** Null where the coach does not know the hero, or part of the game cannot be judged. */
export function heroPlayOf(view: ReplayView, told: Told): HeroPlay | null {
  const {match, replay, player, line, position} = view;
  const job = fightJobsOf(line.heroId, position)?.[0];
  if (
    !job ||
    !hasPlayed(view) ||
    !heroesHaveOwnKits(view) ||
    replay.judgedUntilSec < match.durationSec
  ) {
    return null;
  }
  const hero = heroInGameOf(match, player);
  const threat = mainThreatOf(view);
  const found = [
    castPoint(view, hero, told.fights),
    lockdownPoint(view, hero, threat),
    savePoint(view, hero),
    damagePoint(view, job, threat),
    headToHeadPoint(view, [
      ...(told.topKiller?.standsOut ? [told.topKiller.killer.player] : []),
      ...told.strengths.flatMap(each => ('enemy' in each ? each.enemy : [])),
    ]),
    timingPoint(view),
    ...survivalPoints(view, job, told.fights),
    ...outputPoints(view, job, lockdownsOf(hero).length > 0),
  ].filter(point => point !== null);
  const points = mostTelling(
    found.filter(point => !isTold(point, told)),
    view.facts.imps[player] ?? 0,
  );
  const named = points.find(point => 'threat' in point)?.threat.player;
  return {hero, job, points, tactics: tacticsOf(view, hero, job, named)};
}

/** The figures that the hero's job is measured in, against the player's peers. */
function outputPoints(
  {comparisons}: ReplayView,
  job: FightJob,
  hasLockdown: boolean,
): HeroPoint[] {
  return JOB_METRICS[job].flatMap((metric, place): HeroPoint | [] => {
    const figure = comparisons[metric];
    return figure &&
      figure.expected >= LEAST_USUAL[metric] &&
      (metric !== 'stunSec' || hasLockdown)
      ? {
          kind: 'output',
          weight: clamp(figure.z, -1.5, 1.5) * (place === 0 ? 1 : 0.8),
          metric,
          value: figure.value,
          usual: figure.expected,
        }
      : [];
  });
}

function isTold(point: HeroPoint, {strengths, faults}: Told): boolean {
  switch (point.kind) {
    case 'output':
      return (
        strengths.some(
          each => 'metric' in each && each.metric === point.metric,
        ) || faults.some(kind => HABIT_METRICS[kind] === point.metric)
      );
    case 'died_first':
      return faults.includes('first_in');
    case 'casts':
      return faults.includes('spell_uncast');
    default:
      return false;
  }
}

function mostTelling(found: HeroPoint[], imp: number): HeroPoint[] {
  const lean = Math.abs(imp) >= PLAIN_IMP ? Math.sign(imp) : 0;
  const rankOf = ({weight}: HeroPoint): number =>
    Math.abs(weight) + 0.4 * lean * Math.sign(weight);
  const ranked = found.sort((a, b) => rankOf(b) - rankOf(a));
  const telling = ranked.filter(({weight}) => Math.abs(weight) >= LEAST_WEIGHT);
  // An ordinary game is shown to be one.
  const ordinary = ranked
    .filter(point => !telling.includes(point))
    .filter(({kind}) => kind === 'casts' || kind === 'output')
    .map(point => ({...point, weight: 0}))
    .slice(0, Math.max(0, 2 - telling.length));
  return [...telling, ...ordinary].slice(0, MAX_POINTS);
}
