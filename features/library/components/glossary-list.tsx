import { useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { ScreenList } from '@/components/layout/screen-list';
import { EmptyState, EmptyStateIcon } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import type { GlossaryTerm } from '@/domain/content-schema';
import { removeBackticks } from '@/domain/format';
import { searchGlossary } from '@/domain/glossary-search';
import { useContent } from '@/providers/content-context';
import { useOpenSheet } from '@/providers/sheet-context';

import { SearchField } from './search-field';

function TermRow({ term }: { term: GlossaryTerm }): ReactNode {
  const openSheet = useOpenSheet();

  function openTerm(): void {
    Keyboard.dismiss();
    openSheet({ name: 'glossary', term });
  }

  return (
    <ListRow title={term.term} onPress={openTerm}>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {removeBackticks(term.definition)}
      </Text>
    </ListRow>
  );
}

export function GlossaryList(): ReactNode {
  const [query, setQuery] = useState('');
  const terms = searchGlossary(useContent().glossary, useDeferredValue(query));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View style={styles.search}>
        <SearchField label="Search terms" query={query} onChangeQuery={setQuery} />
      </View>
      <ScreenList
        items={terms}
        renderRow={(term) => <TermRow term={term} />}
        emptyState={
          // The wrapper keeps the message at the top, clear of the keyboard.
          <View>
            <EmptyState
              graphic={<EmptyStateIcon icon="search" tint="neutral" />}
              title="No term matches"
              message="Try a shorter word, or check the spelling."
              action={{ label: 'Show all terms', onPress: () => setQuery('') }}
            />
          </View>
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.gap,
  },
});
