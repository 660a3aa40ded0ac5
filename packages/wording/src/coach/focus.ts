import {
  heroName,
  type FocusCheck,
  type FocusPlan,
  type FocusProgress,
  type FocusVerdict,
  type GameAgainstFocus,
  type HabitKind,
  type SkipReason,
} from '@gma/analysis';
import type {Focus, GameCheck, GameFollowUp, WeekInReview} from '@gma/contract';
import {counted, listed, sentences} from '../format';
import {
  sayAgainstPeers,
  sayHabitAverage,
  sayHabitFigure,
  sayHabitMeasure,
  sayHabitTarget,
  sayPeersOf,
  isRecorded,
} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {roleName} from '../names';
import {sayDrill, sayHeroAdvice} from './drills';
import {sayBesidePeers, sayFocusCause, sayMisses} from './focusCause';
import {ofGames, points} from './numbers';

/** `core games`, `Turbo support games`. */
function sayScope({kind, turbo, role}: FocusPlan): string {
  return [isRecorded(kind) && 'recorded', turbo && 'Turbo', role, 'games']
    .filter(Boolean)
    .join(' ');
}

/** `at least 47`, or `at least 42 to 63, by hero`: never one number that some games are not held to. */
export function sayTargetRange({
  kind,
  target,
  ownTargets = [],
}: FocusPlan): string {
  const all = [target, ...ownTargets.map(own => own.target)];
  const [low, high] = [Math.min(...all), Math.max(...all)];
  if (low === high) {
    return sayHabitTarget(kind, target);
  }
  return low === 0
    ? `up to ${sayHabitFigure(kind, high)}, by hero`
    : `${sayHabitTarget(kind, low)} to ${sayHabitFigure(kind, high)}, by hero`;
}

/** `Pick-offs in core games: at most 1`. */
export function sayFocusTarget(plan: FocusPlan): string {
  const scope = plan.role ? `, in ${sayScope(plan)}` : '';
  return `${sayHabitMeasure(plan.kind)}${scope}: ${sayTargetRange(plan)}`;
}

function sayTargets({
  kind,
  target,
  ownTargets = [],
}: FocusPlan): Focus['targets'] {
  const rows = ownTargets.map(own => ({
    heroId: 'heroId' in own ? own.heroId : null,
    position: 'position' in own ? own.position : null,
    label:
      'heroId' in own
        ? heroName(own.heroId)
        : `Others as ${roleName(own.position)}`,
    target: sayHabitTarget(kind, own.target),
  }));
  const rest = {
    heroId: null,
    position: null,
    label: 'Any other game',
    target: sayHabitTarget(kind, target),
  };
  return rows.length > 0 ? [...rows, rest] : [];
}

export function sayFocusReason(plan: FocusPlan): string {
  const {kind, why} = plan;
  if (typeof why === 'string') {
    return why;
  }
  switch (why.kind) {
    case 'firstReading':
      return `A first reading from ${counted(why.games, 'game')}, to be checked on Monday. ${sayAgainstPeers(kind, why)}`;
    case 'weakness':
      return sentences(
        `${isRecorded(kind) ? 'It showed' : 'You were clearly behind your peers'} in ${why.gamesAffected} of your last ${why.gamesMeasured} ${sayScope(plan)}, which costs about ${points(why.costPerGame)} of win chance a game.`,
        isRecorded(kind) &&
          'Only recordings show it, so you are compared with the better half of your own.',
      );
    case 'closing':
      return `The gap is closing: over your last ${why.games} ${sayScope(plan)} you average ${sayBesidePeers(kind, why)}. This week is for making that last.`;
    case 'smallGap':
      return `No costly weakness stands out, so the focus is on a smaller gap to ${sayPeersOf(kind)} that keeps showing.`;
    case 'strength':
      return `No weakness stands out in your recent ${sayScope(plan)}, so this week builds on a strength: you are already ahead of ${sayPeersOf(kind)} here.`;
    case 'noClearWeakness':
      return `No weakness stands out in your recent ${sayScope(plan)}, so the aim is to get a little better at this.`;
  }
}

/** Nothing for a strength or a closed gap, which has no fault to trace. */
export function sayCauseOf({kind, why, cause}: FocusPlan): string | null {
  const isGap =
    typeof why === 'string' ||
    ['firstReading', 'weakness', 'smallGap'].includes(why.kind);
  return cause && isGap ? sayFocusCause(kind, cause) : null;
}

function sayCheck(
  kind: HabitKind,
  {value, target, ...game}: FocusCheck,
): GameCheck {
  return {
    ...game,
    figure: sayAgainstTarget(kind, {value, target}),
  };
}

/** `3 (target: at most 5)`. */
export function sayAgainstTarget(
  kind: HabitKind,
  {value, target}: Pick<FocusCheck, 'value' | 'target'>,
): string {
  return `${sayHabitFigure(kind, value)} (target: ${sayHabitTarget(kind, target)})`;
}

