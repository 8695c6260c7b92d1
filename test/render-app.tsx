import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import type { Dependencies } from '@/app/dependencies';
import { bundledContent } from '@/data/bundled-content';
import { FakeAdSlot } from '@/dev/fake-ad-slot';
import { FakeBilling } from '@/dev/fake-billing';

import { waitForIdle } from './interactions';
import { createSeededDatabase, DEVICE_KEY, type Seed } from './seed';
import type { TestDatabase } from './test-database';

interface RenderOptions extends Seed {
  /** Replaces the seeded database. */
  database?: TestDatabase;
  billing?: FakeBilling;
  dependencies?: Partial<Dependencies>;
}

/** Starts the whole app with its real navigator, sheets, content and SQLite. */
export async function renderApp(options: RenderOptions = {}) {
  const database = options.database ?? (await createSeededDatabase(options));
  const billing = options.billing ?? new FakeBilling();
  const dependencies: Dependencies = {
    rawContent: bundledContent,
    openDatabase: async () => database,
    createDeviceKey: () => DEVICE_KEY,
    createBilling: (deviceKey) => billing.createBilling(deviceKey),
    adSlot: new FakeAdSlot('banner'),
    ...options.dependencies,
  };
  render(<App dependencies={dependencies} />);
  await waitForIdle();
  return { database, billing };
}

export async function restartApp(options: RenderOptions) {
  screen.unmount();
  return renderApp(options);
}
