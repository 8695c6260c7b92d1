import { content } from '@/test/real-content';

import { allScenarios } from '../scenarios/all-scenarios';
import { flaggedReview } from '../scenarios/review-scenarios';
import { library, settingsPages, tabsWithProgress } from '../scenarios/tab-scenarios';
import { test, type AppPage } from '../support/app-page';
import { runScenario, type Scenario } from '../support/scenario';

const OUTPUT_DIRECTORY = 'screenshots';

function createDiffSizeScenario(fontSize: number, buttonName: string, tapCount: number): Scenario {
  return {
    name: `diff text size ${fontSize}`,
    options: {},
    async run(app, inspectState) {
      await app.openTab('Settings');
      for (let index = 0; index < tapCount; index += 1) await app.tapButton(buttonName);
      await inspectState(`size-${fontSize}/settings`);
      await app.openTab('Home');
      await flaggedReview.run(app, (stateName) => inspectState(`size-${fontSize}/${stateName}`));
    },
  };
}

const diffSizeScenarios = [
  createDiffSizeScenario(12, 'Smaller diff text', 2),
  createDiffSizeScenario(20, 'Larger diff text', 6),
];

const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 }, scenarios: allScenarios },
  {
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34 },
    scenarios: [...allScenarios, ...diffSizeScenarios],
  },
  // Shows what the phone sizes leave below the fold.
  {
    width: 390,
    height: 2000,
    insets: { top: 47, bottom: 34 },
    scenarios: [flaggedReview, tabsWithProgress, library, settingsPages],
  },
  {
    width: 820,
    height: 1180,
    insets: { top: 24, bottom: 20 },
    scenarios: [flaggedReview, tabsWithProgress],
  },
];

async function saveScreenshot({ page }: AppPage, name: string) {
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

for (const { width, height, insets, scenarios } of DEVICES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const scenario of scenarios) {
      const directory = `${width}x${height}-${colorScheme}`;
      test.describe(directory, () => {
        test.use({
          viewport: { width, height },
          colorScheme,
          expectedMessage: scenario.expectedMessage,
        });

        test(scenario.name, async ({ app, context }) => {
          const session = await context.newCDPSession(app.page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await runScenario(scenario, app, (stateName) =>
            saveScreenshot(app, `${directory}/${stateName}`),
          );
        });
      });
    }
  }
}

test.describe('problems', () => {
  // Tall enough for the longest diff.
  test.use({ viewport: { width: 390, height: 2400 } });

  for (const { id } of content.problems) {
    test(id, async ({ app }) => {
      await app.install();
      await app.buyAdvancedPack();
      await app.load();
      await app.openProblem(id);
      await app.getDiffRow('L1').tap({ trial: true });
      await saveScreenshot(app, `problems/${id}`);
    });
  }
});
