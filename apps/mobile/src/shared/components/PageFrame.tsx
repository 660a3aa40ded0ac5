import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../constants';
import {useBottomInset} from '../hooks/useBottomInset';
import {COMMON} from '../strings';
import {AppText} from './AppText';
import {PageBannerSlot} from './BannerSlot';
import {IconButton} from './IconButton';
import {InboxButton} from './InboxButton';
import {Column} from './Layout';
import {OfflineBanner} from './Offline';
import {TabFade} from './TabFade';

interface Props {
  title: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's header and background. A tab gets a centred title, the inbox and Settings; a detail gets a back arrow. */
export function PageFrame({
  title,
  actions,
  footer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(COMMON);
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    // The keyboard covers the home bar, so the room left for that goes under it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}>
      <View style={[styles.bar, {paddingTop: top}]}>
        <View style={styles.header}>
          {isTab ? (
            <View style={[styles.side, styles.start]}>
              <InboxButton />
            </View>
          ) : (
            <IconButton
              icon="arrow-left"
              label={t('back')}
              onPress={navigation.goBack}
            />
          )}
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
          <View style={[styles.side, !isTab && styles.sized]}>
            {actions}
            {isTab && (
              <IconButton
                icon="cog-outline"
                label={t('settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            )}
          </View>
        </View>
      </View>
      <OfflineBanner />
      <Column fill>
        {isTab ? (
          <TabFade>{children}</TabFade>
        ) : (
          <Column fill>{children}</Column>
        )}
        <PageBannerSlot />
      </Column>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottom + space.md}]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  sized: {flexBasis: 'auto'},
  start: {justifyContent: 'flex-start'},
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
