import type {HeroInfo} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '@shared/components';
import {META} from '../strings';
import {HeroRow} from './HeroRow';

const SHOWN = 5;

export function HeroMatchups({
  hero: {matchups, kitMatchups, source},
}: {
  hero: HeroInfo;
}): ReactElement {
  const {t} = useTranslation(META);
  const sides = {
    best: matchups.filter(({advantage}) => advantage > 0),
    worst: matchups.filter(({advantage}) => advantage < 0).reverse(),
  };
  return (
    <>
      {(['best', 'worst'] as const).map(side => (
        <Section
          key={side}
          title={t(`hero.${side}`)}
          hint={
            sides[side].length > 0
              ? t('hero.matchupsHint', {source})
              : t(
                  kitMatchups[side].length > 0
                    ? 'hero.byKitHint'
                    : 'hero.noMatchups',
                )
          }>
          {sides[side].slice(0, SHOWN).map(({heroId, advantage, games}) => (
            <HeroRow
              key={heroId}
              heroId={heroId}
              caption={t('hero.games', {count: games})}
              change={advantage}
            />
          ))}
          {kitMatchups[side].map(({heroId, reason}) => (
            <HeroRow
              key={heroId}
              heroId={heroId}
              caption={
                sides[side].length > 0 ? t('hero.byKit', {reason}) : reason
              }
            />
          ))}
        </Section>
      ))}
    </>
  );
}
