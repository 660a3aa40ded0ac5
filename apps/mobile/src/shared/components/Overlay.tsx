import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, motionMs, space} from '../constants';
import {useReducedMotion} from '../hooks/useReducedMotion';

interface Props {
  visible: boolean;
  onClose: () => void;
  placement: 'center' | 'bottom';
  children: ReactNode;
}

/** The scrim and motion behind dialogs and sheets. */
export function Overlay({
  visible,
  onClose,
  placement,
  children,
}: Props): ReactElement {
  const slides = !useReducedMotion() && placement === 'bottom';
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Modal
      isVisible={visible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      backdropColor={colors.scrim}
      backdropOpacity={0.5}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={motionMs.normal}
      animationOutTiming={motionMs.quick}
      backdropTransitionOutTiming={motionMs.quick}
      style={styles.modal}>
      {/* The library avoids the keyboard on iOS alone, and an edge-to-edge window on Android does not shrink for it. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, styles[placement], {paddingTop}]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  stage: {flex: 1, pointerEvents: 'box-none'},
  center: {justifyContent: 'center', paddingHorizontal: space.lg},
  bottom: {justifyContent: 'flex-end'},
});
