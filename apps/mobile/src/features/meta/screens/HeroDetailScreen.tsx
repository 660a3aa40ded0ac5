import {HeroInfo} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {request} from '@core/api';
import type {ScreenProps} from '@shared/routes';
import {
  ArtTile,
  ListRow,
  PageFrame,
  PageScroll,
  QueryState,
} from '@shared/components';
import {dotted} from '@shared/utils/format';
import {HeroBuilds} from '../components/HeroBuilds';
import {HeroKit} from '../components/HeroKit';
import {HeroMatchups} from '../components/HeroMatchups';
import {LockedNote} from '../components/LockedNote';
import {META} from '../strings';

export function HeroDetailScreen({
  route,
}: ScreenProps<'HeroDetail'>): ReactElement {
  const {t} = useTranslation(META);
  const {heroId} = route.params;
  const query = useQuery({
    queryKey: ['meta', 'hero', heroId],
    queryFn: () => request(HeroInfo, 'GET', `/heroes/${heroId}`),
  });
  return (
    <PageFrame title={query.data?.name ?? t('hero.title')}>
      <QueryState query={query}>
        {hero => (
          <PageScroll>
            <ListRow
              title={hero.name}
              caption={dotted(...hero.roles)}
              leading={
                <ArtTile name={hero.name} imageUrl={hero.imageUrl} size={56} />
              }
            />
            {hero.locked ? (
              <LockedNote
                title={t('hero.locked')}
                text={t('hero.lockedHint')}
              />
            ) : (
              <>
                <HeroBuilds hero={hero} />
                <HeroMatchups hero={hero} />
              </>
            )}
            <HeroKit hero={hero} />
          </PageScroll>
        )}
      </QueryState>
    </PageFrame>
  );
}
