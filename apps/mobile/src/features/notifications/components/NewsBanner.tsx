import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Column,
  IconButton,
  Row,
  SwipeAway,
  Touchable,
} from '@shared/components';
import {colors, radius, shadows, space} from '@shared/constants';
import type {News} from '../hooks/useNews';
import {openTarget} from '../services/targets';
import {NOTIFICATIONS} from '../strings';
import {TargetTile} from './TargetTile';

interface Props {
  news: News;
  /** How many banners follow it. */
  waiting: number;
  onClose: () => void;
}

export function NewsBanner({news, waiting, onClose}: Props): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  return (
    <SwipeAway onSwipe={onClose}>
      <Row testID="banner" role="status" gap="xs" style={styles.banner}>
        <Touchable onPress={() => openTarget(news.target)} style={styles.news}>
          <TargetTile target={news.target} />
          <Column fill>
            <AppText variant="row" numberOfLines={2}>
              {news.title}
            </AppText>
            <AppText variant="chip" color="textSecondary" numberOfLines={4}>
              {news.body}
            </AppText>
            {waiting > 0 && (
              <AppText variant="caption" color="primary">
                {t('waiting', {waiting})}
              </AppText>
            )}
          </Column>
        </Touchable>
        <IconButton icon="close" label={t('dismiss')} onPress={onClose} />
      </Row>
    </SwipeAway>
  );
}

const styles = StyleSheet.create({
  banner: {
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
