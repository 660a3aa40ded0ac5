import {percent} from '../format';
import {HABITS, type Habit} from '../habits';
import {overlaps} from '../habits/habits';
import {FITTED_SPREADS} from '../habits/readings';
import {averageInWords, measureOf, shortfallOf} from '../habits/targets';
import {IMP_SPREAD} from '../peers/imp';
import {RESULT_SPREAD} from '../stats/statsOf';
import {
  averagesOf,
  inMainMode,
  isMostlyTurbo,
  isTurbo,
  isVisiblyBehind,
  meanBy,
  measuredIn,
  MIN_WEEK_GAMES,
  winsIn,
  type CoachGame,
} from './games';
import {meanCost, type Gap} from './weaknesses';
import {signed} from './words';

interface Change {
  /** In standard deviations of luck; positive for the better. */
  size: number;
  text: string;
  habit?: Habit;
}

const MIN_EARLIER_GAMES = 5;
const MIN_DEVIATIONS = 1.5;
/** Points of win chance a game. A smaller change is not worth a line. */
const MIN_WORTH = 1;
/** The plain figure must show this much of a change against the peers, or it was mostly the heroes that changed. */
const PLAIN_SHARE = 0.5;
const MAX_LINES = 3;

/**
 * What moved between the week and the games before it, the clearest first. Where nothing got
 * worse, the dearest of the standing `weaknesses` that the week still shows needs the work.
 */
export function changesIn(
  week: readonly CoachGame[],
  earlier: readonly CoachGame[],
  weaknesses: readonly Gap[],
): {improved: string[]; needsWork: string[]} {
  const told: Change[] = [];
  const isNew = (habit: Habit | undefined): boolean =>
    !habit || !told.some(line => line.habit && overlaps(line.habit, habit));
  const changes = [
    ...overallChanges(week, earlier),
    ...HABITS.flatMap(habit => habitChange(habit, week, earlier) ?? []),
  ].sort((a, b) => Math.abs(b.size) - Math.abs(a.size));
  for (const change of changes) {
    if (Math.abs(change.size) >= MIN_DEVIATIONS && isNew(change.habit)) {
      told.push(change);
    }
  }
  const lines = (sign: number): string[] =>
    told.filter(({size}) => sign * size > 0).map(({text}) => text);
  const standing = weaknesses
    .filter(({habit}) => isNew(habit))
    .toSorted((a, b) => b.cost - a.cost)
    .flatMap(({habit}) => stillBehind(habit, week) ?? []);
  return {
    improved: lines(1).slice(0, MAX_LINES),
    needsWork: [...lines(-1), ...standing.slice(0, 1)].slice(0, MAX_LINES),
  };
}

/** Null when either side has too few games. */
function luckOf(noise: number, now: number, before: number): number | null {
  return now < MIN_WEEK_GAMES || before < MIN_EARLIER_GAMES
    ? null
    : noise * Math.sqrt(1 / now + 1 / before);
}

function moved(
  inWords: (value: number) => string,
  [now, before]: [number, number],
  [games, earlier]: [number, number],
): string {
  return `${inWords(now)} over ${games} games, ${now > before ? 'up' : 'down'} from ${inWords(before)} over the ${earlier} before`;
}

function overallChanges(
  week: readonly CoachGame[],
  earlier: readonly CoachGame[],
): Change[] {
  const figures = [
    {
      lead: 'Win rate:',
      noise: RESULT_SPREAD,
      of: (games: readonly CoachGame[]) => winsIn(games) / games.length,
      inWords: percent,
    },
    {
      lead: 'IMP: you averaged',
      noise: IMP_SPREAD,
      of: (games: readonly CoachGame[]) => meanBy(games, ({imp}) => imp),
      inWords: signed,
    },
  ];
  return figures.flatMap(({lead, noise, of, inWords}) => {
    const luck = luckOf(noise, week.length, earlier.length);
    const [now, before] = [of(week), of(earlier)];
    return luck === null
      ? []
      : {
          size: (now - before) / luck,
          text: `${lead} ${moved(inWords, [now, before], [week.length, earlier.length])}.`,
        };
  });
}

function habitChange(
  habit: Habit,
  week: readonly CoachGame[],
  earlier: readonly CoachGame[],
): Change | null {
  const spread = FITTED_SPREADS[habit.kind];
  const now = inMainMode(measuredIn(week, habit));
  if (!spread || now.length < MIN_WEEK_GAMES) {
    return null;
  }
  const turbo = isMostlyTurbo(now.map(({game}) => game));
  const before = measuredIn(earlier, habit).filter(
    ({game}) => isTurbo(game) === turbo,
  );
  const luck = luckOf(spread.noise, now.length, before.length);
  if (!luck) {
    return null;
  }
  const cost = meanCost(now, spread);
  const gain = meanCost(before, spread) - cost;
  const {own, peers} = averagesOf(now);
  const {own: was, peers: peersWere} = averagesOf(before);
  const plainGain = shortfallOf(habit, was, own);
  const gainOnPeers = plainGain - shortfallOf(habit, peersWere, peers);
  const inWords = (value: number): string => averageInWords(habit, value);
  if (
    Math.abs(gain) < MIN_WORTH ||
    Math.sign(gain) * plainGain <= PLAIN_SHARE * Math.abs(gainOnPeers) ||
    inWords(own) === inWords(was) ||
    // Level with the peers needs no work.
    (gain < 0 && (cost < MIN_WORTH || !isVisiblyBehind(habit, now)))
  ) {
    return null;
  }
  return {
    habit,
    size: gain / luck,
    text: `${measureOf(habit)}: you averaged ${moved(inWords, [own, was], [now.length, before.length])}. Your peers average ${inWords(peers)}.`,
  };
}

function stillBehind(habit: Habit, week: readonly CoachGame[]): string | null {
  const measured = inMainMode(measuredIn(week, habit));
  const {own, peers} = averagesOf(measured);
  const [yours, theirs] = [own, peers].map(each => averageInWords(habit, each));
  return measured.length > 1 &&
    isVisiblyBehind(habit, measured) &&
    measured.some(({present}) => present)
    ? `${measureOf(habit)}: you averaged ${yours} over ${measured.length} games, still behind your peers' ${theirs}.`
    : null;
}
