import type { ComponentType, ReactNode } from 'react';
import { Pressable, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { ButtonContent, type ButtonAppearance } from './button-content';

/** The props that React Native's and Gesture Handler's `Pressable` have in common. */
export interface CommonPressableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: (state: { pressed: boolean }) => ReactNode;
}

export type PressableComponent = ComponentType<CommonPressableProps>;

export interface ButtonProps extends ButtonAppearance {
  onPress: () => void;
  /** Read after the label. */
  accessibilityDetail?: string;
  style?: StyleProp<ViewStyle>;
  pressableComponent?: PressableComponent;
}

export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress'>;

export function Button({
  onPress,
  accessibilityDetail,
  style,
  pressableComponent,
  ...appearance
}: ButtonProps): ReactNode {
  const { label, count, disabled, isBusy } = appearance;
  const Container: PressableComponent = pressableComponent ?? Pressable;
  return (
    <Container
      accessibilityRole="button"
      accessibilityLabel={[label, count, accessibilityDetail].filter(Boolean).join(', ')}
      accessibilityState={{ disabled, busy: isBusy }}
      disabled={disabled}
      onPress={onPress}
      style={style}
    >
      {({ pressed }) => <ButtonContent {...appearance} isPressed={pressed} />}
    </Container>
  );
}
