import {ProKind} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PlanOffer} from '@features/paywall/components/PlanOffer';
import {
  Chip,
  ChipBar,
  OnlineOnly,
  PageFrame,
  PageScroll,
  QueryState,
} from '@shared/components';
import {space} from '@shared/constants';
import {meQuery} from '@shared/queries/me';
import {ProRows} from '../components/ProRows';
import {PRO} from '../strings';

export function ProSceneScreen(): ReactElement {
  const {t} = useTranslation(PRO);
  const [kind, setKind] = useState<ProKind>('league');
  return (
    <PageFrame title={t('title')}>
      <QueryState query={useQuery(meQuery)}>
        {({plan}) =>
          plan === 'free' ? (
            <PageScroll>
              <PlanOffer
                icon="trophy-outline"
                title={t('about.title')}
                hint={t('about.hint')}
                reason={t('locked')}
                needed="pro"
              />
            </PageScroll>
          ) : (
            <>
              <View style={styles.tabs}>
                <ChipBar>
                  {ProKind.options.map(option => (
                    <Chip
                      key={option}
                      label={t(`tab.${option}`)}
                      chosen={option === kind}
                      onPress={() => setKind(option)}
                    />
                  ))}
                </ChipBar>
              </View>
              {kind === 'liveGame' ? (
                <OnlineOnly reason={t('liveOffline')}>
                  <ProRows kind={kind} />
                </OnlineOnly>
              ) : (
                <ProRows key={kind} kind={kind} />
              )}
            </>
          )
        }
      </QueryState>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: space.lg, paddingTop: space.sm},
});
