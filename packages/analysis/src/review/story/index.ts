import type {DraftCause} from '../../causes';
import {isWalkover, otherSide} from '../../match/sides';
import type {PlayerView} from '../../study/playerView';
import {keyFightsOf, type KeyFight} from '../fights';
import {threatToAdviseOn, type Opponent} from '../opponents';
import {scoreboardPlayOf, type ScoreboardPlay} from '../scoreboardPlay';
import {wardsOf, type WardFacts} from '../wards';
import {draftOf, explanationOf, type Explanation} from './explanation';

export type {Chain, EarlyItem, Explanation} from './explanation';
export type {FightPartTold, OwnPart} from './ownPart';

/** How the game went, for one player. */
export interface Story {
  /** As the game showed it. Null where the source has none. */
  score: {own: number; enemy: number} | null;
  explanation: Explanation;
  draft: DraftCause[];
  keyFights: KeyFight[];
  /** Null without a replay, as `wards` is. */
  mainThreat: Opponent | null;
  wards: WardFacts | null;
  /** Null with a replay. */
  scoreboardPlay: ScoreboardPlay | null;
}

export function storyOf(
  view: PlayerView,
  mistakeTimes: readonly number[],
): Story {
  const {match, side} = view;
  const explanation = explanationOf(view, mistakeTimes);
  const timed = view.replay && !isWalkover(match) ? view : null;
  return {
    score: match.score && {
      own: match.score[side],
      enemy: match.score[otherSide(side)],
    },
    explanation,
    draft: draftOf(view, explanation),
    keyFights: timed ? keyFightsOf(timed) : [],
    mainThreat: timed && threatToAdviseOn(timed),
    wards: timed && wardsOf(timed),
    scoreboardPlay: timed ? null : scoreboardPlayOf(view),
  };
}
