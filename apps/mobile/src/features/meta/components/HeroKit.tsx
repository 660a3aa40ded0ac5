import type {HeroInfo} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ArtTile, Card, Column, Row, Section} from '@shared/components';
import {dotted} from '@shared/utils/format';
import {META} from '../strings';

export function HeroKit({
  hero: {talents, abilities},
}: {
  hero: HeroInfo;
}): ReactElement {
  const {t} = useTranslation(META);
  return (
    <>
      <Section title={t('hero.talents')}>
        <Card>
          {talents.map(({level, choices}) => (
            <Column key={level} gap="xs">
              <AppText variant="overline" color="textSecondary">
                {t('hero.level', {level})}
              </AppText>
              {choices.map((choice, index) => (
                <AppText key={index}>{choice}</AppText>
              ))}
            </Column>
          ))}
        </Card>
      </Section>
      <Section title={t('hero.abilities')}>
        {abilities.map(
          ({name, imageUrl, description, kind, cooldownSec, manaCost}) => (
            <Card key={name}>
              <Row gap="md">
                <ArtTile name={name} imageUrl={imageUrl} />
                <Column fill gap="xs">
                  <AppText variant="row">{name}</AppText>
                  <AppText variant="caption" color="textSecondary">
                    {dotted(
                      t(`hero.kind.${kind}`),
                      cooldownSec.length > 0 &&
                        t('hero.cooldown', {values: cooldownSec.join('/')}),
                      manaCost.length > 0 &&
                        t('hero.mana', {values: manaCost.join('/')}),
                    )}
                  </AppText>
                </Column>
              </Row>
              <AppText color={description ? 'text' : 'textSecondary'}>
                {description ?? t('hero.noDescription')}
              </AppText>
            </Card>
          ),
        )}
      </Section>
    </>
  );
}
