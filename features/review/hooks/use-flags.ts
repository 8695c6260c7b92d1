import { selectionAsync } from 'expo-haptics';
import { useCallback, useState, type RefObject } from 'react';

import type { LinePressHandler } from '@/components/code/diff-cell-props';
import type { Indicator } from '@/constants/indicators';
import { MAX_FLAG_COUNT, removeFlag, upsertFlag, type Flag } from '@/domain/flags';
import { CATEGORIES } from '@/domain/taxonomy';
import { useOpenSheet } from '@/providers/sheet-context';
import { useShowToast } from '@/providers/toast-provider';

const FLAG_LIMIT_TOAST: Indicator = {
  label: `${MAX_FLAG_COUNT} flags is the limit. Remove one to add another.`,
  icon: 'info',
  tint: 'warning',
};

interface FlagsState {
  flags: Flag[];
  /** The line whose category sheet is open. */
  selectedLineId: string | null;
  editFlag: LinePressHandler;
}

export function useFlags(isSubmittedRef: RefObject<boolean>): FlagsState {
  const [flags, setFlags] = useState<Flag[]>([]);
  const [selectedLineId, setSelectedLineId] = useState<string | null>(null);
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const isAtLimit = flags.length >= MAX_FLAG_COUNT;

  // Depends on isAtLimit and not on flags, so that setting a flag re-renders one diff row.
  const editFlag = useCallback<LinePressHandler>(
    (line, marker) => {
      if (isSubmittedRef.current) return;
      if (isAtLimit && !marker) {
        showToast(FLAG_LIMIT_TOAST);
        return;
      }
      const { lineId } = line;
      // Of two quick taps, the first one opens its sheet.
      setSelectedLineId((currentLineId) => currentLineId ?? lineId);
      openSheet({
        name: 'category',
        onClose: () => setSelectedLineId(null),
        params: {
          line,
          selectedCategory: CATEGORIES.find((category) => category === marker),
          onSelect: (category) => {
            void selectionAsync();
            setFlags((currentFlags) => upsertFlag(currentFlags, { lineId, category }));
          },
          onRemove: () => setFlags((currentFlags) => removeFlag(currentFlags, lineId)),
        },
      });
    },
    [isAtLimit, isSubmittedRef, openSheet, showToast],
  );

  return { flags, selectedLineId, editFlag };
}
