import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, motionMs, space} from '../constants';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {OverlayBannerSlot} from './BannerSlot';

interface Props {
  visible: boolean;
  onClose: () => void;
  placement: 'center' | 'bottom';
  children: ReactNode;
}

const IsInsideOverlay = createContext(false);

/** The scrim and motion behind dialogs and sheets, and the app's only modal. */
export function Overlay({
  visible,
  onClose,
  placement,
  children,
}: Props): ReactElement {
  // On iOS, nested modals that unmount together can leave an empty one that cannot be closed.
  if (useContext(IsInsideOverlay)) {
    throw new Error("Modals cannot be nested. Use the sheet's `question`.");
  }
  const slides = !useReducedMotion() && placement === 'bottom';
  const paddingTop = useSafeAreaInsets().top;
  // A screen that a notification opens would lie under it. It comes back with its own screen.
  const isFocused = useIsFocused();
  return (
    <Modal
      isVisible={visible && isFocused}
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
        <OverlayBannerSlot />
        <IsInsideOverlay value>{children}</IsInsideOverlay>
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
