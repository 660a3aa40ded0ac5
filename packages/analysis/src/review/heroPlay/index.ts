import type {Position} from '@gma/contract';
import type {TopKiller} from '../../findings';
import {heroesHaveOwnKits} from '../../findings/kits';
import {fightJobsOf, heroInGameOf, type FightJob} from '../../heroes';
import {resultOf} from '../../match/sides';
import {at, clamp} from '../../numbers';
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
  soakPoint,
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
/** For a fault in a plainly good game, or praise in a plainly bad one. */
const LEAST_CONTRARY_WEIGHT = 1;
/** Beyond this IMP the game was plainly good or bad, and a point that says so must lead. */
const PLAIN_IMP = 12;
/** A figure within this share of the usual is not judged. */
const LEAST_GAP = 0.18;
const LEAST_DEATHS_GAP = 2.5;
const DAMAGE_JOBS: FightJob[] = ['carry', 'assassin', 'nuker'];
const ORDINARY_KINDS: HeroPoint['kind'][] = [
  'targets',
  'saves',
  'casts',
  'damage_spread',
];
const JOB_METRICS: Record<FightJob, JobMetric[]> = {
  initiator: ['stunSec', 'killShare'],
  frontliner: ['heroDamage', 'killShare'],
  carry: ['heroDamage'],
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
  deaths: 0,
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
  dying_often: 'deaths',
  low_damage: 'heroDamage',
  low_healing: 'healing',
  ignoring_towers: 'towerDamage',
};

/** Null where the coach does not know the hero, or part of the game cannot be judged. */
export function heroPlayOf(view: ReplayView, told: Told): HeroPlay | null {
  const {match, replay, player, line, position} = view;
  const job = jobOf(line.heroId, position);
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
    soakPoint(view, job),
    timingPoint(view, job),
    ...survivalPoints(view, job, told.fights),
    ...outputPoints(view, job, lockdownsOf(hero).length > 0),
  ].filter(point => point !== null);
  const points = mostTelling(
    found.filter(point => isFair(point, view)),
    told,
    at(view.facts.imps, player),
  );
  const aim = points.find(point => 'threat' in point && point.weight !== 0);
  return {hero, job, points, tactics: tacticsOf(view, hero, job, aim)};
}

/** A carry or mid is there for the damage, whatever else the hero can do. */
function jobOf(heroId: number, position: Position): FightJob | undefined {
  const jobs = fightJobsOf(heroId, position) ?? [];
  const [main] = jobs;
  return position <= 2 && (main === 'controller' || main === 'frontliner')
    ? (jobs.find(job => DAMAGE_JOBS.includes(job)) ?? main)
    : main;
}

/** Kills and deaths leave out assists, so they count only where the KDA agrees. */
function isFair({kind, weight}: HeroPoint, {comparisons}: ReplayView): boolean {
  return (
    (kind !== 'key_item' && kind !== 'peak') ||
    weight * (comparisons.kda?.z ?? 0) >= 0
  );
}

/** The figures that the hero's job is measured in, against the player's peers. */
function outputPoints(
  {comparisons, match, player}: ReplayView,
  job: FightJob,
  hasLockdown: boolean,
): HeroPoint[] {
  const hasWon = resultOf(match, player) === 'win';
  return [...JOB_METRICS[job], 'deaths' as const].flatMap(
    (metric, place): HeroPoint | [] => {
      const figure = comparisons[metric];
      if (
        !figure ||
        figure.expected < LEAST_USUAL[metric] ||
        Math.abs(figure.value / figure.expected - 1) < LEAST_GAP ||
        Math.abs(figure.value - figure.expected) <
          (metric === 'deaths' ? LEAST_DEATHS_GAP : 0) ||
        (metric === 'stunSec' && !hasLockdown) ||
        // Winners take buildings and losers do not, however they played.
        (metric === 'towerDamage' && figure.z > 0 === hasWon)
      ) {
        return [];
      }
      const z = metric === 'deaths' ? -figure.z : figure.z;
      return {
        kind: 'output',
        weight: clamp(z, -1.4, 1.4) * (place === 0 ? 1 : 0.8),
        metric,
        value: figure.value,
        usual: figure.expected,
      };
    },
  );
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

function mostTelling(found: HeroPoint[], told: Told, imp: number): HeroPoint[] {
  const lean = Math.abs(imp) >= PLAIN_IMP ? Math.sign(imp) : 0;
  const rankOf = ({weight}: HeroPoint): number =>
    Math.abs(weight) + 0.4 * lean * Math.sign(weight);
  const hasOutlived = found.some(({kind}) => kind === 'outlived');
  const ranked = found
    .filter(
      point =>
        !(
          hasOutlived &&
          'metric' in point &&
          point.metric === 'deaths' &&
          point.weight > 0
        ),
    )
    .sort((a, b) => rankOf(b) - rankOf(a));
  const fresh = ranked.filter(point => !isTold(point, told));
  const isTelling = ({weight}: HeroPoint): boolean =>
    Math.abs(weight) >=
    (lean * weight < 0 ? LEAST_CONTRARY_WEIGHT : LEAST_WEIGHT);
  const leans = ({weight}: HeroPoint): boolean => lean * weight > 0;
  // A fair judgement matters more than saying nothing twice.
  const lead =
    fresh.filter(isTelling).find(leans) ??
    ranked.find(leans) ??
    ranked.find(point => fresh.includes(point) && isTelling(point)) ??
    ranked.find(isTelling);
  const telling = [
    ...new Set([...(lead ? [lead] : []), ...fresh.filter(isTelling)]),
  ];
  // One figure against the peers' is enough beside facts about these heroes.
  const firstOutput = telling.find(({kind}) => kind === 'output');
  const chosen = telling.filter(
    (point, place) =>
      point.kind !== 'output' ||
      point === firstOutput ||
      (place < 2 && point.weight * (firstOutput?.weight ?? 0) < 0),
  );
  // What is neither good nor bad still shows how the hero was played.
  const ordinary = ORDINARY_KINDS.flatMap(
    kind =>
      fresh.find(point => point.kind === kind && !telling.includes(point)) ??
      [],
  ).map(point => ({...point, weight: 0}));
  return [...chosen, ...ordinary].slice(0, MAX_POINTS);
}
