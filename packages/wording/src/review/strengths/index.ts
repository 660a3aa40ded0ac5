import type {ChosenHabit, ReviewFacts} from '@gma/analysis';
import type {ReviewContent, Strength} from '@gma/contract';
import {clock} from '../../format';
import {sayFigureStrength} from './figures';
import {sayMatchup} from './matchups';
import {sayGoodPlay} from './plays';

export function sayStrengths({
  strengths: facts,
  you,
  habits: {chosen},
}: ReviewFacts): Pick<ReviewContent, 'strengths' | 'positives'> {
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
      case 'figure':
        return sayFigureStrength(strength, you, strength === firstFigure);
      default:
        return {
          kind: strength.kind,
          ...sayMatchup(strength, you),
          moment: null,
          figure: null,
        };
    }
  });
  return {
    strengths,
    positives:
      strengths.length > 0 ? strengths.map(asParagraph) : [sayNoPraise(chosen)],
  };
}

/** Outside its card, a strength has to carry its own heading and time. */
function asParagraph({title, text, moment}: Strength): string {
  return moment
    ? `${title} at ${clock(moment.timeSec)} (+${Math.round(moment.wpGain)} points). ${text}`
    : `${title}. ${text}`;
}

function sayNoPraise(habit: ChosenHabit): string {
  return 'heroes' in habit || 'nextStep' in habit
    ? 'Nothing stood out for praise this time.'
    : habit.kind === 'abandoning'
      ? 'A game that you left shows nothing to praise.'
      : 'This game cannot be compared with others, so it shows nothing to praise.';
}
