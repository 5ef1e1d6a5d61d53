import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import Toast from '../components/Toast';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 90;

const ToastContext = createContext(null);

export const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);

  const showToast = useCallback(
    (message, {tone = 'success'} = {}) => setToast({message, tone}),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = Math.max(
      MIN_DURATION_MS,
      toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      <Toast toast={toast} />
    </ToastContext.Provider>
  );
};

/** Returns showToast(message, {tone}). A new toast replaces the current one. */
export const useToast = () => useContext(ToastContext);
