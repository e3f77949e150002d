import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Replaces the visible toast. `null` hides it. */
type ShowToast = (toast: ToastContent | null) => void;

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 8000;

const ToastContext = createContext<ToastContent | null>(null);
const ShowToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useContext(ShowToastContext);
}

export function useVisibleToast(): ToastContent | null {
  return useContext(ToastContext);
}
