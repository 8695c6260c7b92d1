import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DiffView } from '@/components/code/diff-view';
import { FileSection } from '@/components/code/file-section';
import { SpacedRow } from '@/components/layout/spaced-row';
import { Badge } from '@/components/ui/badge';
import { FeaturedCard } from '@/components/ui/featured-card';
import { Prose } from '@/components/ui/prose';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { CATEGORY_INDICATORS, OUTCOME_INDICATORS } from '@/constants/indicators';
import { SPACING } from '@/constants/layout';
import { getFixFiles } from '@/domain/diff';
import type { IssueResult } from '@/domain/scoring';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { TermSection } from './term-section';

interface IssueExplanationProps {
  issueResult: IssueResult;
  issueNumber: number;
  issueCount: number;
}

export function IssueExplanation({
  issueResult: { issue, outcome },
  issueNumber,
  issueCount,
}: IssueExplanationProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.issue}>
      <SpacedRow>
        <Text variant="overline" color="textMuted">
          Issue {issueNumber} of {issueCount}
        </Text>
        <SpacedRow>
          <Badge {...CATEGORY_INDICATORS[issue.category]} />
          <Badge {...OUTCOME_INDICATORS[outcome]} />
        </SpacedRow>
      </SpacedRow>
      <Text variant="title" role="heading">
        {issue.title}
      </Text>
      <Prose>{issue.explanation}</Prose>
      <Section title="The fix">
        <View style={styles.fix}>
          {getFixFiles(issue).map((file) => (
            <FileSection key={file.path} file={file}>
              <DiffView lines={file.lines} />
            </FileSection>
          ))}
        </View>
      </Section>
      <Section title="Next time, look for">
        <Prose>{issue.detectionHint}</Prose>
      </Section>
      <FeaturedCard label="How a senior would say it">
        <Prose>{issue.reviewComment}</Prose>
      </FeaturedCard>
      <TermSection glossaryIds={issue.glossaryIds} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  issue: {
    gap: SPACING.gap,
    paddingTop: 4,
    paddingBottom: SPACING.cardPadding,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  fix: { gap: SPACING.gap, marginHorizontal: -SPACING.screenMargin },
}));
