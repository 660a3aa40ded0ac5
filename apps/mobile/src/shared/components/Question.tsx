import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radius, shadows, space} from '../constants';
import {COMMON} from '../strings';
import {AppText} from './AppText';
import {Button} from './Button';
import {ErrorNote} from './ErrorNote';
import {Row} from './Layout';

export interface QuestionProps {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  danger?: boolean;
  busy?: boolean;
  error?: Error | null;
}

/** The card of a `ConfirmDialog`, or of a question over a `Sheet`. */
export function Question({
  title,
  text,
  confirmLabel,
  onConfirm,
  onCancel,
  danger,
  busy,
  error = null,
}: QuestionProps): ReactElement {
  const {t} = useTranslation(COMMON);
  return (
    <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText variant="lead" color="textSecondary" centered>
        {text}
      </AppText>
      <ErrorNote error={error} />
      <Row wrap gap="md">
        <View style={styles.half}>
          <Button kind="quiet" label={t('cancel')} onPress={onCancel} />
        </View>
        <View style={styles.half}>
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
        </View>
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    maxHeight: '90%',
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
  content: {padding: space.xxl, gap: space.lg},
  half: {flexGrow: 1, minWidth: '45%'},
});
