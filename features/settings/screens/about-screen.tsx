import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

import licenses from '../licenses.json';

const LICENSE_IDS = ['openFont', 'mit'] as const;

export function AboutScreen(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <StackScreen title="About">
      <ScreenScrollView>
        <View style={styles.identity}>
          <Image source={require('@/assets/splash-icon.png')} aria-hidden style={styles.icon} />
          <Text variant="display" role="heading">
            Second Look
          </Text>
          <Text variant="caption" color="textMuted">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
        <Section title="Privacy">
          <Card>
            <IconText
              icon="shield-check"
              tint="success"
              label="There is no account. The app makes no network request and asks for no permission."
            />
            <IconText
              icon="device-mobile"
              tint="success"
              label="Your progress lives on this device, so uninstalling erases it. An iPhone’s own device backup includes it."
            />
          </Card>
        </Section>
        <Section title="The problems">
          <Card>
            <Text>
              The pull requests are invented, for Laravel 12 and React 19. Language models wrote
              them and labeled their answers.
            </Text>
          </Card>
        </Section>
        <Section title="Fonts and icons">
          <RowGroup>
            {LICENSE_IDS.map((licenseId) => (
              <ListRow
                key={licenseId}
                title={licenses[licenseId].subject}
                subtitle={licenses[licenseId].name}
                onPress={() => navigation.push('License', { licenseId })}
              />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.smallGap },
  icon: { width: 72, height: 72, marginBottom: SPACING.gap },
});
