import { createContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';
import type { Appearance } from '@/domain/preferences';

import { useRequiredContext } from './use-required-context';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme: Theme = { colorScheme, colors: COLORS[colorScheme] };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
