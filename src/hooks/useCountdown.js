import {useCallback, useEffect, useState} from 'react';

/**
 * Returns `[remainingSeconds, startCountdown(seconds)]`. It counts against a
 * deadline, because timers stop while the user reads their email in another app.
 */
export const useCountdown = (initialSeconds = 0) => {
  const [deadlineMs, setDeadlineMs] = useState(
    () => Date.now() + initialSeconds * 1000,
  );
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => {
      const remainingMs = Math.max(deadlineMs - Date.now(), 0);
      setRemainingSeconds(Math.ceil(remainingMs / 1000));
    }, 1000);
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  const startCountdown = useCallback(seconds => {
    setDeadlineMs(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }, []);

  return [remainingSeconds, startCountdown];
};
