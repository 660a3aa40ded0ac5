import type {NextItem} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ArtTile, Badge, ListRow, Section} from '@shared/components';
import {grouped} from '@shared/utils/format';
import {LIVE} from '../strings';

export function NextItems({
  items,
  gold,
}: {
  items: NextItem[];
  gold: number;
}): ReactElement | null {
  const {t} = useTranslation(LIVE);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={t('items.title')}>
      {items.map(({key, name, imageUrl, goldLeft, reason}) => (
        <ListRow
          key={key}
          leading={<ArtTile name={name} imageUrl={imageUrl} />}
          title={name}
          caption={reason}
          trailing={
            gold >= goldLeft ? (
              <Badge label={t('items.affordable')} accent="good" />
            ) : (
              <AppText variant="chip" color="textSecondary">
                {t('items.toGo', {gold: grouped(goldLeft - gold)})}
              </AppText>
            )
          }
        />
      ))}
    </Section>
  );
}
