import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconText } from '@/components/ui/icon-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { createSuccessIndicator } from '@/constants/indicators';
import { RADIUS } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { formatCount } from '@/domain/format';
import type { TagMissCount } from '@/domain/statistics';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

function TagRow({ tag, missCount, rank }: TagMissCount & { rank: number }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const countLabel = formatCount(missCount, 'miss', 'misses');
  return (
    <ListRow
      title={tag}
      accessibilityDetail={countLabel}
      onPress={() => navigation.push('TagProblems', { tag })}
      leading={
        <View style={styles.rank}>
          <Text variant="heading" color="danger" style={styles.rankText}>
            {rank}
          </Text>
        </View>
      }
      trailing={
        <>
          <Text variant="caption" color="textMuted">
            {countLabel}
          </Text>
          <Icon name="chevron-right" />
        </>
      }
    />
  );
}

export function MostMissedSection({ tags }: { tags: TagMissCount[] }): ReactNode {
  return (
    <Section title="Most missed">
      {tags.length === 0 ? (
        <Card>
          <IconText {...createSuccessIndicator('Nothing has slipped past you so far.')} />
        </Card>
      ) : (
        <RowGroup>
          {tags.map((tagMissCount, index) => (
            <TagRow key={tagMissCount.tag} {...tagMissCount} rank={index + 1} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  rank: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.dangerBackground,
  },
  rankText: { fontFamily: FONT_FAMILIES.serif },
}));
