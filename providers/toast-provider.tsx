import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import type { Indicator } from '@/constants/indicators';

import { useRequiredContext } from './use-required-context';

const TOAST_DURATION_MS = 5000;

type ShowToast = (toast: Indicator) => void;

// Two contexts, so that a toast re-renders only the component that displays it.
const ShowToastContext = createContext<ShowToast | null>(null);
const VisibleToastContext = createContext<Indicator | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [visibleToast, setVisibleToast] = useState<Indicator | null>(null);

  useEffect(() => {
    if (!visibleToast) return;
    const timeoutId = setTimeout(() => setVisibleToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [visibleToast]);

  function showToast(toast: Indicator): void {
    // A copy restarts the timeout when the same toast is shown again.
    setVisibleToast({ ...toast });
  }

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={visibleToast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

export function useVisibleToast(): Indicator | null {
  return useContext(VisibleToastContext);
}
