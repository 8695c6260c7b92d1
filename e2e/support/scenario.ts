import type { DevOptions } from '@/dev/dev-options';

import type { AppPage } from './app-page';

/** A walk through some of the app's states. The screenshots and the axe audit both run them. */
export interface Scenario {
  name: string;
  /** The app starts on Home with these options. Omitted, it starts at first launch. */
  options?: Partial<DevOptions>;
  /** A console message that the scenario causes on purpose. */
  expectedMessage?: RegExp;
  run: (app: AppPage, inspectState: (stateName: string) => Promise<void>) => Promise<void>;
}

/** Longer than every animation and the deferred chart. */
const SETTLE_DELAY_MS = 600;

export async function runScenario(
  { options, run }: Scenario,
  app: AppPage,
  inspectState: (stateName: string) => Promise<void>,
) {
  await (options ? app.install(options) : app.load());
  await run(app, async (stateName) => {
    await app.page.getByRole('heading').first().waitFor();
    await app.page.waitForTimeout(SETTLE_DELAY_MS);
    await inspectState(stateName);
  });
}
