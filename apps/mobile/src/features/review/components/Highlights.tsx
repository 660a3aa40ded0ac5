import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Disc, Divider, Glyph, ItemRow} from '@shared/components';
import {dotted, gameClock} from '@shared/utils/format';
import {momentOfMistake} from '../services/moments';
import {REVIEW} from '../strings';
import {MomentDisc} from './MomentDisc';

interface Props {
  review: ReviewContent;
  onStrength: () => void;
  onMistake: () => void;
}

/** The best and the worst of the game, on the first screen. Each leads down to its section. */
export function Highlights({
  review: {
    strengths: [strength],
    mistakes: [mistake],
  },
  onStrength,
  onMistake,
}: Props): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  if (!strength && !mistake) {
    return null;
  }
  const arrow = <Glyph name="arrow-down" size={18} />;
  return (
    <Column gap="xs">
      <Divider />
      {strength && (
        <ItemRow
          leading={
            <Disc mark={strength.moment ? 'star' : 'check'} accent="good" />
          }
          title={strength.title}
          caption={dotted(
            t('highlights.strength'),
            strength.moment && gameClock(strength.moment.timeSec),
          )}
          trailing={arrow}
          onPress={onStrength}
        />
      )}
      {mistake && (
        <ItemRow
          leading={<MomentDisc moment={momentOfMistake(mistake)} />}
          title={mistake.title}
          caption={dotted(t('highlights.mistake'), gameClock(mistake.timeSec))}
          trailing={arrow}
          onPress={onMistake}
        />
      )}
    </Column>
  );
}
