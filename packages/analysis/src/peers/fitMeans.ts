import {at, clamp, sumBy} from '../numbers';
import {POSITIONS} from '../position';
import {BRACKETS, TURBO_GROUP, type Norm, type PositionNorm} from './norm';
import {priorWeight, Tally, THIN_SAMPLES} from './shrinkage';

export interface Row {
  heroId: number;
  /** The position less one. */
  column: number;
  group: number;
  length: number;
  rankLead: number;
  value: number;
  /** The fitted mean, which `fitMeans` fills in. */
  mean: number;
}

interface Curve {
  levels: number[];
  slope: number;
  bend: number;
}

type Heroes = Norm['heroes'];

const PASSES = 5;
/** Keeps a measure that nobody has scored on from dividing by zero. */
const LEAST_LEVEL = 1e-3;
const LEAST_MULTIPLIER = 0.01;
/** In players: the pull of a hero toward 1, of its position toward the hero, and of a stored multiplier. */
const HERO_PULL = 15;
const HERO_POSITION_PULL = 20;
const STORED_HERO_PULL = 80;
/** In players a bracket from their lobby: the pull of the lead's slope toward 0, and toward a stored one. */
const LEAD_PULL = 100;
const STORED_LEAD_PULL = 1000;
const MOST_LEAD_STEP = 0.1;
const MIDDLE_GROUP = 3;

/** Quasi-Poisson backfitting: levels, game length, rank lead and heroes in turn, each against the others. */
export function fitMeans(
  rows: Row[],
  prior: Norm | undefined,
): {curves: Curve[]; heroes: Heroes; leadSlope: number} {
  const byColumn = POSITIONS.map((_, column) =>
    rows.filter(row => row.column === column),
  );
  let heroes = prior?.heroes ?? {};
  let leadSlope = prior?.leadSlope ?? 0;
  const curves = POSITIONS.map((_, column): Curve => {
    const {slope = 0, bend = 0} = prior?.positions[column] ?? {};
    return {levels: [], slope, bend};
  });
  const heroOf = (row: Row): number => heroes[row.heroId]?.[row.column] ?? 1;
  const gameFactor = ({slope, bend}: Curve, {length, rankLead}: Row): number =>
    Math.exp(length * (slope + bend * length) + leadSlope * rankLead);
  const baseOf = (row: Row): number => {
    const curve = at(curves, row.column);
    return at(curve.levels, row.group) * gameFactor(curve, row);
  };
  const updateMeans = (own: Row[]): void =>
    own.forEach(row => {
      row.mean = baseOf(row) * heroOf(row);
    });
  for (let pass = 1; pass <= PASSES; pass++) {
    curves.forEach((curve, column) => {
      const own = at(byColumn, column);
      const before = prior?.positions[column];
      const tallies = Array.from({length: TURBO_GROUP + 1}, () => new Tally());
      for (const row of own) {
        const expected = heroOf(row) * gameFactor(curve, row);
        tallies[row.group]?.add(row.value, expected);
      }
      curve.levels = levelsOf(tallies, before);
      updateMeans(own);
      if (pass < PASSES) {
        stepLength(curve, own, before);
      }
    });
    if (pass < PASSES) {
      heroes = fitHeroes(rows, baseOf, prior?.heroes);
      leadSlope += leadStep(rows, (prior?.leadSlope ?? 0) - leadSlope, prior);
    }
  }
  return {curves, heroes, leadSlope};
}

function levelsOf(
  tallies: Tally[],
  before: PositionNorm | undefined,
): number[] {
  const trend = rankTrend(tallies);
  return tallies.map((tally, group) => {
    const {level = 0, samples = 0} = before?.groups[group] ?? {};
    const assumed = before
      ? level
      : trend(group < BRACKETS ? group : MIDDLE_GROUP);
    // Other modes say next to nothing about Turbo's scale.
    const pull =
      priorWeight(samples) - (group === TURBO_GROUP ? THIN_SAMPLES - 1 : 0);
    return Math.max(LEAST_LEVEL, tally.ratio(assumed, pull));
  });
}

