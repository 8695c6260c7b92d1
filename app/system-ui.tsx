import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useTheme } from '@/providers/theme-provider';

/** Hides the splash screen, and keeps the status bar and root view in the current theme. */
export function SystemUi(): ReactNode {
  const { colorScheme, colors } = useTheme();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
