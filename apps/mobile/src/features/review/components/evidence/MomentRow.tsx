import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Glyph, ItemRow, Row} from '@shared/components';
import {accents} from '@shared/constants';
import {dotted, gameClock, signed} from '@shared/utils/format';
import {useWalkthrough} from '../../hooks/useWalkthrough';
import type {Moment} from '../../services/moments';
import {REVIEW} from '../../strings';
import {MomentDisc} from '../MomentDisc';

interface Props {
  reviewId: string;
  moment: Moment;
}

/** A moment in one line, which opens its card in the walk-through. */
export function MomentRow({reviewId, moment}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const open = useWalkthrough(reviewId);
  const {mistake, price} = moment;
  return (
    <ItemRow
      leading={<MomentDisc moment={moment} />}
      title={moment.title}
      caption={dotted(
        gameClock(moment.timeSec),
        mistake && t(`mistakes.severity.${mistake.severity}`),
      )}
      trailing={
        <Row gap="xs">
          {price && (
            <Column style={styles.points}>
              <AppText
                testID="points"
                variant="row"
                bold
                color={accents[moment.accent].strong}>
                {signed(price.points, 1)}
              </AppText>
              <AppText variant="tag" color="textSecondary">
                {t('pointsUnit')}
              </AppText>
            </Column>
          )}
          <Glyph name="chevron-right" size={20} />
        </Row>
      }
      accessibilityHint={t('chart.show')}
      onPress={() => open(moment)}
    />
  );
}

const styles = StyleSheet.create({points: {alignItems: 'flex-end'}});
