import { createContext, useState, type ReactNode } from 'react';

import { createErrorIndicator } from '@/constants/indicators';
import type { TransactionRunner } from '@/data/database/database';
import { writePreferences } from '@/data/database/settings-repository';
import type { Preferences } from '@/domain/preferences';

import { ThemeProvider } from './theme-provider';
import { useShowToast } from './toast-provider';
import { useRequiredContext } from './use-required-context';

const SAVE_ERROR = createErrorIndicator('Couldn’t save that. It lasts until you close the app.');

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  runTransaction: TransactionRunner;
  children: ReactNode;
}

export function PreferencesProvider({
  initialPreferences,
  runTransaction,
  children,
}: PreferencesProviderProps): ReactNode {
  const [preferences, setPreferences] = useState(initialPreferences);
  const showToast = useShowToast();

  function updatePreferences(changes: Partial<Preferences>): void {
    const nextPreferences = { ...preferences, ...changes };
    setPreferences(nextPreferences);
    runTransaction((database) => writePreferences(database, nextPreferences)).catch(() =>
      showToast(SAVE_ERROR),
    );
  }

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>
      <ThemeProvider appearance={preferences.appearance}>{children}</ThemeProvider>
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
