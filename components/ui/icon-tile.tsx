import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tint } from '@/constants/colors';
import type { IconName } from '@/constants/indicators';
import { useTheme } from '@/providers/theme-provider';

import { Icon } from './icon';

interface IconTileProps {
  icon: IconName;
  tint: Tint;
  size?: number;
}

export function IconTile({ icon, tint, size = 36 }: IconTileProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tint}Background`];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
