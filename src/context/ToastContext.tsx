import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { Toast, type ToastProps } from '../components/Toast';

const TOAST_DURATION_MS = 3_500;
const LONG_TOAST_DURATION_MS = 8_000;

type ShowToast = (toast: ToastProps) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time; a new toast replaces the current one. */
export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const durationMs =
      toast.action || toast.isError
        ? LONG_TOAST_DURATION_MS
        : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Toast
          {...toast}
          action={
            toast.action && {
              label: toast.action.label,
              onPress: handleActionPress,
            }
          }
        />
      )}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useShowToast requires a ToastProvider ancestor');
  }
  return showToast;
}
