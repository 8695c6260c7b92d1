import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPressable } from '@/components/overlays/sheet-pressable';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { RowContent } from '@/components/ui/row-content';
import { CATEGORY_INDICATORS } from '@/constants/indicators';
import { CATEGORY_DESCRIPTIONS } from '@/constants/labels';
import { RADIUS } from '@/constants/layout';
import type { Category } from '@/domain/taxonomy';
import { useTheme } from '@/providers/theme-provider';

interface CategoryOptionProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryOption({ category, isSelected, onPress }: CategoryOptionProps): ReactNode {
  const { colors } = useTheme();
  const { label, icon, tint } = CATEGORY_INDICATORS[category];
  const description = CATEGORY_DESCRIPTIONS[category];
  return (
    <SheetPressable
      accessibilityRole="button"
      accessibilityLabel={`${label}: ${description}`}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.option,
            isSelected && { borderColor: colors[tint] },
            pressed && { backgroundColor: colors.surfaceMuted },
          ]}
        >
          <RowContent
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} tint={tint} />}
            trailing={isSelected && <Icon name="check" color={tint} />}
          />
        </View>
      )}
    </SheetPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: 9,
    paddingVertical: 7,
    borderRadius: RADIUS.button,
    borderCurve: 'continuous',
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
