import {useRef, useState} from 'react';

/** Wraps onPress so that presses are ignored while its promise is pending. */
export const useAsyncPress = onPress => {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the re-render.
  const isPendingRef = useRef(false);

  const handlePress = async () => {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (typeof result?.then !== 'function') {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return {isPending, handlePress};
};
