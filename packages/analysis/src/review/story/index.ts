import type {Mistake, ReviewContent} from '@gma/contract';
import {chance, sentences} from '../../format';
import {isWalkover} from '../../match/sides';
import {curveOf} from '../../study/curve';
import type {PlayerView} from '../../study/playerView';
import {abandonsInWords} from '../caveats';
import {ownPartInWords} from './ownPart';
import {scoreboardStory} from './scoreboardStory';
import {teamStoryOf} from './teamStory';

/** From here down, a game was lost before anybody abandoned it. */
const ALREADY_LOST = 0.15;

/** What lost the game, or in a win what nearly did. */
export function storyOf(
  view: PlayerView,
  mistakes: readonly Mistake[],
): Pick<ReviewContent, 'whatLostTheGame' | 'turningPoint'> {
  const abandon = abandonsInWords(view);
  if (isWalkover(view.match)) {
    return {
      whatLostTheGame: sentences(
        abandon,
        'One team gained no experience at all, so play did not decide this game.',
      ),
      turningPoint: null,
    };
  }
  if (!view.replay) {
    return {
      whatLostTheGame: sentences(abandon, scoreboardStory(view)),
      turningPoint: null,
    };
  }
  if (abandon !== null) {
    const {judgedUntilSec} = view.replay;
    const last = curveOf(view).findLast(
      point => point.timeSec <= judgedUntilSec,
    );
    if (last === undefined || last.p > ALREADY_LOST) {
      return {
        whatLostTheGame: sentences(
          abandon,
          last !== undefined &&
            `Your team's chance was ${chance(last.p)} at that point.`,
          'What followed was not a fair game, so no other cause is named.',
        ),
        turningPoint: null,
      };
    }
  }
  const {opening, account, closing} = teamStoryOf(view);
  return {
    whatLostTheGame: sentences(
      opening,
      account && ownPartInWords(account, view, mistakes),
      closing,
      abandon,
    ),
    turningPoint: account && {
      fromSec: account.decline.from.timeSec,
      toSec: account.decline.to.timeSec,
    },
  };
}
