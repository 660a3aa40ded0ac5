import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {useStoredState} from '@core/storage';
import {AppText, Button, Column, IconButton, Row} from '@shared/components';
import {colors, space} from '@shared/constants';
import {usePermissionRequest, usePushPermission} from '../queries/settings';
import {NOTIFICATIONS} from '../strings';

const Stage = z.enum(['due', 'answered']);

/** A line over a review, where the use of the permission is plain. It stays until it is answered. */
export function PermissionPrompt(): ReactElement | null {
  const {t} = useTranslation(NOTIFICATIONS);
  const [stage, setStage] = useStoredState('pushPrompt', Stage, 'due');
  const permission = usePushPermission();
  const {mutate: ask, isPending} = usePermissionRequest();
  return stage === 'due' && permission === 'unasked' ? (
    <Row gap="xs" style={styles.strip}>
      <Column fill>
        <AppText variant="chip" color="primaryDeep" maxFontSizeMultiplier={1.4}>
          {t('ask.line')}
        </AppText>
      </Column>
      <Button
        kind="link"
        label={t('ask.allow')}
        busy={isPending}
        onPress={() => ask()}
      />
      <IconButton
        icon="close"
        label={t('ask.later')}
        onPress={() => setStage('answered')}
      />
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  strip: {
    padding: space.xs,
    paddingLeft: space.lg,
    backgroundColor: colors.primaryTint,
    borderBottomWidth: 1,
    borderColor: colors.primaryBorder,
  },
});
