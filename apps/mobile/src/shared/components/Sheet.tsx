import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, shadows, space} from '../constants';
import {COMMON} from '../strings';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {Overlay} from './Overlay';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(COMMON);
  const paddingBottom = useSafeAreaInsets().bottom + space.xxl;
  return (
    <Overlay visible={visible} onClose={onClose} placement="bottom">
      <View style={styles.sheet}>
        <Row spread style={styles.header}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, {paddingBottom}]}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '95%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
  header: {padding: space.md, paddingLeft: space.xxl},
  content: {paddingHorizontal: space.xxl, gap: space.lg},
});
