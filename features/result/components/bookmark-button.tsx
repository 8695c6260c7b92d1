import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { createErrorIndicator } from '@/constants/indicators';
import type { Problem } from '@/domain/content-schema';
import { isProblemBookmarked } from '@/domain/progress';
import { useProgress, useProgressActions } from '@/providers/progress-provider';
import { useShowToast } from '@/providers/toast-provider';

const SAVE_ERROR = createErrorIndicator('Couldn’t save the bookmark. Try again.');

export function BookmarkButton({ problem }: { problem: Problem }): ReactNode {
  const isBookmarked = isProblemBookmarked(useProgress(), problem);
  const { setBookmark } = useProgressActions();
  const showToast = useShowToast();

  function toggleBookmark(): void {
    void selectionAsync();
    setBookmark(problem.id, !isBookmarked).catch(() => showToast(SAVE_ERROR));
  }

  return isBookmarked ? (
    <IconButton
      icon="bookmark-filled"
      color="warning"
      label="Remove bookmark"
      onPress={toggleBookmark}
    />
  ) : (
    <IconButton icon="bookmark" label="Bookmark" onPress={toggleBookmark} />
  );
}
