import { Fragment, type ReactNode } from 'react';

import { DiffView } from '@/components/code/diff-view';
import { FileSection } from '@/components/code/file-section';
import type { DiffFile, DiffLine } from '@/domain/content-schema';

import type { LineAnnotation } from '../line-annotations';
import { AnnotationCard } from './annotation-card';

interface DiffBlock {
  lines: DiffLine[];
  /** Belongs to the block's last line. */
  annotation?: LineAnnotation;
}

function splitIntoBlocks(lines: DiffLine[], annotations: LineAnnotation[]): DiffBlock[] {
  const blocks: DiffBlock[] = [];
  let startIndex = 0;
  for (const [index, line] of lines.entries()) {
    const annotation = annotations.find(({ lineId }) => lineId === line.lineId);
    if (annotation || index === lines.length - 1) {
      blocks.push({ lines: lines.slice(startIndex, index + 1), annotation });
      startIndex = index + 1;
    }
  }
  return blocks;
}

interface AnnotatedFileProps {
  file: DiffFile;
  annotations: LineAnnotation[];
}

export function AnnotatedFile({ file, annotations }: AnnotatedFileProps): ReactNode {
  const markers = Object.fromEntries(annotations.map(({ lineId, marker }) => [lineId, marker]));
  const blocks = splitIntoBlocks(file.lines, annotations);
  return (
    <FileSection file={file}>
      {blocks.map(({ lines, annotation }, index) => (
        <Fragment key={index}>
          <DiffView
            lines={lines}
            precedingLine={blocks[index - 1]?.lines.at(-1)}
            markers={markers}
          />
          {annotation && <AnnotationCard annotation={annotation} />}
        </Fragment>
      ))}
    </FileSection>
  );
}
