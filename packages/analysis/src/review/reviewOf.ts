import type {Depth, Result, ReviewPictures} from '@gma/contract';
import {buildFactsOf, type BuildFacts} from '../builds';
import {topKillerOf, type TopKiller} from '../findings';
import {isWalkover, resultOf} from '../match/sides';
import {ANALYSIS_VERSION} from '../match/versions';
import {at} from '../numbers';
import type {Curve} from '../study/curve';
import type {GameSummary, MatchStudy} from '../studyMatch';
import {viewpointOf, type Viewpoint} from '../study/viewpoint';
import {caveatsOf, leaversOf, type Caveat, type Leaver} from './caveats';
import {fightsOf, type FightFacts} from './fights';
import {criticisedKinds, habitFactsOf, type HabitFacts} from './habitFacts';
import {heroPlayOf, type HeroPlay} from './heroPlay';
import {laningOf, type LaningFacts} from './laning';
import {mistakesOf, type MistakeFacts} from './mistakes';
import {ownPlacesOf, picturesOf, type PictureFacts} from './pictures';
import {recapFactsOf, withRecordedPlaces, type RecapFacts} from './recaps';
import {recordOf, type PastGame, type RecordFacts} from './record';
import {storyOf, type Story} from './story';
import {strengthsOf, type StrengthFacts} from './strengths';
import {verdictOf, type Verdict} from './verdict';

/** All that a review says of one player's game, as plain JSON with no words in it. */
export interface ReviewFacts {
  analysisVersion: number;
  matchId: number;
  slot: number;
  you: Viewpoint;
  imp: number;
  /** Null for a game that was not scored. */
  result: Result | null;
  durationSec: number;
  depth: Depth;
  verdict: Verdict;
  caveats: Caveat[];
  leavers: Leaver[];
  winProbability: Curve;
  /** Costliest first. */
  mistakes: MistakeFacts[];
  topKiller: TopKiller | null;
  heroPlay: HeroPlay | null;
  strengths: StrengthFacts[];
  story: Story;
  habits: HabitFacts;
  /** Null with too few earlier games. */
  record: RecordFacts | null;
  build: BuildFacts;
  /** Null without a replay, as `fights` is. */
  laning: LaningFacts | null;
  fights: FightFacts[] | null;
  map: ReviewPictures['map'];
  pictures: PictureFacts | null;
  /** Null without a recording. */
  recaps: RecapFacts | null;
}

/** `earlierGames` are the player's last few before this one, newest first; `pastGames` go further back, for their record. */
export function reviewOf(
  study: MatchStudy,
  player: number,
  earlierGames: readonly GameSummary[],
  pastGames: readonly PastGame[] = [],
): ReviewFacts {
  const view = at(study.views, player);
  const {match, line} = view;
  // With no experience at all, the player never left the fountain.
  const mistakes = view.replay && line.xpm > 0 ? mistakesOf(view) : [];
  const mistakeTimes = mistakes.map(({finding}) => finding.timeSec);
  const habits = habitFactsOf(view, at(study.habits, player), earlierGames);
  const faults = criticisedKinds(habits);
  const topKiller = view.replay && topKillerOf(view);
  const strengths = strengthsOf(view, mistakeTimes, faults);
  const fights = view.replay && fightsOf(view);
  return {
    analysisVersion: ANALYSIS_VERSION,
    matchId: match.id,
    slot: line.slot,
    you: viewpointOf(view),
    imp: at(study.imps, player),
    result: resultOf(match, player),
    durationSec: match.durationSec,
    depth: view.replay ? 'full' : 'scoreboard',
    verdict: verdictOf(view),
    caveats: caveatsOf(view),
    leavers: leaversOf(view),
    winProbability: study.curveOf(view.side),
    mistakes,
    topKiller,
    heroPlay:
      view.replay &&
      fights &&
      heroPlayOf(view, {fights, topKiller, strengths, faults}),
    strengths,
    story: storyOf(view, mistakeTimes),
    habits,
    record: recordOf(view, pastGames),
    build: buildFactsOf(study, player),
    laning: view.replay && laningOf(view),
    fights,
    map: withRecordedPlaces(view.replay && ownPlacesOf(view), view),
    recaps: recapFactsOf(view),
    pictures: view.replay && !isWalkover(match) ? picturesOf(view) : null,
  };
}
