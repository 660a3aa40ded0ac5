import {useQuery} from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {asksForHero} from '@features/meta/services/heroSearch';
import {
  AppText,
  Chip,
  QueryState,
  Row,
  SearchField,
  Sheet,
} from '@shared/components';
import {heroesQuery} from '@shared/queries/heroes';
import {LIVE} from '../strings';

interface Props {
  visible: boolean;
  title: string;
  taken: number[];
  onChoose: (heroId: number) => void;
  onClose: () => void;
}

export function HeroSheet({taken, onChoose, ...sheet}: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <HeroSearch taken={taken} onChoose={onChoose} />
    </Sheet>
  );
}

/** Its text goes when the sheet closes. */
function HeroSearch({
  taken,
  onChoose,
}: Pick<Props, 'taken' | 'onChoose'>): ReactElement {
  const {t} = useTranslation(LIVE);
  const [text, setText] = useState('');
  return (
    <>
      <SearchField label={t('lineup.search')} value={text} onChange={setText} />
      <QueryState query={useQuery(heroesQuery)}>
        {heroes => {
          const found = sortBy(Object.values(heroes), 'name').filter(
            ({id, name}) => !taken.includes(id) && asksForHero(text, name),
          );
          return found.length === 0 ? (
            <AppText color="textSecondary">{t('lineup.noHero')}</AppText>
          ) : (
            <Row wrap gap="xs">
              {found.map(({id, name}) => (
                <Chip key={id} label={name} onPress={() => onChoose(id)} />
              ))}
            </Row>
          );
        }}
      </QueryState>
    </>
  );
}
