import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, shadows, space} from '../constants';
import {COMMON} from '../strings';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {Overlay} from './Overlay';
import {Question, type QuestionProps} from './Question';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Asked over the sheet, which waits behind it. */
  question?: QuestionProps;
  children: ReactNode;
}

/** `inert` keeps a browser's keyboard out too. */
const COVERED = {'aria-hidden': true, inert: true};

export function Sheet({
  visible,
  title,
  onClose,
  question,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(COMMON);
  const paddingBottom = useSafeAreaInsets().bottom + space.xxl;
  return (
    <Overlay
      visible={visible}
      onClose={question?.onCancel ?? onClose}
      placement="bottom">
      <View {...(question && COVERED)} style={styles.sheet}>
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
      {question && (
        <View style={[StyleSheet.absoluteFill, styles.questionStage]}>
          <Pressable
            accessible={false}
            focusable={false}
            onPress={question.onCancel}
            style={[StyleSheet.absoluteFill, styles.scrim]}
          />
          <Question {...question} />
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    maxHeight: '95%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
  questionStage: {justifyContent: 'center', paddingHorizontal: space.lg},
  scrim: {backgroundColor: colors.scrim, opacity: 0.5},
  header: {padding: space.md, paddingLeft: space.xxl},
  content: {paddingHorizontal: space.xxl, gap: space.lg},
});
