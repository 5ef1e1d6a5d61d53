import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

/**
 * Returns the phone's time. It updates every minute, on returning to the
 * foreground, and at each of `deadlines`. All are in epoch milliseconds.
 */
export const useDeviceTime = (deadlines = []) => {
  const [now, setNow] = useState(Date.now);
  const nextUpdateAt = Math.min(
    now + UPDATE_INTERVAL_MS,
    ...deadlines.filter(deadline => deadline > now),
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