/** A line through the brackets, in which a well-filled one counts once however many it holds. */
function rankTrend(tallies: Tally[]): (group: number) => number {
  const points = tallies.map((tally, group) => ({
    group: group < BRACKETS ? group : MIDDLE_GROUP,
    level: tally.ratio(0, 0),
    weight:
      (tally.count / (tally.count + 4 * THIN_SAMPLES)) *
      (group < BRACKETS ? 1 : 1e-6),
  }));
  const mean = (value: (point: (typeof points)[0]) => number): number =>
    sumBy(points, point => point.weight * value(point)) /
    (sumBy(points, point => point.weight) || 1);
  const centre = mean(point => point.group);
  const level = mean(point => point.level);
  const slope =
    mean(point => (point.group - centre) * (point.level - level)) /
    (mean(point => (point.group - centre) ** 2) + 0.5);
  return group => Math.max(level / 3, level + slope * (group - centre));
}

/** One ridge-penalised Newton step, with lengths centred so that it does not fight the levels. */
function stepLength(
  curve: Curve,
  rows: Row[],
  before: PositionNorm | undefined,
): void {
  const mass = sumBy(rows, row => row.mean);
  if (mass === 0) {
    return;
  }
  const meanX = sumBy(rows, row => row.mean * row.length) / mass;
  const meanY = sumBy(rows, row => row.mean * row.length ** 2) / mass;
  const perPlayer = mass / rows.length;
  const ridge = perPlayer * (before ? 50 : 2);
  let [xx, xy, yy] = [ridge, 0, ridge];
  let xError = ridge * ((before?.slope ?? 0) - curve.slope);
  let yError = ridge * ((before?.bend ?? 0) - curve.bend);
  for (const {length, mean, value} of rows) {
    const x = length - meanX;
    const y = length * length - meanY;
    xx += mean * x * x;
    xy += mean * x * y;
    yy += mean * y * y;
    xError += (value - mean) * x;
    yError += (value - mean) * y;
  }
  const determinant = xx * yy - xy * xy;
  const slopeStep = (yy * xError - xy * yError) / determinant;
  const bendStep = (xx * yError - xy * xError) / determinant;
  const damping = Math.max(1, Math.hypot(slopeStep, bendStep));
  curve.slope += slopeStep / damping;
  curve.bend += bendStep / damping;
}

/** One ridge-penalised Newton step, with leads centred in each group so that it does not fight the levels. */
function leadStep(
  rows: Row[],
  toPrior: number,
  prior: Norm | undefined,
): number {
  const mass = sumBy(rows, row => row.mean);
  if (mass === 0) {
    return 0;
  }
  const leads = Array.from({length: TURBO_GROUP + 1}, () => new Tally());
  for (const {group, rankLead, mean} of rows) {
    at(leads, group).add(rankLead * mean, mean);
  }
  let precision = (mass / rows.length) * (prior ? STORED_LEAD_PULL : LEAD_PULL);
  let error = precision * toPrior;
  for (const {group, rankLead, mean, value} of rows) {
    const lead = rankLead - at(leads, group).ratio(0, 0);
    precision += mean * lead * lead;
    error += (value - mean) * lead;
  }
  return clamp(error / precision, -MOST_LEAD_STEP, MOST_LEAD_STEP);
}

function fitHeroes(
  rows: Row[],
  baseOf: (row: Row) => number,
  stored: Heroes | undefined,
): Heroes {
  const tallies = new Map<number, {all: Tally; columns: Tally[]}>();
  for (const row of rows) {
    let hero = tallies.get(row.heroId);
    if (!hero) {
      hero = {all: new Tally(), columns: POSITIONS.map(() => new Tally())};
      tallies.set(row.heroId, hero);
    }
    const base = baseOf(row);
    hero.all.add(row.value / base, 1);
    hero.columns[row.column]?.add(row.value, base);
  }
  const heroes = {...stored};
  for (const [heroId, {all, columns}] of tallies) {
    heroes[heroId] = columns.map((tally, column) => {
      const before = stored?.[heroId]?.[column];
      const multiplier =
        before === undefined
          ? tally.ratio(all.ratio(1, HERO_PULL), HERO_POSITION_PULL)
          : tally.ratio(before, STORED_HERO_PULL);
      return Number(Math.max(LEAST_MULTIPLIER, multiplier).toPrecision(3));
    });
  }
  return heroes;
}
