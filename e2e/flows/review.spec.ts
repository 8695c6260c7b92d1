import { expect } from '@playwright/test';

import { test, type AppPage } from '../support/app-page';

test.beforeEach(async ({ app }) => {
  await app.install();
  await app.openProblem('laravel-01');
  await app.getDiffRow('L7').tap({ trial: true });
});

async function getRowPosition(app: AppPage) {
  return (await app.getDiffRow('L7').boundingBox())!;
}

async function swipeRowLeft(app: AppPage) {
  const y = (await getRowPosition(app)).y + 10;
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 340, y }],
  });
  for (let x = 320; x >= 100; x -= 20) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a problem solved by touch is still passed after a restart', async ({ app, page }) => {
  await app.addFlags([{ lineId: 'L7', category: 'security' }]);
  await app.tapButton('Submit flags');
  await expect(page.getByLabel('Passed, 2 of 2')).toBeVisible();
  await app.tapButton('Explanation');
  await expect(app.getText('The search text becomes part of the SQL')).toBeVisible();

  await app.load();

  await expect(app.getButton('Laravel Beginner, 1 of 12 passed')).toBeVisible();
});

test('a swipe scrolls the code without flagging', async ({ app }) => {
  await swipeRowLeft(app);

  await expect.poll(async () => (await getRowPosition(app)).x).toBeLessThan(0);
  await expect(app.getButton('Dismiss')).toHaveCount(0);
});

test('the gutter stays in place and can be tapped after a swipe', async ({ app, page }) => {
  await swipeRowLeft(app);
  await expect(page.getByTestId('overflow-cue')).toHaveCount(0);
  const gutterCell = page.getByText('15 +', { exact: true });
  await expect(gutterCell).toBeInViewport({ ratio: 1 });

  await gutterCell.tap();

  await expect(app.getText('What’s wrong on line 15?')).toBeInViewport();
});
