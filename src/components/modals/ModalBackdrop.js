import {useLayoutEffect} from 'react';
import {Keyboard, Pressable, StyleSheet} from 'react-native';

/** A press dismisses the keyboard if it is open, and otherwise calls onClose. */
const ModalBackdrop = ({onClose}) => {
  // Blurs the screen's input before one in the modal can take the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  const handlePress = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose();

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default ModalBackdrop;
