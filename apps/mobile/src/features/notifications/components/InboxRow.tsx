import type {InboxItem} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Column, Row} from '@shared/components';
import {colors, radius, space} from '@shared/constants';
import {dayAndTime} from '@shared/utils/format';
import {openTarget} from '../services/targets';
import {NOTIFICATIONS} from '../strings';
import {TargetTile} from './TargetTile';

export function InboxRow({item}: {item: InboxItem}): ReactElement {
  const {t} = useTranslation(NOTIFICATIONS);
  return (
    <Card testID="notification" onPress={() => openTarget(item.target)}>
      <Row top gap="md">
        <TargetTile target={item.target} read={item.read} />
        <Column fill gap="xs">
          <AppText variant={item.read ? 'label' : 'row'}>{item.title}</AppText>
          <AppText variant="chip" color="textQuiet">
            {item.body}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {dayAndTime(item.createdAt)}
          </AppText>
        </Column>
        {!item.read && (
          <View role="img" aria-label={t('unread')} style={styles.unread} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unread: {
    width: 10,
    height: 10,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
