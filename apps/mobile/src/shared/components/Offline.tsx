import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOffline} from '@core/connectivity';
import {accents, colors, space} from '../constants';
import {COMMON} from '../strings';
import {AppText} from './AppText';
import {EmptyState} from './EmptyState';
import {Glyph} from './Glyph';
import {Column, Row} from './Layout';

const {strong, tint} = accents.warning;

export function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation(COMMON);
  return useOffline() ? (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Glyph name="cloud-off-outline" size={20} color={strong} />
      <AppText bold color={strong}>
        {t('offline.title')}
      </AppText>
      <Column fill>
        <AppText variant="caption" color={strong}>
          {t('offline.text')}
        </AppText>
      </Column>
    </Row>
  ) : null;
}

/** Says why the button beside it is disabled. */
export function OfflineReason({text}: {text: string}): ReactElement | null {
  return useOffline() ? (
    <AppText variant="caption" color="textSecondary" centered>
      {text}
    </AppText>
  ) : null;
}

/** Puts the reason in place of what is no use without the backend. */
export function OnlineOnly({
  reason,
  children,
}: {
  reason: string;
  children: ReactNode;
}): ReactNode {
  const {t} = useTranslation(COMMON);
  return useOffline() ? (
    <EmptyState
      icon="cloud-off-outline"
      title={reason}
      hint={t('offline.returns')}
    />
  ) : (
    children
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors[tint],
  },
});
