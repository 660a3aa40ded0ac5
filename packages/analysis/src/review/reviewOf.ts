import type {ReviewContent, Strength} from '@gma/contract';
import {clock} from '../format';
import {resultOf} from '../match/sides';
import {at} from '../numbers';
import {heroOf} from '../study/playerView';
import type {GameSummary, MatchStudy} from '../study/studyMatch';
import {buildNotesOf} from './buildNotes';
import {caveatsOf} from './caveats';
import {fightNotesOf} from './fightNotes';
import {criticisedKinds, habitFactsOf, type HabitFacts} from './habitFacts';
import {viewpointOf, type Viewpoint} from '../study/viewpoint';
import {laneNotesOf} from './laneNotes';
import {mistakesOf} from './mistakes';
import {storyOf} from './story';
import {strengthsOf} from './strengths';
import {verdictOf} from './verdict';

type NoteField =
  'buildChecks' | 'buildNotes' | 'lane' | 'laneNotes' | 'fights' | 'fightNotes';

/** All that a review says, as plain JSON. */
export interface ReviewFacts {
  you: Viewpoint;
  habits: HabitFacts;
  head: Omit<
    ReviewContent,
    NoteField | 'leaks' | 'habitKind' | 'habitPlan' | 'habit'
  >;
  notes: Pick<ReviewContent, NoteField>;
}

/** `earlierGames` are the player's last few before this one, newest first. */
export function reviewOf(
  study: MatchStudy,
  player: number,
  earlierGames: readonly GameSummary[],
): ReviewFacts {
  const view = at(study.views, player);
  const {match, line} = view;
  // With no experience at all, the player never left the fountain.
  const mistakes = view.replay && line.xpm > 0 ? mistakesOf(view) : [];
  const habits = habitFactsOf(view, at(study.habits, player), earlierGames);
  const strengths = strengthsOf(
    view,
    mistakes.map(mistake => mistake.timeSec),
    criticisedKinds(habits),
  );
  return {
    you: viewpointOf(view),
    habits,
    head: {
      matchId: match.id,
      slot: line.slot,
      heroId: line.heroId,
      heroName: heroOf(view, player),
      position: view.position,
      imp: at(study.imps, player),
      result: resultOf(match, player),
      durationSec: match.durationSec,
      depth: view.replay ? 'full' : 'scoreboard',
      verdict: verdictOf(view),
      caveats: caveatsOf(view),
      winProbability: study.curveOf(view.side),
      mistakes,
      strengths,
      positives: strengths.map(standalone),
      ...storyOf(view, mistakes),
    },
    notes: {
      ...buildNotesOf(view),
      ...laneNotesOf(view),
      ...fightNotesOf(view),
    },
  };
}

/** Outside its card, a strength has to carry its own heading and time. */
function standalone({title, text, moment}: Strength): string {
  return moment
    ? `${title} at ${clock(moment.timeSec)} (+${Math.round(moment.wpGain)} points). ${text}`
    : `${title}. ${text}`;
}
