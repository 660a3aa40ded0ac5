import type {StrengthFacts, Viewpoint} from '@gma/analysis';
import type {ReviewContent, Strength} from '@gma/contract';
import {clock} from '../../format';
import {sayLaneResult} from '../laning';
import {sayFigureStrength} from './figures';
import {sayGoodPlay} from './plays';

export function sayStrengths(
  facts: readonly StrengthFacts[],
  you: Viewpoint,
): Pick<ReviewContent, 'strengths' | 'positives'> {
  const firstFigure = facts.find(({kind}) => kind === 'figure');
  const strengths = facts.map((strength): Strength => {
    switch (strength.kind) {
      case 'moment': {
        const {play, wpBefore, wpAfter, wpGain} = strength;
        const {title, text} = sayGoodPlay(play, you);
        return {
          kind: play.kind,
          title,
          text,
          moment: {timeSec: play.timeSec, wpBefore, wpAfter, wpGain},
          figure: null,
        };
      }
      case 'won_lane':
        return {
          kind: 'won_lane',
          title: 'Won the lane',
          text: sayLaneResult(strength.lane, you),
          moment: null,
          figure: null,
        };
      case 'figure':
        return sayFigureStrength(
          strength,
          strength === firstFigure ? you.peers : null,
        );
    }
  });
  return {strengths, positives: strengths.map(asParagraph)};
}

/** Outside its card, a strength has to carry its own heading and time. */
function asParagraph({title, text, moment}: Strength): string {
  return moment
    ? `${title} at ${clock(moment.timeSec)} (+${Math.round(moment.wpGain)} points). ${text}`
    : `${title}. ${text}`;
}
