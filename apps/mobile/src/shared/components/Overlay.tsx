import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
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
  return (
    <Modal
      isVisible={visible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      avoidKeyboard
      backdropColor={colors.scrim}
      backdropOpacity={0.5}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={motionMs.normal}
      animationOutTiming={motionMs.quick}
      backdropTransitionOutTiming={motionMs.quick}
      style={styles[placement]}>
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  center: {margin: space.lg},
  bottom: {margin: 0, justifyContent: 'flex-end'},
});
