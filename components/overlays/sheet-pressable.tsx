import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Pressable } from 'react-native';
import { Pressable as GestureHandlerPressable } from 'react-native-gesture-handler';

import type { CommonPressableProps, PressableComponent } from '../ui/button';

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}

/**
 * React Native's `Pressable` can lose a press to a sheet's pan gesture on Android. Gesture
 * Handler's does not, but TalkBack cannot activate it until a release includes
 * software-mansion/react-native-gesture-handler#4222.
 */
function AndroidSheetPressable(props: CommonPressableProps): ReactNode {
  return useIsScreenReaderEnabled() ? (
    <Pressable {...props} />
  ) : (
    <GestureHandlerPressable {...props} />
  );
}

/** Every tappable element inside a sheet uses this. */
export const SheetPressable: PressableComponent =
  Platform.OS === 'android' ? AndroidSheetPressable : Pressable;
