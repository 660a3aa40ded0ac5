import type {Coach} from '@gma/contract';
import {habitByKind} from '../habits';
import {focusOf, type FocusProgress} from './focus';
import type {FocusPlan} from './focusPlan';
import {WEEK_MS, weekNumberAt} from './games';
import {heroPoolOf, type HeroPool} from './heroPool';
import {followPastFocus, isMended, type FollowedFocus} from './pastFocus';
import {patternsOf, type PatternFacts} from './patterns';
import {MIN_SCORED_GAMES, scoreOf, type PlayerRecord} from './score';
import {scoreStoryOf, type ScoreStoryFacts} from './scoreStory';
import {trendsOf, type Trends} from './trends';

/** The history, the routines and the goals look this far back. */
export const COACHED_GAMES = 100;
/** A retired focus with no news is shown for two weeks, and again once there is some. */
const WAIT_MS = 1.5 * WEEK_MS;

export interface CoachOverview extends Pick<
  Coach,
  'score' | 'parts' | 'gamesNeeded'
> {
  story: ScoreStoryFacts | null;
  focus: FocusProgress | null;
  pastFocuses: FollowedFocus[];
  patterns: PatternFacts[];
  trends: Trends | null;
  heroes: HeroPool | null;
}

/** All that the Coach tab shows. The open week began at `weekFrom`. */
export function overviewOf(
  record: PlayerRecord,
  plan: FocusPlan | null,
  weekFrom: number,
): CoachOverview {
  const now = scoreOf(record);
  const {games} = record;
  const followed = (plan?.past ?? []).flatMap(
    past => followPastFocus(past, games) ?? [],
  );
  const mended = followed.filter(isMended).map(({kind}) => kind);
  const trends = trendsOf(games, mended);
  const patterns = patternsOf(
    games,
    plan ? habitByKind(plan.kind) : undefined,
    trends,
    mended,
  );
  const focus =
    plan && focusOf(besidePatterns(plan, patterns), games, weekFrom);
  return {
    score: now.score,
    parts: now.parts,
    gamesNeeded: Math.max(0, MIN_SCORED_GAMES - now.games.length),
    story: scoreStoryOf(record, now),
    focus,
    pastFocuses: followed.filter(
      ({since, endedAt}) => since !== null || weekFrom - endedAt < WAIT_MS,
    ),
    trends,
    heroes: heroPoolOf(games, weekNumberAt(weekFrom)),
    patterns,
  };
}

/** The reason was stored on Monday, and the patterns follow every game. */
function besidePatterns(
  plan: FocusPlan,
  patterns: readonly PatternFacts[],
): FocusPlan {
  const {why} = plan;
  const hasPatterns = patterns.some(({type}) => type === 'habit');
  return typeof why !== 'string' &&
    (why.kind === 'smallGap' ||
      why.kind === 'strength' ||
      why.kind === 'noClearWeakness')
    ? {...plan, why: {...why, hasPatterns}}
    : plan;
}
