import type { Preferences } from '@/domain/preferences';

import type { Database } from './database';

interface Settings {
  deviceKey: string;
  preferences: Preferences;
}

interface SettingsRow extends Omit<Preferences, 'hasCompletedOnboarding'> {
  deviceKey: string;
  hasCompletedOnboarding: number;
}

/** Reads the settings. At first launch it stores the defaults with a new device key. */
export async function readOrCreateSettings(
  database: Database,
  createDeviceKey: () => string,
): Promise<Settings> {
  const [row] = await database.getAllAsync<SettingsRow>(
    `SELECT device_key AS deviceKey, diff_font_size AS diffFontSize, appearance, framework,
            has_completed_onboarding AS hasCompletedOnboarding
     FROM settings`,
    [],
  );
  if (!row) {
    await database.runAsync('INSERT INTO settings (device_key) VALUES (?)', [createDeviceKey()]);
    return readOrCreateSettings(database, createDeviceKey);
  }

  const { deviceKey, hasCompletedOnboarding, ...preferences } = row;
  return {
    deviceKey,
    preferences: { ...preferences, hasCompletedOnboarding: Boolean(hasCompletedOnboarding) },
  };
}

export async function writePreferences(
  database: Database,
  { diffFontSize, appearance, framework, hasCompletedOnboarding }: Preferences,
): Promise<void> {
  await database.runAsync(
    `UPDATE settings
     SET diff_font_size = ?, appearance = ?, framework = ?, has_completed_onboarding = ?`,
    [diffFontSize, appearance, framework, Number(hasCompletedOnboarding)],
  );
}
