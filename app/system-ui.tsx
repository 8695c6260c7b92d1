import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useTheme } from '@/providers/theme-provider';

/** Hides the splash screen, and keeps the system bars and root view in the current theme. */
export function SystemUi(): ReactNode {
  const { colorScheme, colors } = useTheme();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  const iconStyle = colorScheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
