import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { DiffView, type DiffViewProps } from '@/components/code/diff-view';
import { FileSection } from '@/components/code/file-section';
import type { DiffFile } from '@/domain/content-schema';

/** About as many lines as fit under the description. */
const FIRST_BATCH_SIZE = 14;

function countLines(files: DiffFile[]): number {
  return files.reduce((sum, file) => sum + file.lines.length, 0);
}

/** Counts from 0 to `totalCount` in background renders, each batch twice the size of the last. */
function useBatchedCount(totalCount: number): number {
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (count < totalCount) startTransition(() => setCount(count * 2 + FIRST_BATCH_SIZE));
  }, [count, totalCount]);

  return count;
}

interface PullRequestFilesProps extends Pick<
  DiffViewProps,
  'markers' | 'selectedLineId' | 'onPressLine'
> {
  files: DiffFile[];
}

/** Mounts the diff from the top in batches, so that its length does not delay the screen. */
export function PullRequestFiles({ files, ...diffProps }: PullRequestFilesProps): ReactNode {
  const mountedLineCount = useBatchedCount(countLines(files));

  return files.map((file, index) => {
    const maxLineCount = mountedLineCount - countLines(files.slice(0, index));
    if (maxLineCount <= 0) return null;
    return (
      <FileSection key={file.path} file={file}>
        <DiffView lines={file.lines} maxLineCount={maxLineCount} {...diffProps} />
      </FileSection>
    );
  });
}
