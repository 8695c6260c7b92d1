import { Platform, Pressable } from 'react-native';
import { Pressable as GestureHandlerPressable } from 'react-native-gesture-handler';

import type { PressableComponent } from '../ui/button';

/**
 * On Android, React Native's `Pressable` can lose a press to a sheet's pan gesture. The sheet
 * library's own touchables make this same choice, but with deprecated Gesture Handler components.
 */
export const SheetPressable: PressableComponent =
  Platform.OS === 'android' ? GestureHandlerPressable : Pressable;
