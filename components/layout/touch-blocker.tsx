import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface TouchBlockerProps {
  isBlocking: boolean;
  children: ReactNode;
}

export function TouchBlocker({ isBlocking, children }: TouchBlockerProps): ReactNode {
  return (
    // Without collapsable={false}, Fabric would flatten this view and move its children each time.
    <View collapsable={false} style={[styles.container, isBlocking && styles.blocking]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  blocking: { pointerEvents: 'none' },
});
