import {useEffect} from 'react';
import {Keyboard, TextInput} from 'react-native';

// Leaves room for the field's error message.
const BOTTOM_MARGIN = 36;

const scrollToFocusedInput = scrollView => {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView.getInnerViewRef();
  if (!input || !content.contains(input)) {
    return;
  }
  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  const hiddenHeight =
    input.getBoundingClientRect().bottom + BOTTOM_MARGIN - viewport.bottom;
  if (hiddenHeight > 0) {
    const scrollOffset = viewport.top - content.getBoundingClientRect().top;
    scrollView.scrollTo({y: scrollOffset + hiddenHeight});
  }
};

/**
 * Reveals the focused input once the keyboard has shrunk the scroll view. iOS
 * does not do that for a multiline input.
 */
export const useScrollToFocusedInput = scrollViewRef => {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, [scrollViewRef]);
};
