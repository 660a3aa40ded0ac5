import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../constants';
import {inboxQuery} from '../queries/inbox';
import {COMMON} from '../strings';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const LARGEST_COUNT = 99;

export function InboxButton(): ReactElement {
  const {t} = useTranslation(COMMON);
  const navigation = useNavigation();
  const unread = useQuery(inboxQuery).data?.unread ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unread > 0 ? t('inboxUnread', {unread}) : t('inbox')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.count}>
          <AppText
            variant="tag"
            bold
            color="onFill"
            maxFontSizeMultiplier={1.3}>
            {unread > LARGEST_COUNT ? `${LARGEST_COUNT}+` : unread}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
