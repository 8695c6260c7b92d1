import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

  return (
    // Without collapsable={false}, Fabric would flatten this view and move its children each time.
    <View collapsable={false} style={[styles.container, !isInteractive && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
