import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {entitlementQuery} from '@core/billing';
import {PAYWALL} from '../strings';

/** The operator's terms of use and privacy policy: those that the backend names. */
export function useLegalLinks(): {label: string; onPress: () => void}[] {
  const {t} = useTranslation(PAYWALL);
  const {data} = useQuery(entitlementQuery);
  return (['termsUrl', 'privacyUrl'] as const).flatMap(name => {
    const url = data?.[name];
    return url
      ? {label: t(`legal.${name}`), onPress: () => void Linking.openURL(url)}
      : [];
  });
}
