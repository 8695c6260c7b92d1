import { App } from '@/app/app';
import { ThemeProvider } from '@/providers/theme-provider';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { deleteDevDatabase } from './dev-database';
import { createDevDependencies } from './dev-dependencies';
import { DevMenu } from './dev-menu';
import type { DevOptions } from './dev-options';
import { FakeBilling } from './fake-billing';

const fakeBilling = new FakeBilling();

export function DevApp({ initialOptions }: { initialOptions: DevOptions }): ReactNode {
  const [options, setOptions] = useState(initialOptions);
  const [launch, setLaunch] = useState(() => ({
    number: 1,
    dependencies: createDevDependencies(initialOptions, fakeBilling),
  }));

  useEffect(() => {
    fakeBilling.setMode(options.billing);
  }, [options.billing]);

  function restartApp(changes: Partial<DevOptions>): void {
    const nextOptions = { ...options, sample: undefined, ...changes };
    setOptions(nextOptions);
    setLaunch({
      number: launch.number + 1,
      dependencies: createDevDependencies(nextOptions, fakeBilling),
    });
  }

  return (
    <SafeAreaProvider>
      <App key={launch.number} dependencies={launch.dependencies} />
      {options.menu === 'visible' && (
        <ThemeProvider appearance="system">
          <DevMenu
            options={options}
            onSelectBilling={(billing) => setOptions({ ...options, billing })}
            onRestart={restartApp}
            onReinstall={() => void deleteDevDatabase().then(() => restartApp({}))}
          />
        </ThemeProvider>
      )}
    </SafeAreaProvider>
  );
}
