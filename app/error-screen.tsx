import type { ReactNode } from 'react';
import { getErrorMessage, type FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { EmptyState, EmptyStateIcon } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/indicators';
import { NewerDatabaseError } from '@/data/database/migrations';
import { ThemeProvider } from '@/providers/theme-provider';

import { StartupError } from './startup';
import { SystemUi } from './system-ui';

function describeError(error: unknown): { icon: IconName; title: string; message: string } {
  if (!(error instanceof StartupError)) {
    return {
      icon: 'bug',
      title: 'We missed a bug',
      message: 'This screen stopped working. Your saved progress is safe.',
    };
  }
  if (error.cause instanceof NewerDatabaseError) {
    return {
      icon: 'download',
      title: 'Second Look needs an update',
      message: 'A newer version saved your progress. Update the app to open it again.',
    };
  }
  return {
    icon: 'database',
    title: 'Your progress didn’t open',
    message: 'Nothing has been erased. Check that the phone has free storage, then try again.',
  };
}

/** Follows the system theme, because the stored preference may be what failed to load. */
export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { icon, title, message } = describeError(error);
  return (
    <ThemeProvider appearance="system">
      <SystemUi />
      <Screen>
        <ScreenScrollView>
          <EmptyState
            graphic={<EmptyStateIcon icon={icon} tint="danger" />}
            title={title}
            message={message}
            action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
          >
            <Text variant="codeCaption" color="textMuted" selectable style={styles.cause}>
              {getErrorMessage(error)}
            </Text>
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  cause: { maxWidth: 300, textAlign: 'center' },
});
