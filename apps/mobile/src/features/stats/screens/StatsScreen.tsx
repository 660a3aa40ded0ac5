import {Stats, STATS_WINDOWS, StatsWindow} from '@gma/contract';
import {useScrollToTop} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {request} from '@core/api';
import {useStoredState} from '@core/storage';
import {
  Chip,
  ChipBar,
  EmptyState,
  PageFrame,
  PageScroll,
  QueryState,
  SimulatedLabel,
} from '@shared/components';
import {BestHeroes} from '../components/BestHeroes';
import {FormChart} from '../components/FormChart';
import {RoleBreakdown} from '../components/RoleBreakdown';
import {StatCards} from '../components/StatCards';
import {STATS} from '../strings';

export function StatsScreen(): ReactElement {
  const {t} = useTranslation(STATS);
  const [size, setSize] = useStoredState('statsWindow', StatsWindow, 25);
  const query = useQuery({
    queryKey: ['stats', size],
    queryFn: () => request(Stats, 'GET', `/stats?window=${size}`),
    enabled: size !== undefined,
  });
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <PageFrame title={t('title')}>
      <PageScroll ref={scroller}>
        <ChipBar>
          {STATS_WINDOWS.map(option => (
            <Chip
              key={option}
              label={t('window', {size: option})}
              chosen={option === size}
              onPress={() => setSize(option)}
            />
          ))}
        </ChipBar>
        <QueryState query={query}>
          {stats =>
            stats.peers ? (
              <>
                <SimulatedLabel />
                <StatCards stats={stats} peers={stats.peers} />
                <FormChart {...stats} />
                <RoleBreakdown {...stats} />
                <BestHeroes {...stats} />
              </>
            ) : (
              <EmptyState
                icon="chart-box-outline"
                title={t('empty.title')}
                hint={t('empty.hint')}
              />
            )
          }
        </QueryState>
      </PageScroll>
    </PageFrame>
  );
}
