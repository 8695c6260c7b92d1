import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { TabScreen } from '@/components/layout/tab-screen';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

import { PurchasesSection } from '../components/purchases-section';
import { ReadingSection } from '../components/reading-section';
import { ResetSection } from '../components/reset-section';

export function SettingsScreen(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <TabScreen title="Settings">
      <ScreenScrollView>
        <ReadingSection />
        <PurchasesSection />
        <RowGroup>
          <ListRow
            title="How scoring works"
            leading={<Icon name="question" />}
            onPress={() => navigation.push('Scoring')}
          />
          <ListRow
            title="About"
            leading={<Icon name="info" />}
            onPress={() => navigation.push('About')}
          />
        </RowGroup>
        <ResetSection />
      </ScreenScrollView>
    </TabScreen>
  );
}
