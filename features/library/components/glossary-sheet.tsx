import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { CodeSnippet } from '@/components/code/code-snippet';
import { SheetButton } from '@/components/overlays/sheet-button';
import { SheetTitle } from '@/components/overlays/sheet-title';
import { Prose } from '@/components/ui/prose';
import { Section } from '@/components/ui/section';
import type { GlossaryTerm } from '@/domain/content-schema';

export function GlossarySheet({ term }: { term: GlossaryTerm }): ReactNode {
  const { close } = useBottomSheet();
  return (
    <>
      <Section title="Term">
        <SheetTitle>{term.term}</SheetTitle>
        <Prose>{term.definition}</Prose>
      </Section>
      {term.codeExample && <CodeSnippet lines={term.codeExample} />}
      <SheetButton label="Got it" variant="secondary" onPress={() => close()} />
    </>
  );
}
