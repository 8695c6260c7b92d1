import { Octicons } from '@react-native-vector-icons/octicons/static';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/indicators';
import { useTheme } from '@/providers/theme-provider';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 18, color = 'textMuted' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Octicons name={name} size={size} color={colors[color]} aria-hidden />;
}
