import type {HeroInfo} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ArtTile, Card, Section, Timeline} from '@shared/components';
import {COMMON} from '@shared/strings';
import {dotted, gameClock, percent} from '@shared/utils/format';
import {META} from '../strings';

export function HeroBuilds({
  hero: {builds, source},
}: {
  hero: HeroInfo;
}): ReactElement {
  const {t} = useTranslation([META, COMMON]);
  return (
    <Section
      title={t('hero.builds')}
      hint={
        builds.length > 0 ? t('hero.buildsHint', {source}) : t('hero.noBuilds')
      }>
      {builds.map(({position, games, firstSkill, startingItems, timings}) => (
        <Card key={position} title={t(`common:position.${position}`)}>
          <AppText color="textSecondary">
            {dotted(
              t('hero.games', {count: games}),
              firstSkill && t('hero.firstSkill', {skill: firstSkill}),
            )}
          </AppText>
          {startingItems.length > 0 && (
            <AppText>
              {t('hero.start', {
                items: startingItems
                  .map(({name, count}) =>
                    count > 1 ? t('hero.several', {name, count}) : name,
                  )
                  .join(', '),
              })}
            </AppText>
          )}
          <Timeline
            entries={timings.map(({name, imageUrl, usualSec, share}) => ({
              title: name,
              caption: t('hero.share', {share: percent(share)}),
              leading: <ArtTile name={name} imageUrl={imageUrl} size={22} />,
              trailing: (
                <AppText color="textSecondary">{gameClock(usualSec)}</AppText>
              ),
            }))}
          />
        </Card>
      ))}
    </Section>
  );
}
