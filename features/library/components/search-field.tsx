import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useTheme } from '@/providers/theme-provider';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={16} />
      </View>
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton icon="x" color="textMuted" label="Clear" onPress={() => onChangeQuery('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingLeft: 40,
    paddingRight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.button,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 1 },
}));
