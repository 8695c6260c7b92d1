import { expect } from '@playwright/test';

import { test, type AppPage } from '../support/app-page';

/** Returns the whole points between Home's scroll view and the tab bar's border. */
async function getBannerHeight({ page }: AppPage) {
  const scrollView = (await page.locator('[tabindex="0"]', { hasText: 'Up next' }).boundingBox())!;
  const tabBar = (await page.getByRole('tablist').locator('..').boundingBox())!;
  return Math.round(tabBar.y - scrollView.y - scrollView.height);
}

test('a filled banner takes space above the tab bar', async ({ app }) => {
  await app.install({ ads: 'banner' });

  await expect.poll(() => getBannerHeight(app)).toBeGreaterThan(40);
});

test('the banner collapses with no fill', async ({ app }) => {
  await app.install({ ads: 'noFill' });
  await app.openTab('Home');

  expect(await getBannerHeight(app)).toBe(0);
});
