import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/constants/routes';

import licenses from '../licenses.json';

export function LicenseScreen({ route }: RouteProps<'License'>): ReactNode {
  const { name, copyrights, paragraphs } = licenses[route.params.licenseId];
  return (
    <StackScreen title="License">
      <ScreenScrollView>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <Card>
          {copyrights.map((copyright) => (
            <Text key={copyright} variant="caption">
              {copyright}
            </Text>
          ))}
        </Card>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} color="textMuted">
            {paragraph}
          </Text>
        ))}
      </ScreenScrollView>
    </StackScreen>
  );
}
