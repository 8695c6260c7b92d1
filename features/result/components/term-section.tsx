import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { useContent } from '@/providers/content-context';
import { useOpenSheet } from '@/providers/sheet-context';

export function TermSection({ glossaryIds }: { glossaryIds: string[] }): ReactNode {
  const { glossary } = useContent();
  const openSheet = useOpenSheet();
  const terms = glossaryIds.flatMap((termId) => glossary.find(({ id }) => id === termId) ?? []);
  if (terms.length === 0) return null;

  return (
    <Section title="Terms">
      <ChipGroup>
        {terms.map((term) => (
          <Chip
            key={term.id}
            label={term.term}
            icon="book"
            onPress={() => openSheet({ name: 'glossary', term })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
