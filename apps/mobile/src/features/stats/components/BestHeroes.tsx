import type {Stats} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HeroRow} from '@features/meta/components/HeroRow';
import {Section} from '@shared/components';
import {dotted, fixed, percent} from '@shared/utils/format';
import {STATS} from '../strings';

export function BestHeroes({
  bestHeroes,
  bestHeroGames,
}: Pick<Stats, 'bestHeroes' | 'bestHeroGames'>): ReactElement {
  const {t} = useTranslation(STATS);
  return (
    <Section
      title={t('heroes.title')}
      hint={t(bestHeroes.length > 0 ? 'heroes.hint' : 'heroes.none', {
        size: bestHeroGames,
      })}>
      {bestHeroes.map(({hero, games, winRate, kda}) => (
        <HeroRow
          key={hero}
          heroId={hero}
          caption={dotted(
            t('games', {count: games}),
            t('heroes.kda', {kda: fixed(kda, 2)}),
          )}
          figure={t('won', {rate: percent(winRate)})}
        />
      ))}
    </Section>
  );
}
