import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

/**
 * Returns the time in epoch milliseconds. It updates every minute, on returning
 * to the foreground, and at each of the ISO instants in deadlines.
 */
export const useCurrentTime = (deadlines = []) => {
  const [now, setNow] = useState(Date.now);
  const nextUpdateAt = Math.min(
    now + UPDATE_INTERVAL_MS,
    ...deadlines.map(Date.parse).filter(deadline => deadline > now),
  );

  useEffect(() => {
    // A timer can fire a moment early, which must not leave the time unchanged.
    const timer = setTimeout(
      () => setNow(Math.max(Date.now(), nextUpdateAt)),
      Math.max(nextUpdateAt - Date.now(), 0),
    );
    const subscription = AppState.addEventListener('change', () =>
      setNow(Date.now()),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [nextUpdateAt]);

  return now;
};
