import glossary from '@/content/generated/glossary.json';
import problems from '@/content/generated/problems.json';
import sampleDiffs from '@/content/generated/sample-diffs.json';
import topics from '@/content/generated/topics.json';
import wordingItems from '@/content/generated/wording-items.json';

import type { RawContent } from './content-loader';

export const bundledContent: RawContent = { problems, topics, glossary, wordingItems, sampleDiffs };
