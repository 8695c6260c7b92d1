import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { SPACING } from '@/constants/layout';
import { formatDuration } from '@/domain/format';

/** Counts foreground seconds. It owns its state, so that a tick re-renders nothing else. */
export function ReviewTimer(): ReactNode {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const intervalId = setInterval(() => {
      if (AppState.currentState !== 'background') setElapsedSeconds((seconds) => seconds + 1);
    }, 1000);
    return () => clearInterval(intervalId);
  }, []);

  const duration = formatDuration(elapsedSeconds);
  return (
    <View accessible role="timer" aria-label={`Time spent ${duration}`} style={styles.timer}>
      <Badge label={duration} icon="stopwatch" tint="neutral" />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { marginRight: SPACING.gap },
});
