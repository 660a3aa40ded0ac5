import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  EmptyState,
  ErrorNote,
  PageScroll,
  QueryState,
} from '@shared/components';
import {meQuery} from '@shared/queries/me';
import {useNewCode} from '../queries/session';
import {LIVE} from '../strings';

export function LiveIntro(): ReactElement {
  const {t} = useTranslation(LIVE);
  const navigation = useNavigation();
  const newCode = useNewCode();
  return (
    <QueryState query={useQuery(meQuery)}>
      {({plan}) => (
        <PageScroll>
          <EmptyState
            icon="access-point"
            title={t('intro.title')}
            hint={t('intro.hint')}>
            {plan === 'ultimate' ? (
              <Button
                label={t('intro.pair')}
                busy={newCode.isPending}
                onPress={() => newCode.mutate()}
              />
            ) : (
              <Column gap="md">
                <AppText bold centered>
                  {t('intro.locked')}
                </AppText>
                <Button
                  label={t('intro.seePlans')}
                  onPress={() =>
                    navigation.navigate('Paywall', {reason: t('intro.locked')})
                  }
                />
              </Column>
            )}
          </EmptyState>
          <ErrorNote error={newCode.error} />
        </PageScroll>
      )}
    </QueryState>
  );
}