function sayCarried(carriedGames: number, games: number): string | null {
  if (carriedGames === 0) {
    return null;
  }
  if (carriedGames < games) {
    return `That includes ${counted(carriedGames, 'game')} carried over from before this week.`;
  }
  return `${['It was', 'Both were'][games - 1] ?? 'All were'} carried over from before this week.`;
}

function sayStanding({
  plan,
  checks,
  hits,
  needed,
  gamesShort,
  carriedGames,
}: FocusProgress): string {
  if (checks.length === 0) {
    return `No game has counted yet. Your next ${sayScope(plan)} each get a tick or a cross.`;
  }
  return sentences(
    `On target in ${ofGames(hits, checks.length)}.`,
    sayCarried(carriedGames, checks.length),
    gamesShort > 0
      ? `Monday's grade needs ${counted(gamesShort, 'more game')}.`
      : hits >= needed
        ? 'As it stands, you meet the focus.'
        : `That is ${needed - hits} short of meeting the focus.`,
  );
}

export function sayFocus(progress: FocusProgress): Focus {
  const {plan, checks, examples, isScaledAfter} = progress;
  const {kind} = plan;
  const words = HABIT_WORDS[kind];
  const drill = sayDrill(plan);
  const weeks = examples.map(({hits, games}) => `${hits} of ${games}`);
  return {
    kind,
    title: words.title,
    why: sayFocusReason(plan),
    cause: sayCauseOf(plan),
    misses: plan.misses ? sayMisses(kind, plan.misses) : null,
    role: plan.role ?? null,
    week: plan.week,
    measure: sayHabitMeasure(kind),
    baseline: sayHabitAverage(kind, plan.baseline),
    target: sayTargetRange(plan),
    targets: sayTargets(plan),
    peers: sayHabitAverage(kind, plan.peers),
    isRecorded: isRecorded(kind),
    aim: sentences(
      (plan.role !== undefined || plan.turbo || isRecorded(kind)) &&
        `Only ${sayScope(plan)} count.`,
      `To meet the focus, be on target in ${listed(weeks, 'or')} games.`,
      isScaledAfter &&
        'The target is adjusted to the hero, position and length of each game.',
    ),
    drill: drill.text,
    drillLabel: drill.label,
    heroAdvice: sayHeroAdvice(plan),
    steps: [...words.steps],
    games: checks.map(check => sayCheck(kind, check)),
    standing: sayStanding(progress),
  };
}

/** Follows "2 games". */
function saySkipReason(
  reason: SkipReason,
  {kind, role}: Pick<FocusPlan, 'kind' | 'role'>,
): string {
  return {
    beforeFocus: 'played before this focus was set',
    abandoned: 'with an abandon',
    turboOnly: 'outside Turbo',
    notTurbo: 'in Turbo',
    otherRole: `played as a ${role === 'core' ? 'support' : 'core'}`,
    notShown: isRecorded(kind)
      ? 'not recorded in full'
      : 'where it could not be measured',
  }[reason];
}

export function sayFocusVerdict(
  verdict: FocusVerdict,
): WeekInReview['focusVerdict'] {
  const {plan, grade, checks, hits, needed, averages, minGames, skipped} =
    verdict;
  const {kind} = plan;
  const reasons = skipped.map(
    ([reason, games]) =>
      `${counted(games, 'game')} ${saySkipReason(reason, plan)}`,
  );
  return {
    title: HABIT_WORDS[kind].title,
    target: sayFocusTarget(plan),
    grade,
    games: checks.map(check => sayCheck(kind, check)),
    text: sentences(
      grade === 'untested'
        ? `A grade needs ${minGames} games, and ${checks.length === 0 ? 'none' : `only ${checks.length}`} counted.`
        : `You hit the target in ${ofGames(hits, checks.length)}, and needed ${needed}.`,
      sayCarried(verdict.carriedGames, checks.length),
      grade !== 'untested' &&
        `You averaged ${sayBesidePeers(kind, averages)}; before, it was ${sayHabitAverage(kind, plan.baseline)} against ${sayHabitAverage(kind, plan.peers)}.`,
      grade === 'met' &&
        verdict.isAverageWorse &&
        'The grade counts games on target, so the average can lag behind it.',
      reasons.length > 0 && `Not counted: ${listed(reasons)}.`,
    ),
  };
}

export function sayGameAgainstFocus(
  game: GameAgainstFocus,
): GameFollowUp['focus'] {
  const {title} = HABIT_WORDS[game.kind];
  if (!game.check) {
    return {
      title,
      passed: null,
      text: `A game ${saySkipReason(game.reason, game)} counts neither way.`,
    };
  }
  const {passed, figure} = sayCheck(game.kind, game.check);
  return {
    title,
    passed: game.isInFocusWeek ? passed : null,
    text: sentences(
      `${sayHabitMeasure(game.kind)}: ${figure}.`,
      !game.isInFocusWeek &&
        'You played it before this focus was set, so it counts neither way.',
    ),
  };
}
