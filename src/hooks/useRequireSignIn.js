import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {selectSession} from '../store/sessionSlice';

/**
 * Returns `requireSignIn(action, reason)`. For a member it runs `action` at
 * once. For a visitor it opens sign-in above the current screen, showing
 * `reason`, and runs `action` if they come back signed in.
 */
export const useRequireSignIn = () => {
  const navigation = useNavigation();
  const store = useStore();

  return useCallback(
    (action, reason) => {
      const isSignedIn = () => selectSession(store.getState()).isSignedIn;
      if (isSignedIn()) {
        return action?.();
      }
      // After the first of two quick taps, sign-in already has the focus.
      if (navigation.isFocused()) {
        const removeListener = navigation.addListener('focus', () => {
          removeListener();
          if (isSignedIn()) {
            action?.();
          }
        });
        navigation.navigate('SignIn', {reason});
      }
    },
    [navigation, store],
  );
};
