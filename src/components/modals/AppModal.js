import {memo, useEffect, useEffectEvent, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {ScrollPaddingContext} from '../../context/ScrollPaddingContext';
import {useTheme} from '../../context/ThemeContext';
import ModalBackdrop from './ModalBackdrop';

const ANIMATION_MS = 220;
// react-native-modal treats a duration of 0 as unset.
const REDUCED_ANIMATION_MS = 1;
// onModalHide fires a few frames before iOS has dismissed the native modal.
const DISMISSAL_DELAY_MS = 100;

const ANIMATIONS = {
  bottom: {animationIn: 'slideInUp', animationOut: 'slideOutDown'},
  center: {animationIn: 'fadeIn', animationOut: 'fadeOut'},
};

// Keeps the last content on screen while the modal animates out, because the
// state that it was rendered from is usually cleared on close.
const RetainedContent = memo(
  ({children}) => children,
  (_, nextProps) => !nextProps.isVisible,
);

/** The base of Sheet and Dialog. Another modal can open once onClosed is called. */
const AppModal = ({
  isVisible,
  position,
  label,
  onClose,
  onClosed,
  children,
}) => {
  const {isReducedMotion} = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [isDismissing, setIsDismissing] = useState(false);
  const durationMs = isReducedMotion ? REDUCED_ANIMATION_MS : ANIMATION_MS;

  const finishDismissal = useEffectEvent(() => {
    setIsDismissing(false);
    onClosed?.();
  });

  useEffect(() => {
    if (!isDismissing) {
      return undefined;
    }
    const timer = setTimeout(() => finishDismissal(), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDismissing]);

  return (
    <Modal
      {...ANIMATIONS[position]}
      aria-label={label}
      isVisible={isVisible}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.55}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      onBackButtonPress={onClose}
      onModalHide={() => setIsDismissing(true)}
      style={styles.modal}>
      {/* A modal is a separate window on Android, outside the app's root view. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          onAccessibilityEscape={onClose}
          style={[styles[position], {paddingTop: insets.top}]}>
          <ModalBackdrop onClose={onClose} />
          <ScrollPaddingContext.Provider value={0}>
            <RetainedContent isVisible={isVisible}>{children}</RetainedContent>
          </ScrollPaddingContext.Provider>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: {margin: 0},
  bottom: {flex: 1, justifyContent: 'flex-end'},
  center: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default AppModal;
