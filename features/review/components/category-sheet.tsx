import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { CodeSnippet } from '@/components/code/code-snippet';
import { SheetButton } from '@/components/overlays/sheet-button';
import { SheetTitle } from '@/components/overlays/sheet-title';
import { getLineNumber } from '@/domain/diff';
import { CATEGORIES, type Category } from '@/domain/taxonomy';
import type { CategorySheetParams } from '@/providers/sheet-context';

import { CategoryOption } from './category-option';

export function CategorySheet({
  line,
  selectedCategory,
  onSelect,
  onRemove,
}: CategorySheetParams): ReactNode {
  const { close } = useBottomSheet();
  const lineNumber = getLineNumber(line);

  function selectCategory(category: Category): void {
    onSelect(category);
    AccessibilityInfo.announceForAccessibility(`Line ${lineNumber} flagged ${category}`);
    close();
  }

  function removeFlag(): void {
    onRemove();
    AccessibilityInfo.announceForAccessibility(`Flag removed from line ${lineNumber}`);
    close();
  }

  return (
    <>
      <SheetTitle>{`What’s wrong on line ${lineNumber}?`}</SheetTitle>
      <CodeSnippet lines={[line]} />
      <View style={styles.options}>
        {CATEGORIES.map((category) => (
          <CategoryOption
            key={category}
            category={category}
            isSelected={category === selectedCategory}
            onPress={() => selectCategory(category)}
          />
        ))}
      </View>
      {selectedCategory ? (
        <SheetButton
          label="Remove flag"
          variant="destructive"
          leadingIcon="trash"
          onPress={removeFlag}
        />
      ) : (
        <SheetButton label="Cancel" variant="secondary" onPress={() => close()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -10 },
});
