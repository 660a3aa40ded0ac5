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
  sayHabitAverage,
  sayHabitFigure,
  sayHabitMeasure,
  sayHabitTarget,
  isRecorded,
} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {roleName} from '../names';
import {sayDrill, sayHeroAdvice} from './drills';
import {sayBesidePeers, sayMisses} from './focusCause';
import {sayCauseOf, sayFocusReason, sayScope} from './focusReason';
import {ofGames} from './numbers';

/** The peers' figure follows the heroes and the games' length. Beyond this share, and half a mistake, that needs saying. */
const PEERS_MOVED = {share: 0.15, least: 0.5};

/** `at least 47`, or `at least 47, adjusted to your hero (42 to 63)`: never one number that some games are not held to. */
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
  return `${sayHabitTarget(kind, target)}, adjusted to your hero (${sayHabitFigure(kind, low)} to ${sayHabitFigure(kind, high)})`;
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
        : `${ownTargets.some(each => 'heroId' in each) ? 'Other heroes as' : 'As'} ${roleName(own.position)}`,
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
  hitsShort,
  gamesShort,
  carriedGames,
}: FocusProgress): string {
  if (checks.length === 0) {
    return `No game has counted yet. Your next ${sayScope(plan)} each get a tick or a cross.`;
  }
  return sentences(
    `On target in ${ofGames(hits, checks.length)}.`,
    sayCarried(carriedGames, checks.length),
    gamesShort > 0 &&
      `Monday's grade needs ${counted(gamesShort, 'more game')}.`,
    hitsShort === 0 && 'As it stands, you meet the focus.',
    hitsShort !== null &&
      hitsShort > 0 &&
      `Hit the target in your next ${hitsShort === 1 ? 'game' : `${hitsShort} games`} to meet the focus.`,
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
    week: progress.week,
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
      (plan.ownTargets?.length ?? 0) > 1 &&
        'Each game has one target: the first on the list that fits it.',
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

/** For a habit whose figure is on the scoreboard even when it is not judged. */
const NOT_JUDGED: Partial<Record<HabitKind, string>> = {
  low_involvement:
    'where kill share is no fair test (such as when you snowball, split-push, need farm or are often dead)',
};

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
      : (NOT_JUDGED[kind] ?? 'where it could not be measured'),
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
      grade !== 'untested' &&
        !isRecorded(kind) &&
        Math.abs(averages.peers - plan.peers) >
          Math.max(PEERS_MOVED.share * plan.peers, PEERS_MOVED.least) &&
        "The peers' figure moves with the heroes that you play and the length of the games.",
      grade !== 'met' &&
        grade !== 'untested' &&
        verdict.isStillAhead &&
        'The target was a stretch, and this is still a strength.',
      grade === 'met' &&
        verdict.isAverageWorse &&
        'The grade counts games on target, but the misses were bad enough to make the average worse.',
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
