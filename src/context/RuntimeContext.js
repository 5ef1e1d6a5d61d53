import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  useState,
} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import {createRuntime} from '../runtime/createRuntime';
import {useServices} from './ServicesContext';

const RuntimeContext = createContext(null);

const RuntimeScope = ({sessionEndReason, onSessionEnded, children}) => {
  const services = useServices();
  const [runtime] = useState(() => ({
    ...createRuntime({services, onSessionEnded}),
    sessionEndReason,
  }));
  const [isStarted, setIsStarted] = useState(false);
  const [startError, setStartError] = useState(null);

  useEffect(() => {
    runtime.start().then(() => setIsStarted(true), setStartError);
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  if (startError) {
    throw startError;
  }
  if (!isStarted) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          {children}
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
};

const recordSessionEnd = ({count}, reason) => ({count: count + 1, reason});

/**
 * Renders `children` once the runtime has read the phone's storage, and
 * remounts them with a new runtime whenever a session ends.
 */
export const RuntimeProvider = ({children}) => {
  const [sessionEnd, handleSessionEnded] = useReducer(recordSessionEnd, {
    count: 0,
    reason: null,
  });

  return (
    <RuntimeScope
      key={sessionEnd.count}
      sessionEndReason={sessionEnd.reason}
      onSessionEnded={handleSessionEnded}>
      {children}
    </RuntimeScope>
  );
};

/** Returns the runtime, with the `sessionEndReason` of the one it replaced. */
export const useRuntime = () => useContext(RuntimeContext);

export const useApiClient = () => useRuntime().apiClient;
