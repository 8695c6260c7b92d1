import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { allScenarios } from '../scenarios/all-scenarios';
import { test } from '../support/app-page';
import { runScenario } from '../support/scenario';

for (const colorScheme of ['light', 'dark'] as const) {
  for (const scenario of allScenarios) {
    test.describe(`${colorScheme} theme`, () => {
      test.use({ colorScheme, expectedMessage: scenario.expectedMessage });

      test(`axe has no serious finding in ${scenario.name}`, async ({ app, page }) => {
        test.slow();
        await runScenario(scenario, app, async (stateName) => {
          const { violations } = await new AxeBuilder({ page }).analyze();
          const findings = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
          expect.soft(findings, stateName).toEqual([]);
        });
      });
    });
  }
}

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a review can be completed', async ({ app, page }) => {
    await app.install();
    await app.tapButton('Start review');

    await app.addFlags([{ lineId: 'L7', category: 'security' }]);
    await app.tapButton('Submit flags');

    await expect(page.getByLabel('Passed, 2 of 2')).toHaveCSS('opacity', '1');
  });
});
