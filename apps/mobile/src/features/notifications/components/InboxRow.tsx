import type {InboxItem} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  Column,
  ErrorNote,
  Row,
  SwipeAction,
  Touchable,
} from '@shared/components';
import {colors, radius, space} from '@shared/constants';
import {dayAndTime} from '@shared/utils/format';
import {useMarkRead} from '../queries/reading';
import {openTarget} from '../services/targets';
import {NOTIFICATIONS} from '../strings';
import {TargetTile} from './TargetTile';

export function InboxRow({item}: {item: InboxItem}): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  const {mutate, error} = useMarkRead();
  const markRead = (): void => mutate([item.id]);
  return (
    <Column gap="sm">
      <SwipeAction
        icon="check"
        label={t('markRead')}
        disabled={item.read}
        onSwipe={markRead}>
        <Card testID="notification" onPress={() => openTarget(item.target)}>
          <Row top gap="md">
            <TargetTile target={item.target} read={item.read} />
            <Column fill gap="xs">
              <AppText
                variant={item.read ? 'label' : 'row'}
                style={styles.title}>
                {item.title}
              </AppText>
              <AppText variant="chip" color="textQuiet">
                {item.body}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {dayAndTime(item.createdAt)}
              </AppText>
            </Column>
          </Row>
        </Card>
        {!item.read && (
          <Touchable
            aria-label={t('markNamedRead', {title: item.title})}
            onPress={markRead}
            style={styles.dotButton}>
            <View style={styles.dot} />
          </Touchable>
        )}
      </SwipeAction>
      {!item.read && <ErrorNote error={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {marginRight: space.xl},
  dotButton: {
    position: 'absolute',
    top: space.xs,
    right: 0,
    alignItems: 'center',
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
