import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Column, IconButton, Row, Touchable} from '@shared/components';
import {colors, radius, shadows, space} from '@shared/constants';
import type {News} from '../hooks/useNews';
import {openTarget} from '../services/targets';
import {NOTIFICATIONS} from '../strings';
import {TargetTile} from './TargetTile';

const SHOWN_MS = 8000;

interface Props {
  news: News;
  onClose: () => void;
}

export function NewsBanner({news, onClose}: Props): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  const top = useSafeAreaInsets().top + space.sm;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${news.title}. ${news.body}`);
    const timer = setTimeout(onClose, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [news, onClose]);

  return (
    <Row testID="banner" role="status" gap="xs" style={[styles.banner, {top}]}>
      <Touchable onPress={() => openTarget(news.target)} style={styles.news}>
        <TargetTile target={news.target} />
        <Column fill>
          <AppText variant="row" numberOfLines={2}>
            {news.title}
          </AppText>
          <AppText variant="chip" color="textSecondary" numberOfLines={4}>
            {news.body}
          </AppText>
        </Column>
      </Touchable>
      <IconButton icon="close" label={t('dismiss')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
  news: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md},
});
