import type {ReviewFacts} from '@gma/analysis';
import type {ReviewStory} from '@gma/contract';
import {chance, sentences} from '../../format';
import {sayLeavers} from '../caveats';
import {sayOwnPart} from './ownPart';
import {sayScoreboardStory} from './scoreboardStory';
import {sayTeamStory} from './teamStory';

export function sayStory(facts: ReviewFacts): ReviewStory {
  const {story} = facts;
  return {
    score: null,
    causes: [],
    mainCause: null,
    ownPart: null,
    draftNote: null,
    wardNotes: null,
    whatLostTheGame: sayCause(facts),
    turningPoint:
      story.kind === 'replay' && story.team.kind !== 'no_decline'
        ? {
            fromSec: story.team.decline.from.timeSec,
            toSec: story.team.decline.to.timeSec,
          }
        : null,
  };
}

function sayCause({story, leavers, result, you}: ReviewFacts): string {
  const abandon = sayLeavers(leavers, you);
  switch (story.kind) {
    case 'walkover':
      return sentences(
        abandon,
        'One team gained no experience at all, so play did not decide this game.',
      );
    case 'abandon':
      return sentences(
        abandon,
        story.chance !== null &&
          `Your team's chance was ${chance(story.chance)} at that point.`,
        'What followed was not a fair game, so no other cause is named.',
      );
    case 'scoreboard':
      return sentences(abandon, sayScoreboardStory(story, result, you));
    case 'replay':
      return sentences(
        sayTeamStory(
          story.team,
          result,
          story.ownPart && sayOwnPart(story.ownPart),
        ),
        abandon,
      );
  }
}
