import {useRef} from 'react';
import uuid from 'react-native-uuid';

/** Returns `getIdempotencyKey(input)`, whose result repeats until `input` changes. */
export const useIdempotencyKey = () => {
  const lastAttempt = useRef(null);

  return input => {
    const body = JSON.stringify(input);
    if (lastAttempt.current?.body !== body) {
      lastAttempt.current = {body, idempotencyKey: uuid.v4()};
    }
    return lastAttempt.current.idempotencyKey;
  };
};
