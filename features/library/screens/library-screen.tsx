import { useState, type ReactNode } from 'react';

import { TabScreen } from '@/components/layout/tab-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';

import { BookmarkList } from '../components/bookmark-list';
import { GlossaryList } from '../components/glossary-list';
import { TopicList } from '../components/topic-list';

const SECTIONS = ['topics', 'glossary', 'bookmarks'] as const;
const SECTION_LABELS = { topics: 'Topics', glossary: 'Glossary', bookmarks: 'Bookmarks' };

export function LibraryScreen(): ReactNode {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('topics');
  return (
    <TabScreen
      title="Library"
      controls={
        <SegmentedControl
          accessibilityLabel="Library section"
          values={SECTIONS}
          labels={SECTION_LABELS}
          selectedValue={section}
          onSelect={setSection}
        />
      }
    >
      {section === 'topics' && <TopicList />}
      {section === 'glossary' && <GlossaryList />}
      {section === 'bookmarks' && <BookmarkList />}
    </TabScreen>
  );
}
