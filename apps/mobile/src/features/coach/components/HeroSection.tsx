import type {HeroPool} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  HeroImage,
  ItemRow,
  Row,
  Section,
} from '@shared/components';
import {useHeroLookup} from '@shared/queries/heroes';
import {COACH} from '../strings';

const ACCENTS = {keep: 'good', rest: 'warning'} as const;

export function HeroSection({heroes}: {heroes: HeroPool}): ReactElement {
  const {t} = useTranslation(COACH);
  const {basis, pool, enemies, note} = heroes;
  return (
    <Section title={t('heroes.title')} hint={basis}>
      {(pool.length > 0 || note !== null) && (
        <Card>
          {pool.map(hero => (
            <HeroNote key={hero.heroId} {...hero} />
          ))}
          {note !== null && <AppText color="textSecondary">{note}</AppText>}
        </Card>
      )}
      {enemies.length > 0 && (
        <Card title={t('heroes.enemies')}>
          {enemies.map(hero => (
            <HeroNote key={hero.heroId} {...hero} />
          ))}
        </Card>
      )}
    </Section>
  );
}

type NoteProps = HeroPool['enemies'][number] &
  Partial<HeroPool['pool'][number]>;

function HeroNote({
  heroId,
  record,
  advice,
  verdict = 'even',
}: NoteProps): ReactElement {
  const {t} = useTranslation(COACH);
  const navigation = useNavigation();
  const {name} = useHeroLookup()(heroId);
  return (
    <Column gap="xs">
      <ItemRow
        leading={<HeroImage heroId={heroId} />}
        title={name}
        caption={record}
        onPress={() => navigation.navigate('HeroDetail', {heroId})}
      />
      {verdict !== 'even' && (
        <Row>
          <Badge
            label={t(`heroes.verdict.${verdict}`)}
            accent={ACCENTS[verdict]}
          />
        </Row>
      )}
      {advice !== null && <AppText color="textQuiet">{advice}</AppText>}
    </Column>
  );
}
