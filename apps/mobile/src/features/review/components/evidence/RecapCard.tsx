import type {ReviewContent} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Column, Disclosure} from '@shared/components';
import {gameClock} from '@shared/utils/format';
import {useWidth} from '../../hooks/useWidth';
import {sceneOfRecaps, seatOf, sideOf} from '../../services/mapScene';
import {REVIEW} from '../../strings';
import {GameMap} from '../map/GameMap';
import {RecapStrip} from '../RecapStrip';
import {EvidenceCard} from './EvidenceCard';

/** Every death that the companion recorded. */
export function RecapCard({
  review,
}: {
  review: ReviewContent;
}): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  const {recaps, recapNote, pictures} = review;
  if (recaps.length === 0 && recapNote === null) {
    return null;
  }
  return (
    <EvidenceCard title={t('recap.title')} hint={t('recap.hint')}>
      {recapNote !== null && <AppText>{recapNote}</AppText>}
      {!pictures && recaps.length > 0 && <DeathMap review={review} />}
      {recaps.map(recap => {
        const title = `${gameClock(recap.timeSec)}, ${recap.where}`;
        return (
          <Disclosure
            key={recap.timeSec}
            label={`${title}. ${recap.text}`}
            summary={
              <Column>
                <AppText variant="row">{title}</AppText>
                <AppText color="textQuiet">{recap.text}</AppText>
              </Column>
            }>
            <RecapStrip recap={recap} />
          </Disclosure>
        );
      })}
    </EvidenceCard>
  );
}

/** With a replay, the game's own map card has these deaths. */
function DeathMap({review}: {review: ReviewContent}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const [width, onLayout] = useWidth();
  const seat = seatOf(review);
  return (
    <View onLayout={onLayout}>
      <GameMap
        pictures={seat}
        scene={sceneOfRecaps(review)}
        label={`${t('recap.map')} ${t(`map.side.${sideOf(seat.player)}`)}`}
        size={width}
        isCrowded
      />
    </View>
  );
}
