import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '@shared/constants';
import {usePromptStage} from '../hooks/usePromptStage';
import {usePushPermission} from '../queries/settings';
import {PermissionAsk} from './PermissionAsk';

/** Stands under the review rather than in it, so that it outlasts a wait of a second, and covers nothing. */
export function PermissionPrompt({
  isOnReview,
}: {
  isOnReview: boolean;
}): ReactElement | null {
  const [stage, setStage] = usePromptStage();
  const permission = usePushPermission();
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  return isOnReview && stage === 'due' && permission === 'unasked' ? (
    <View style={[styles.strip, {paddingBottom}]}>
      <PermissionAsk onLater={() => setStage('answered')} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  strip: {padding: space.sm, backgroundColor: colors.card},
});
