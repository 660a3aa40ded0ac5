import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {entitlementQuery} from '@core/billing';
import {useRenewalText} from '@features/paywall/hooks/useRenewalText';
import {GroupRow, RowGroup} from '@shared/components';
import {COMMON} from '@shared/strings';
import {SETTINGS} from '../strings';

const MANAGE_LINKS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function PlanSettings(): ReactElement {
  const {t} = useTranslation([SETTINGS, COMMON]);
  const navigation = useNavigation();
  const {data} = useQuery(entitlementQuery);
  const renewal = useRenewalText(data?.subscription);
  const store = data?.subscription?.store;
  return (
    <RowGroup>
      <GroupRow
        label={t('plan')}
        caption={renewal}
        value={data && t(`common:plan.${data.plan}`)}
        onPress={() => navigation.navigate('Paywall')}
      />
      {store && store !== 'local' && (
        <GroupRow
          label={t(`manage.${store}`)}
          onPress={() => void Linking.openURL(MANAGE_LINKS[store])}
        />
      )}
    </RowGroup>
  );
}
