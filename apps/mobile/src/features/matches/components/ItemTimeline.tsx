import type {MatchDetail} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ArtTile, Card, Row, Timeline} from '@shared/components';
import {gameClock} from '@shared/utils/format';
import {MATCHES} from '../strings';

export function ItemTimeline({
  items,
}: Pick<MatchDetail, 'items'>): ReactElement {
  const {t} = useTranslation(MATCHES);
  if (items.some(item => item.timeSec !== null)) {
    return (
      <Card title={t('detail.itemTimeline')}>
        <Timeline
          entries={items.map(({name, imageUrl, timeSec}) => ({
            title: name,
            leading: <ArtTile name={name} imageUrl={imageUrl} size={22} />,
            trailing: timeSec !== null && (
              <AppText color="textSecondary">{gameClock(timeSec)}</AppText>
            ),
          }))}
        />
      </Card>
    );
  }
  return (
    <Card title={t('detail.finalItems')}>
      {items.length === 0 && (
        <AppText color="textSecondary">{t('detail.noItems')}</AppText>
      )}
      {items.map(({name, imageUrl}, index) => (
        <Row key={index} gap="md">
          <ArtTile name={name} imageUrl={imageUrl} size={28} />
          <AppText variant="label">{name}</AppText>
        </Row>
      ))}
    </Card>
  );
}
