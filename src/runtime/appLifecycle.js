import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

const monitorAppState = setFocused => {
  const subscription = AppState.addEventListener('change', appState =>
    setFocused(appState === 'active'),
  );
  return () => subscription.remove();
};

/** Tells react-query when the app is online and when it is in the foreground. */
export const connectAppLifecycle = reachability => {
  onlineManager.setEventListener(reachability.startMonitoring);
  focusManager.setEventListener(monitorAppState);
};

/** Calls `listener` on reconnect and on return to the foreground. */
export const subscribeToResume = listener => {
  const handleChange = isActive => {
    if (isActive) {
      listener();
    }
  };
  const unsubscribeFromOnline = onlineManager.subscribe(handleChange);
  const unsubscribeFromFocus = focusManager.subscribe(handleChange);
  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
  };
};
