import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';

import { TouchBlocker } from './touch-blocker';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches just after its screen gains focus. Otherwise the second tap of a double tap on
 * "Next problem" could land on the next screen's "Approve".
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [isInteractive, setIsInteractive] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsInteractive(false);
      };
    }, []),
  );

  return <TouchBlocker isBlocking={!isInteractive}>{children}</TouchBlocker>;
}
