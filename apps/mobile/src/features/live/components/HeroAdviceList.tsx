import type {HeroAdvice} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HeroImage, ListRow, Section} from '@shared/components';
import {useHeroLookup} from '@shared/queries/heroes';
import {LIVE} from '../strings';

export function HeroAdviceList({
  kind,
  advice,
}: {
  kind: 'suggestions' | 'threats';
  advice: HeroAdvice[];
}): ReactElement | null {
  const {t} = useTranslation(LIVE);
  const heroOf = useHeroLookup();
  if (advice.length === 0) {
    return null;
  }
  return (
    <Section title={t(kind)}>
      {advice.map(({heroId, reason}) => (
        <ListRow
          key={heroId}
          testID={`${kind}-${heroId}`}
          leading={<HeroImage heroId={heroId} />}
          title={heroOf(heroId).name}
          caption={reason}
        />
      ))}
    </Section>
  );
}
